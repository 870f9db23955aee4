import type { PaceSample } from './pace';
import { getTimesAtDistances, type TimedPoint } from './timed-track';

/** A shorter remainder would read as 0.00, and joins the split before it. */
const MIN_LAST_SPLIT_M = 10;

/** The distance and moving time of each `splitLengthM`. They add up to `total`. */
export function getSplits(
    total: PaceSample,
    points: TimedPoint[],
    splitLengthM: number,
): PaceSample[] {
    const splitCount = Math.ceil((total.distanceM - MIN_LAST_SPLIT_M) / splitLengthM);
    const startsM = Array.from({ length: splitCount }, (_, index) => index * splitLengthM);
    const startTimesS = getTimesAtDistances(points, startsM);
    return startsM.map((startM, index) => ({
        distanceM: (startsM[index + 1] ?? total.distanceM) - startM,
        movingTimeS: (startTimesS[index + 1] ?? total.movingTimeS) - startTimesS[index]!,
    }));
}
