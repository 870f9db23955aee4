import { DEFAULT_GOALS } from './goal';
import { getBehindS, getOutcome } from './pace';

test.each([
    [300, 72],
    [500, 0],
    [550, -18],
])('%d m at 3 minutes is %d s behind', (distanceM, expectedS) => {
    expect(getBehindS(DEFAULT_GOALS.run, { distanceM, movingTimeS: 180 })).toBe(expectedS);
});

test.each([
    [true, 1800.4, 'onTarget'],
    [true, 1801, 'overTime'],
    [false, 900, 'unfinished'],
])('reachedTarget %s in %d s is %s', (reachedTarget, movingTimeS, expected) => {
    expect(getOutcome({ ...DEFAULT_GOALS.run, reachedTarget, movingTimeS })).toBe(expected);
});
