import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/buttons/icon-button';
import { Card } from '@/components/layout/card';
import { LabeledRow } from '@/components/layout/labeled-row';
import { Text } from '@/components/typography/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { formatRate } from '@/locale/format';
import { LOWEST_MIN_RATE } from '@/workout/profile';

export function NowPlayingCard({ rate }: { rate: number }) {
    const { music } = useServices();
    const { track, pauseReasons } = useAppStore('music', (state) => state);
    const isSlowdownEnabled = useAppStore('profile', (profile) => profile.slowdownEnabled);

    if (!track) {
        return (
            <Card style={styles.card}>
                <LabeledRow
                    title={t('music.voiceOnly')}
                    subtitle={t('workout.musicStates.voiceOnly')}
                />
            </Card>
        );
    }

    const tempoState = rate < 1 ? 'slowed' : 'full';
    const state = pauseReasons.at(-1) ?? (isSlowdownEnabled ? tempoState : 'slowdownOff');
    const color = rate < 1 ? 'yellow' : 'green';
    return (
        <Card style={styles.card}>
            <LabeledRow
                title={track.title}
                subtitle={t(`workout.musicStates.${state}`)}
                titleLineCount={1}
            >
                <View
                    accessible
                    role="group"
                    aria-label={`${t('workout.playbackRate')}: ${formatRate(rate)}`}
                >
                    <Text isTabular variant="subheading" color={color} maxFontSizeMultiplier={1.3}>
                        {formatRate(rate)}
                    </Text>
                </View>
                {state === 'headphones' || state === 'mediaControls' ? (
                    <IconButton
                        icon={Play}
                        label={t('workout.playMusic')}
                        onPress={() => music.resumePlayback()}
                    />
                ) : (
                    <IconButton
                        icon={SkipForward}
                        label={t('workout.skipTrack')}
                        onPress={() => music.skipTrack()}
                    />
                )}
            </LabeledRow>
            <View style={styles.gauge}>
                <View
                    style={styles.gaugeFill(
                        (rate - LOWEST_MIN_RATE) / (1 - LOWEST_MIN_RATE),
                        color,
                    )}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { paddingTop: theme.space.md, paddingBottom: theme.space.gutter },
    gauge: {
        height: 6,
        overflow: 'hidden',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.control,
    },
    gaugeFill: (fraction: number, color: 'green' | 'yellow') => ({
        width: `${100 * fraction}%`,
        height: '100%',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.fills[color],
    }),
}));
