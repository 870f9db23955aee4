import { useLocalSearchParams } from 'expo-router';
import { useAppStore } from '@/hooks/use-app-store';
import type { Workout } from '@/workout/workout';

/** The workout named by the route's `id` parameter, unless it was deleted. */
export function useRoutedWorkout(): Workout | undefined {
    const { id } = useLocalSearchParams<{ id: string }>();
    return useAppStore('history', ({ workouts }) => workouts.find((workout) => workout.id === id));
}
