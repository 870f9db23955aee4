import { z } from 'zod';
import { findBestTimeS } from './best-time';
import type { Track } from './track';
import {
    activitySchema,
    getMaxSpeedMps,
    MAX_TARGET_DISTANCE_M,
    type WorkoutSummary,
} from './workout';

/** `totalDistance` is in whole metres, highest first; the others in whole seconds, lowest first. */
export const BOARDS = ['totalDistance', 'best5k', 'best10k'] as const;
export type Board = (typeof BOARDS)[number];

/** 2:30 per km, which is faster than the world records for 5 km and beyond. */
export const MIN_FOOT_PACE_S_PER_KM = 150;
/** Best times are rounded to whole seconds, so they can disagree by this much. */
const ROUNDING_TOLERANCE_S = 2;

/** What one workout contributes to the boards. */
export const scoreSchema = z.object({
    workoutId: z.uuid(),
    activity: activitySchema,
    distanceM: z.number().nonnegative(),
    movingTimeS: z.number().nonnegative(),
    best5kS: z.int32().nullable(),
    best10kS: z.int32().nullable(),
});
export type Score = z.infer<typeof scoreSchema>;

export function computeScore(
    workout: Pick<WorkoutSummary, 'id' | 'activity' | 'distanceM' | 'movingTimeS'>,
    track: Track,
): Score {
    const { id: workoutId, activity, distanceM, movingTimeS } = workout;
    const findRoundedBestS = (lengthM: number) => {
        const bestS = activity === 'cycle' ? null : findBestTimeS(track, lengthM);
        return bestS === null ? null : Math.round(bestS);
    };
    const best5kS = findRoundedBestS(5000);
    const best10kS = findRoundedBestS(10_000);
    return { workoutId, activity, distanceM, movingTimeS, best5kS, best10kS };
}

function isFootPacePossible(distanceM: number, timeS: number): boolean {
    return timeS >= (distanceM / 1000) * MIN_FOOT_PACE_S_PER_KM;
}

export function isScorePossible(score: Score): boolean {
    const { activity, distanceM, movingTimeS, best5kS, best10kS } = score;
    if (distanceM > MAX_TARGET_DISTANCE_M) return false;
    if (distanceM > movingTimeS * getMaxSpeedMps(activity)) return false;

    const roundedDistanceM = Math.round(distanceM);
    if (activity === 'cycle' || roundedDistanceM < 5000) {
        return best5kS === null && best10kS === null;
    }
    if (!isFootPacePossible(distanceM, movingTimeS)) return false;
    if (best5kS === null) return best10kS === null;
    if (!isFootPacePossible(5000, best5kS)) return false;
    if (best10kS === null) return true;
    // Neither half of the best 10 km can be faster than the best 5 km.
    return roundedDistanceM >= 10_000 && best10kS >= 2 * best5kS - ROUNDING_TOLERANCE_S;
}
