import fc from 'fast-check';
import { findBestTimeS } from './best-time';

/** `distancesM` maps seconds to the total distance at that time. */
function createTrack(distancesM, pauses = []) {
    const points = Object.entries(distancesM).map(([timeS, distanceM]) => ({
        t: timeS * 1000,
        distanceM,
    }));
    return { points, pauses };
}

test.each([{}, { 0: 0 }, { 0: 0, 1500: 4999 }])(
    'returns null for the short track %j',
    (distancesM) => {
        expect(findBestTimeS(createTrack(distancesM), 5000)).toBeNull();
    },
);

test('accepts a track of exactly the length', () => {
    expect(findBestTimeS(createTrack({ 0: 0, 1500: 5000 }), 5000)).toBe(1500);
});

test('excludes standing still before and after the stretch', () => {
    expect(findBestTimeS(createTrack({ 0: 0, 60: 0, 1560: 5000, 1700: 5000 }), 5000)).toBe(1500);
});

test.each([
    ['auto', 1600],
    ['manual', null],
])('with a pause of kind %s halfway, returns %s', (kind, expected) => {
    const track = createTrack({ 0: 0, 750: 2500, 850: 2500, 1600: 5000 }, [
        { kind, startMs: 750_000, endMs: 850_000 },
    ]);
    expect(findBestTimeS(track, 5000)).toBe(expected);
});

test('matches a search of every whole-metre window', () => {
    const lengthM = 20;
    const legArbitrary = fc.record({
        legM: fc.integer({ min: 4, max: 30 }),
        legS: fc.integer({ min: 1, max: 30 }),
    });
    fc.assert(
        fc.property(fc.array(legArbitrary, { minLength: 5 }), (legs) => {
            const points = [{ t: 0, distanceM: 0 }];
            const timesByMetreS = [0];
            for (const { legM, legS } of legs) {
                const { t, distanceM } = points.at(-1);
                points.push({ t: t + legS * 1000, distanceM: distanceM + legM });
                for (let metre = 0; metre < legM; metre += 1)
                    timesByMetreS.push(timesByMetreS.at(-1) + legS / legM);
            }
            const windowsS = timesByMetreS
                .slice(lengthM)
                .map((endS, index) => endS - timesByMetreS[index]);
            expect(findBestTimeS({ points, pauses: [] }, lengthM)).toBeCloseTo(
                Math.min(...windowsS),
                6,
            );
        }),
    );
});
