import { workoutSummarySchema } from '@rubato/contract';
import { z } from 'zod';
import type { PaceSample } from './pace';

const MIN_WORKOUT_DISTANCE_M = 100;
const MIN_WORKOUT_TIME_S = 60;

export const workoutSchema = workoutSummarySchema.extend({
    /** The account that the workout belongs to; null while it is local-only. */
    userId: z.uuid().nullable(),
    status: z.enum(['finished', 'saved']),
});
export type Workout = z.infer<typeof workoutSchema>;

/** Short enough that the user probably started it by mistake. */
export function isTooShort({ distanceM, movingTimeS }: PaceSample): boolean {
    return distanceM < MIN_WORKOUT_DISTANCE_M || movingTimeS < MIN_WORKOUT_TIME_S;
}
