import type { Activity } from '@rubato/contract';
import { router } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet } from 'react-native-unistyles';
import { Button, type ButtonProps } from '@/components/buttons/button';
import { Touchable } from '@/components/buttons/touchable';
import { Card } from '@/components/layout/card';
import { LabeledRow } from '@/components/layout/labeled-row';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { formatRate } from '@/locale/format';
import type { MusicTrack } from '@/ports/music-library';

/** Beats are listed slowest first. */
const BEAT_INDEXES: Record<Activity, number> = { walk: 0, jog: 1, run: -1, cycle: -1 };

function summarizeTracks(tracks: MusicTrack[]): string {
    if (tracks.length <= 1) return tracks[0]?.title ?? t('music.voiceOnly');
    const minuteCount = Math.round(
        tracks.reduce((total, track) => total + (track.durationS ?? NaN), 0) / 60,
    );
    const trackCount = t('music.trackCount', { count: tracks.length });
    return minuteCount
        ? `${trackCount} · ${t('music.minutes', { count: minuteCount })}`
        : trackCount;
}

export function MusicCard({ activity }: { activity: Activity }) {
    const { playlist, musicPreview } = useServices();
    const tracks = useAppStore('playlist', (state) => state.pickedTracks ?? state.songs) ?? [];
    const previewRate = useAppStore('music', (state) => state.previewRate);
    const summary = summarizeTracks(tracks);

    function getSubtitle(): string {
        if (previewRate === null) return t('music.tapToChange');
        return t(`music.preview.${previewRate < 1 ? 'behind' : 'onPace'}`, {
            rate: formatRate(previewRate),
        });
    }

    function getAction(): ButtonProps {
        if (previewRate !== null)
            return {
                icon: Square,
                label: t('music.stopPreview'),
                onPress: () => musicPreview.stopPreview(),
            };
        if (tracks.some((track) => !track.isProtected))
            return {
                icon: Play,
                label: t('music.hearIt'),
                onPress: () => musicPreview.startPreview(),
            };
        return {
            icon: Plus,
            label: t('music.addBeat'),
            onPress: () => playlist.addTrack(playlist.listBeats().at(BEAT_INDEXES[activity])!),
        };
    }

    return (
        <Card style={styles.card}>
            <Touchable
                aria-label={t('music.change', { summary })}
                onPress={() => router.push('/music')}
                style={styles.summary}
            >
                <LabeledRow
                    icon={Music}
                    title={summary}
                    subtitle={getSubtitle()}
                    titleLineCount={2}
                />
            </Touchable>
            <Button size="small" variant="secondary" {...getAction()} />
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        padding: theme.space.gutter,
    },
    summary: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
}));
