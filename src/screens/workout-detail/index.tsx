import { useState } from 'react';
import { navigateBack } from '@/components/navigation/navigate-back';
import { useServices } from '@/hooks/use-services';
import type { Workout } from '@/workout/workout';
import { MissingWorkout } from './components/missing-workout';
import { WorkoutDetail } from './components/workout-detail';
import { useRoutedWorkout } from './hooks/use-routed-workout';

export function WorkoutDetailScreen() {
    const { history } = useServices();
    // Stays on view while the screen animates out.
    const [deletedWorkout, setDeletedWorkout] = useState<Workout>();
    const workout = useRoutedWorkout() ?? deletedWorkout;

    function deleteWorkout(target: Workout): void {
        if (!history.deleteWorkout(target)) return;
        setDeletedWorkout(target);
        navigateBack();
    }

    if (!workout) return <MissingWorkout />;
    return (
        <WorkoutDetail key={workout.id} workout={workout} onDelete={() => deleteWorkout(workout)} />
    );
}
