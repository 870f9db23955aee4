import { createRows } from '../../../test/support/recordings';
import { getDistanceM } from '../geo';
import { TrackFilter } from './track-filter';

function listDistancesM(rows) {
    const filter = new TrackFilter(0);
    return rows.map(({ fix }) => {
        filter.addFix(fix);
        return filter.distanceM;
    });
}

function getMaxLagM(rows) {
    let pathM = 0;
    const lagsM = listDistancesM(rows).map((distanceM, index) => {
        pathM += index && getDistanceM(rows[index - 1].fix, rows[index].fix);
        return pathM > 11 ? Math.abs(pathM - distanceM) : 0;
    });
    return Math.max(...lagsM);
}

test('a degree of latitude is measured on a sphere of 6,371,008.8 m', () => {
    expect(getDistanceM({ lat: 10, lng: 5 }, { lat: 11, lng: 5 })).toBeCloseTo(111_195.08, 2);
});

describe('with no noise, after the first 10 m, distance is exact at every fix', () => {
    test.each(['straight', 'blocks', 'winding', 'track'])('on the %s route', (route) => {
        expect(
            getMaxLagM(
                createRows(
                    [
                        [3, 200],
                        [1.5, 200],
                        [7, 200],
                    ],
                    { route },
                ),
            ),
        ).toBeLessThan(0.3);
    });

    test('through a U-turn', () => {
        const outward = createRows([[3, 100]]);
        const rows = [...outward, ...outward.slice(0, -1).reverse()].map(({ fix }, timeS) => ({
            fix: { ...fix, t: timeS * 1000 },
        }));
        expect(getMaxLagM(rows)).toBeLessThan(0.01);
    });

    test('across the date line', () => {
        const origin = { lat: -16.8, lng: 179.9997 };
        expect(getMaxLagM(createRows([[3, 300]], { route: 'track', origin }))).toBeLessThan(0.01);
    });
});

test.each([
    ['openSky', 1.4, 0.02],
    ['openSky', 7, 0.01],
    ['city', 1.4, 0.05],
    ['city', 3, 0.03],
])('in %s noise at %d m/s the error is under %d', (noise, speedMps, maxError) => {
    const rows = createRows([[speedMps, 1800]], { noise, route: 'winding' });
    expect(Math.abs(listDistancesM(rows).at(-1) / rows.at(-1).referenceM - 1)).toBeLessThan(
        maxError,
    );
});
