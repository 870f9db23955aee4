import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/buttons/button';
import { LocationNotice } from '@/components/feedback/location-notice';
import { ActivityPicker } from '@/components/forms/activity-picker';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/typography/text';
import { SignalMeter } from '@/components/workout/signal-meter';
import { useAppStore } from '@/hooks/use-app-store';
import { useLocationProblem } from '@/hooks/use-location-problem';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { MAX_ACCURACY_M } from '@/workout/track/fix-gate';
import { DistancePicker } from './components/distance-picker';
import { MusicCard } from './components/music-card';
import { PermissionWarnings } from './components/permission-warnings';
import { TargetTimeCard } from './components/target-time-card';
import { useGoalForm } from './hooks/use-goal-form';

export function SetupScreen() {
    const { signal, musicPreview, profile, liveWorkout, haptics, toast } = useServices();
    const form = useGoalForm();
    const [hasTriedStart, setHasTriedStart] = useState(false);
    const locationProblem = useLocationProblem();
    const accuracyM = useAppStore(
        'signal',
        (state) => state.accuracyM && Math.ceil(state.accuracyM),
    );
    const hasSignal = accuracyM !== null && accuracyM <= MAX_ACCURACY_M;

    useFocusEffect(
        useCallback(() => {
            signal.setSetupVisible(true);
            return () => {
                signal.setSetupVisible(false);
                musicPreview.stopPreview();
            };
        }, [signal, musicPreview]),
    );

    function startWorkout(): void {
        setHasTriedStart(true);
        if (!form.goal) {
            // The inline error may be scrolled out of view.
            return toast.showToast(
                t(form.distanceError ? 'setup.checkDistance' : 'setup.checkTime'),
            );
        }
        toast.dismissToast();
        haptics.playFeedback('impact');
        musicPreview.stopPreview();
        profile.rememberGoal(form.goal);
        liveWorkout.startWorkout(form.goal, signal.getFreshFix());
    }

    return (
        <Screen
            kind="tab"
            title={t('setup.title')}
            headerAccessory={
                <SignalMeter accuracyM={accuracyM} color={hasSignal ? 'green' : 'yellow'} />
            }
            footer={
                <>
                    {!hasSignal && !locationProblem && (
                        <Text variant="caption" color="yellow" style={styles.reason}>
                            {accuracyM === null
                                ? t('setup.signal.waiting')
                                : t('setup.signal.weak', { meters: accuracyM })}
                        </Text>
                    )}
                    <Button
                        size="large"
                        label={t('setup.start')}
                        isDisabled={!hasSignal}
                        onPress={startWorkout}
                    />
                </>
            }
        >
            {locationProblem && <LocationNotice problem={locationProblem} />}
            <ActivityPicker isLabelHidden value={form.draft.activity} onChange={form.setActivity} />
            <DistancePicker form={form} hasTriedStart={hasTriedStart} />
            <TargetTimeCard form={form} />
            <MusicCard activity={form.draft.activity} />
            <PermissionWarnings />
        </Screen>
    );
}

const styles = StyleSheet.create({
    reason: { textAlign: 'center' },
});
