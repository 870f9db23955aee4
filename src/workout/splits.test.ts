import { createTimedPoints } from '../../test/support/timed-points';
import { getSplits } from './splits';

function getRoundedSplits(points, splitLengthM, total = points.at(-1)) {
    return getSplits(total, points, splitLengthM).map(({ distanceM, movingTimeS }) =>
        [distanceM, movingTimeS].map(Math.round),
    );
}

test('each split has its own time, and the last one is partial', () => {
    const points = createTimedPoints([
        [4, 250],
        [2, 700],
    ]);
    expect(getRoundedSplits(points, 1000)).toEqual([
        [1000, 250],
        [1000, 500],
        [400, 200],
    ]);
});

test('a split can be a mile', () => {
    expect(getRoundedSplits(createTimedPoints([[4, 500]]), 1609.344)).toEqual([
        [1609, 402],
        [391, 98],
    ]);
});

test('a boundary between two distant points is interpolated', () => {
    const points = createTimedPoints([[4, 300]], { fixIntervalS: 100 });
    expect(getRoundedSplits(points, 1000)[0]).toEqual([1000, 250]);
});

test('a remainder of a few metres joins the last split', () => {
    expect(getRoundedSplits(createTimedPoints([[4, 251]]), 1000)).toEqual([[1004, 251]]);
});

test('time after the last point belongs to the last split', () => {
    const total = { distanceM: 1200, movingTimeS: 330 };
    expect(getRoundedSplits(createTimedPoints([[4, 300]]), 1000, total).at(-1)).toEqual([200, 80]);
});

test('a workout with no distance has no splits', () => {
    expect(getSplits({ distanceM: 0, movingTimeS: 30 }, [], 1000)).toEqual([]);
});
