import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/buttons/button';
import { ButtonRow } from '@/components/buttons/button-row';
import { LocationNotice } from '@/components/feedback/location-notice';
import { Notice } from '@/components/feedback/notice';
import { useAppStore } from '@/hooks/use-app-store';
import { useLocationProblem } from '@/hooks/use-location-problem';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { FinishButton } from './components/finish-button';
import { GapHeader } from './components/gap-header';
import { LiveStats } from './components/live-stats';
import { NowPlayingCard } from './components/now-playing-card';

export function WorkoutScreen() {
    const { liveWorkout, toast } = useServices();
    const { snapshot, hasWriteFailed } = useAppStore('liveWorkout', (state) => state);
    const units = useAppStore('profile', (profile) => profile.units);
    const locationProblem = useLocationProblem();

    // This is the only screen, so Android's Back would close the app's activity.
    useEffect(() => {
        if (Platform.OS !== 'android') return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            toast.showToast(t('workout.finishHint'));
            return true;
        });
        return () => subscription.remove();
    }, [toast]);

    if (!snapshot) return null;
    return (
        <View style={styles.screen}>
            <GapHeader snapshot={snapshot} units={units} />
            {/* The ring gives way first: this scrolls only with very large text or a notice. */}
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                {locationProblem && <LocationNotice problem={locationProblem} />}
                {hasWriteFailed && (
                    <Notice
                        severity="error"
                        title={t('workout.writeFailed.title')}
                        body={t('workout.writeFailed.body')}
                    />
                )}
                <LiveStats snapshot={snapshot} units={units} />
                <NowPlayingCard rate={snapshot.rate} />
            </ScrollView>
            <View style={styles.controls}>
                <ButtonRow>
                    {snapshot.status === 'paused' ? (
                        <Button
                            size="large"
                            icon={Play}
                            label={t('workout.resume')}
                            onPress={() => liveWorkout.resumeWorkout()}
                        />
                    ) : (
                        <Button
                            size="large"
                            icon={Pause}
                            label={t('workout.pause')}
                            onPress={() => liveWorkout.pauseWorkout()}
                        />
                    )}
                    <FinishButton />
                </ButtonRow>
            </View>
        </View>
    );
}

const styles = StyleSheet.create(({ colors, space }, runtime) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    content: {
        flexGrow: 1,
        gap: space.md,
        paddingHorizontal: space.gutter,
        paddingVertical: space.md,
    },
    controls: { paddingHorizontal: space.gutter, paddingBottom: runtime.insets.bottom + space.md },
}));
