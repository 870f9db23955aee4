import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, useTransition } from 'react';
import { Button } from '@/components/buttons/button';
import { DeleteWorkoutDialog } from '@/components/workout/delete-workout-dialog';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import type { Workout } from '@/workout/workout';

export function WorkoutActions({ workout, onDelete }: { workout: Workout; onDelete: () => void }) {
    const { gpxExport } = useServices();
    const [isSharing, startSharing] = useTransition();
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

    function confirmDelete(): void {
        setIsConfirmingDelete(false);
        onDelete();
    }

    return (
        <>
            <Button
                variant="secondary"
                icon={Share}
                label={t('workoutDetail.share')}
                isDisabled={isSharing}
                onPress={() => startSharing(() => gpxExport.shareWorkout(workout))}
            />
            <Button
                variant="destructive"
                icon={Trash}
                label={t('workoutDetail.delete')}
                onPress={() => setIsConfirmingDelete(true)}
            />
            <DeleteWorkoutDialog
                isVisible={isConfirmingDelete}
                workoutTitle={workout.title}
                onConfirm={confirmDelete}
                onCancel={() => setIsConfirmingDelete(false)}
            />
        </>
    );
}
