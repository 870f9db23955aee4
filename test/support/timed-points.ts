import { createRows } from './recordings';

/** One point a second with its true distance. Each leg is `[speedMps, durationS]`. */
export function createTimedPoints(legs, options = {}) {
    return createRows(legs, options).map(({ fix, timeS, referenceM }) => ({
        ...fix,
        distanceM: referenceM,
        movingTimeS: timeS,
    }));
}
