import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/buttons/button';
import { ButtonRow } from '@/components/buttons/button-row';
import { ConfirmDialog } from '@/components/feedback/confirm-dialog';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import type { FinishedWorkout } from '@/services/workout/summary';
import { isTooShort } from '@/workout/workout';

export function SummaryActions({ finished }: { finished: FinishedWorkout }) {
    const { summary } = useServices();
    const isShort = isTooShort(finished.workout);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(isShort);

    function saveWorkout(): void {
        if (!summary.saveWorkout(finished)) return;
        router.replace('/history');
        router.push(`/workouts/${finished.workout.id}`);
    }

    return (
        <>
            <ButtonRow>
                <Button
                    size="large"
                    variant="secondary"
                    label={t('workout.summary.discard')}
                    onPress={() => setIsConfirmingDiscard(true)}
                />
                <Button size="large" label={t('common.save')} onPress={saveWorkout} />
            </ButtonRow>
            <ConfirmDialog
                isVisible={isConfirmingDiscard}
                title={t('workout.summary.discardTitle')}
                body={t(isShort ? 'workout.summary.tooShortBody' : 'workout.summary.discardBody')}
                confirmLabel={t('workout.summary.discard')}
                cancelLabel={t('workout.summary.keep')}
                onConfirm={() => summary.discardWorkout()}
                onCancel={() => setIsConfirmingDiscard(false)}
            />
        </>
    );
}
