import type { Goal, WorkoutSummary } from '@rubato/contract';
import { getTargetSpeedMps } from './goal';

export const GRACE_PERIOD_S = 60;
export const ON_PACE_TOLERANCE_S = 3;

const MAX_CATCH_UP_FACTOR = 1.25;

export interface PaceSample {
    distanceM: number;
    movingTimeS: number;
}

export function getExpectedDistanceM(goal: Goal, movingTimeS: number): number {
    return getTargetSpeedMps(goal) * movingTimeS;
}

/** Distance covered over distance expected; 1 before any time has passed. */
export function getPaceRatio(goal: Goal, { distanceM, movingTimeS }: PaceSample): number {
    return movingTimeS > 0 ? distanceM / getExpectedDistanceM(goal, movingTimeS) : 1;
}

/** In whole seconds; negative means ahead. */
export function getBehindS(goal: Goal, { distanceM, movingTimeS }: PaceSample): number {
    // `|| 0` turns -0 into 0.
    return Math.round(movingTimeS - distanceM / getTargetSpeedMps(goal)) || 0;
}

export function getAverageSpeedMps({ distanceM, movingTimeS }: PaceSample): number | null {
    return movingTimeS > 0 ? distanceM / movingTimeS : null;
}

/** The speed that finishes exactly on the target time, or null once that is out of reach. */
export function findAchievableSpeedMps(
    goal: Goal,
    { distanceM, movingTimeS }: PaceSample,
): number | null {
    const speedMps = (goal.targetDistanceM - distanceM) / (goal.targetTimeS - movingTimeS);
    return speedMps > 0 && speedMps <= MAX_CATCH_UP_FACTOR * getTargetSpeedMps(goal)
        ? speedMps
        : null;
}

/** The finish time at the average speed so far. */
export function getProjectedTimeS(goal: Goal, sample: PaceSample): number | null {
    const speedMps = getAverageSpeedMps(sample);
    return speedMps ? goal.targetDistanceM / speedMps : null;
}

/** Whole seconds by which a finish time beat the target; negative if it was over. */
export function getMarginS(goal: Goal, movingTimeS: number): number {
    return goal.targetTimeS - Math.round(movingTimeS);
}

export type Outcome = 'onTarget' | 'overTime' | 'unfinished';

export function getOutcome(
    workout: Goal & Pick<WorkoutSummary, 'reachedTarget' | 'movingTimeS'>,
): Outcome {
    if (!workout.reachedTarget) return 'unfinished';
    return getMarginS(workout, workout.movingTimeS) >= 0 ? 'onTarget' : 'overTime';
}
