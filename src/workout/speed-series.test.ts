import { createTimedPoints } from '../../test/support/timed-points';
import { getSpeedSeries } from './speed-series';

function getSeries(legs) {
    const points = createTimedPoints(legs);
    return getSpeedSeries(points.at(-1), points);
}

test('the steps are equal in distance, not in time', () => {
    expect(
        getSeries([
            [5, 20],
            [2.5, 40],
        ]),
    ).toEqual([5, 5, 2.5, 2.5]);
});

test('a long workout has 60 steps', () => {
    expect(getSeries([[3, 3600]])).toHaveLength(60);
});

test('a workout under 100 m has no series', () => {
    expect(getSeries([[3, 30]])).toEqual([]);
});
