import { computeScore, isScorePossible } from './score';

const WORKOUT = { id: 'workout', activity: 'run', distanceM: 10_000, movingTimeS: 3001.2 };
const TRACK = {
    points: [
        { t: 0, distanceM: 0 },
        { t: 3_001_200, distanceM: 10_000 },
    ],
    pauses: [],
};
const SCORE = computeScore(WORKOUT, TRACK);
const NO_BEST_TIMES = { best5kS: null, best10kS: null };

test('rounds best times to whole seconds', () => {
    expect(SCORE).toMatchObject({ workoutId: 'workout', best5kS: 1501, best10kS: 3001 });
});

test('gives a ride no best times', () => {
    expect(computeScore({ ...WORKOUT, activity: 'cycle' }, TRACK)).toMatchObject(NO_BEST_TIMES);
});

test.each([
    ['an even pace whose 5 km time rounds up', {}],
    ['a run at world-record pace', { movingTimeS: 1571, best5kS: 783, best10kS: 1571 }],
    ['a run that manual pauses split', NO_BEST_TIMES],
    ['a downhill ride', { activity: 'cycle', movingTimeS: 500, ...NO_BEST_TIMES }],
    ['an empty workout', { distanceM: 0, movingTimeS: 0, ...NO_BEST_TIMES }],
])('accepts %s', (_name, changes) => {
    expect(isScorePossible({ ...SCORE, ...changes })).toBe(true);
});

test.each([
    ['more than 200 km', { distanceM: 200_001, movingTimeS: 86_400 }],
    ['a sprint above 12 m/s', { distanceM: 130, movingTimeS: 10, ...NO_BEST_TIMES }],
    ['a ride above 25 m/s', { activity: 'cycle', movingTimeS: 399, ...NO_BEST_TIMES }],
    ['10 km faster than 2:30 per km', { movingTimeS: 1499, ...NO_BEST_TIMES }],
    ['a best 5 km faster than 2:30 per km', { best5kS: 749 }],
    ['a best 10 km faster than two best 5 km', { best10kS: 2900 }],
    ['a best 10 km without a best 5 km', { best5kS: null }],
    ['a best time over more than the distance', { distanceM: 9000 }],
    ['best times on a bike', { activity: 'cycle' }],
])('refuses %s', (_name, changes) => {
    expect(isScorePossible({ ...SCORE, ...changes })).toBe(false);
});
