import { getAverageSpeedMps, type PaceSample } from './pace';
import { getSplits } from './splits';
import type { TimedPoint } from './timed-track';

const MAX_STEP_COUNT = 60;
/** Over a shorter step, positioning error outweighs real changes of speed. */
const MIN_STEP_M = 50;

/** The speed over equal steps of distance. Empty if the workout is too short for two steps. */
export function getSpeedSeries(total: PaceSample, points: TimedPoint[]): number[] {
    const stepCount = Math.min(MAX_STEP_COUNT, Math.floor(total.distanceM / MIN_STEP_M));
    if (stepCount < 2) return [];
    return getSplits(total, points, total.distanceM / stepCount).map(
        (step) => getAverageSpeedMps(step) ?? 0,
    );
}
