import type { Goal } from '@rubato/contract';
import { getTargetSpeedMps } from './goal';
import { getTimesAtDistances, type TimedPoint } from './timed-track';

const STEP_COUNT = 60;

/** Seconds ahead of the goal, at equal steps of distance from 0 to `distanceM`. */
export function getGapSeries(goal: Goal, points: TimedPoint[], distanceM: number): number[] {
    const distancesM = Array.from(
        { length: STEP_COUNT },
        (_, index) => (distanceM * (index + 1)) / STEP_COUNT,
    );
    const gapsS = getTimesAtDistances(points, distancesM).map(
        (timeS, index) => distancesM[index]! / getTargetSpeedMps(goal) - timeS,
    );
    return [0, ...gapsS];
}
