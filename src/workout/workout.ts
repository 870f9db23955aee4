import { workoutSummarySchema } from '@rubato/contract';
import { z } from 'zod';
import type { PaceSample } from './pace';
import { getWorseStatus, sendStatusSchema, type SendStatus } from './send-status';

const MIN_WORKOUT_DISTANCE_M = 100;
const MIN_WORKOUT_TIME_S = 60;

export const storedWorkoutSchema = workoutSummarySchema.extend({
    /** The account that the workout belongs to; null while it is local-only. */
    userId: z.uuid().nullable(),
    status: z.enum(['finished', 'saved']),
    cloudStatus: sendStatusSchema,
    healthStatus: sendStatusSchema,
    leaderboardStatus: sendStatusSchema,
});
export type StoredWorkout = z.infer<typeof storedWorkoutSchema>;

export const STATUS_FIELDS = ['cloudStatus', 'leaderboardStatus', 'healthStatus'] as const;
export type StatusField = (typeof STATUS_FIELDS)[number];

export interface Workout extends StoredWorkout {
    /** The worse of `cloudStatus` and `healthStatus`. It is derived, and never stored. */
    syncStatus: SendStatus;
}

export function addSyncStatus(workout: StoredWorkout): Workout {
    return { ...workout, syncStatus: getWorseStatus(workout.cloudStatus, workout.healthStatus) };
}

export const workoutSchema = storedWorkoutSchema.transform(addSyncStatus);

/** Short enough that the user probably started it by mistake. */
export function isTooShort({ distanceM, movingTimeS }: PaceSample): boolean {
    return distanceM < MIN_WORKOUT_DISTANCE_M || movingTimeS < MIN_WORKOUT_TIME_S;
}
