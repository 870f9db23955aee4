import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/buttons/icon-button';
import { Touchable } from '@/components/buttons/touchable';
import { LabeledRow } from '@/components/layout/labeled-row';
import { Icon } from '@/components/typography/icon';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { formatDuration } from '@/locale/format';
import type { MusicTrack } from '@/ports/music-library';

function describeTrack({ isProtected, artist, durationS, source }: MusicTrack): string {
    if (isProtected) return t('music.protected');
    const duration = durationS && source !== 'beat' ? formatDuration(durationS) : null;
    return [artist, duration].filter(Boolean).join(' · ');
}

export function PickedTrackRow({
    track,
    index,
    isLast,
}: {
    track: MusicTrack;
    index: number;
    isLast: boolean;
}) {
    const { playlist } = useServices();
    const { title } = track;
    return (
        <View style={styles.row}>
            <View style={styles.label}>
                <LabeledRow title={title} subtitle={describeTrack(track)} titleLineCount={1} />
            </View>
            <IconButton
                isPlain
                icon={ChevronUp}
                label={t('music.moveUp', { title })}
                isDisabled={index === 0}
                onPress={() => playlist.moveTrack(track, index - 1)}
            />
            <IconButton
                isPlain
                icon={ChevronDown}
                label={t('music.moveDown', { title })}
                isDisabled={isLast}
                onPress={() => playlist.moveTrack(track, index + 1)}
            />
            <IconButton
                isPlain
                icon={X}
                label={t('music.remove', { title })}
                onPress={() => playlist.removeTrack(track)}
            />
        </View>
    );
}

export function AvailableTrackRow({ track, isPicked }: { track: MusicTrack; isPicked: boolean }) {
    const { playlist } = useServices();
    const { title, isProtected } = track;
    const unpickedIcon = isProtected ? Lock : Plus;
    return (
        <View style={styles.row}>
            <Touchable
                role="checkbox"
                aria-checked={isPicked}
                disabled={isProtected}
                onPress={() => (isPicked ? playlist.removeTrack(track) : playlist.addTrack(track))}
                style={styles.label}
            >
                <LabeledRow title={title} subtitle={describeTrack(track)} titleLineCount={1}>
                    <Icon
                        icon={isPicked ? Check : unpickedIcon}
                        color={isPicked ? 'green' : 'textMuted'}
                    />
                </LabeledRow>
            </Touchable>
            {track.source === 'file' && (
                <IconButton
                    isPlain
                    icon={Trash}
                    label={t('music.deleteFile', { title })}
                    onPress={() => playlist.deleteImportedFile(track)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center' },
    label: {
        flex: 1,
        justifyContent: 'center',
        paddingVertical: theme.space.sm,
        paddingRight: theme.space.md,
    },
}));
