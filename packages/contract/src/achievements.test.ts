import { findNewAchievements, getAchievementProgress } from './achievements';

const NOON_WORKOUT = { id: 'workout-1', startedAt: '2027-03-06T12:00:00Z', utcOffsetMin: 0 };
const NO_PROGRESS = { countryCount: 0, totalDistanceM: 0 };

function findCodes({ workout = {}, progress = {}, earnedCodes = [] }) {
    return findNewAchievements(
        { ...NOON_WORKOUT, ...workout },
        { ...NO_PROGRESS, ...progress },
        earnedCodes,
    ).map(({ code }) => code);
}

test.each([
    ['21:59:59', []],
    ['22:00:00', ['nightOwl']],
    ['00:00:00', ['nightOwl']],
    ['03:59:59', ['nightOwl']],
    ['04:00:00', ['earlyBird']],
    ['06:59:59', ['earlyBird']],
    ['07:00:00', []],
])('a start at %s earns %j', (time, expectedCodes) => {
    expect(findCodes({ workout: { startedAt: `2027-03-06T${time}Z` } })).toEqual(expectedCodes);
});

test.each([
    ['16:29', 330, []],
    ['16:30', 330, ['nightOwl']],
    ['23:10', -300, []],
    ['20:00', 540, ['earlyBird']],
])('a start at %s UTC with an offset of %d minutes earns %j', (time, utcOffsetMin, expected) => {
    const workout = { startedAt: `2027-03-06T${time}:00Z`, utcOffsetMin };
    expect(findCodes({ workout })).toEqual(expected);
});

test.each([
    [{ countryCount: 2 }, []],
    [{ countryCount: 3 }, ['globetrotter']],
    [{ totalDistanceM: 99_999 }, []],
    [{ totalDistanceM: 100_000 }, ['century']],
])('totals of %j earn %j', (progress, expectedCodes) => {
    expect(findCodes({ progress })).toEqual(expectedCodes);
});

test('an achievement is not earned twice', () => {
    const progress = { countryCount: 4, totalDistanceM: 150_000 };
    expect(findCodes({ progress, earnedCodes: ['globetrotter'] })).toEqual(['century']);
});

test('an achievement is dated by the start and offset of its workout', () => {
    const workout = { ...NOON_WORKOUT, utcOffsetMin: 660 };
    expect(findNewAchievements(workout, NO_PROGRESS, [])).toEqual([
        { code: 'nightOwl', earnedAt: workout.startedAt, utcOffsetMin: 660, workoutId: workout.id },
    ]);
});

test('progress counts each known country once, and all distance', () => {
    const workouts = ['GB', 'FR', 'GB', null].map((countryCode) => ({
        countryCode,
        distanceM: 500,
    }));
    expect(getAchievementProgress(workouts)).toEqual({ countryCount: 2, totalDistanceM: 2000 });
});
