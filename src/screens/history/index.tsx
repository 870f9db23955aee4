import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/feedback/empty-state';
import { Screen } from '@/components/layout/screen';
import { DeleteWorkoutDialog } from '@/components/workout/delete-workout-dialog';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import type { Workout } from '@/workout/workout';
import { PullNotice } from './components/pull-notice';
import { WorkoutRow } from './components/workout-row';

const ROWS_PER_SCREEN = 6;
const RENDERED_SCREEN_COUNT = 5;

export function HistoryScreen() {
    const { history } = useServices();
    const workouts = useAppStore('history', (state) => state.workouts);
    const [workoutToDelete, setWorkoutToDelete] = useState<Workout | null>(null);
    const hasWorkouts = workouts.length > 0;

    function deleteWorkout(workout: Workout): void {
        setWorkoutToDelete(null);
        history.deleteWorkout(workout);
    }

    return (
        <Screen kind="tab" title={t('common.tabs.history')} hasOwnScrolling={hasWorkouts}>
            <PullNotice hasWorkouts={hasWorkouts} />
            {hasWorkouts ? (
                // Not FlashList: a swipeable row holds state, and so cannot be recycled.
                <FlatList
                    data={workouts}
                    renderItem={({ item }) => (
                        <WorkoutRow workout={item} onDelete={setWorkoutToDelete} />
                    )}
                    keyExtractor={(workout) => workout.id}
                    initialNumToRender={ROWS_PER_SCREEN}
                    windowSize={RENDERED_SCREEN_COUNT}
                />
            ) : (
                <EmptyState
                    icon={Footprints}
                    title={t('history.empty')}
                    action={{
                        label: t('history.emptyAction'),
                        onPress: () => router.navigate('/'),
                    }}
                />
            )}
            {workoutToDelete && (
                <DeleteWorkoutDialog
                    isVisible
                    workoutTitle={workoutToDelete.title}
                    onConfirm={() => deleteWorkout(workoutToDelete)}
                    onCancel={() => setWorkoutToDelete(null)}
                />
            )}
        </Screen>
    );
}
