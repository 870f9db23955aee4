import { MissingWorkout } from './components/missing-workout';
import { WorkoutEditor } from './components/workout-editor';
import { useRoutedWorkout } from './hooks/use-routed-workout';

export function EditWorkoutScreen() {
    const workout = useRoutedWorkout();
    return workout ? <WorkoutEditor key={workout.id} workout={workout} /> : <MissingWorkout />;
}
