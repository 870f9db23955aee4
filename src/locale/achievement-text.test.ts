import { describeAchievementProgress } from './achievement-text';

const TOTALS = { countryCount: 2, totalDistanceM: 99_990 };

test.each([
    ['globetrotter', 'km', '2 of 3 countries'],
    ['century', 'km', '99.9 of 100 km'],
    ['century', 'mi', '62.1 of 62.14 mi'],
])('progress towards %s in %s reads %j', (code, units, expectedText) => {
    expect(describeAchievementProgress(code, TOTALS, units).text).toBe(expectedText);
});

test('an achievement that one workout earns has no progress', () => {
    expect(describeAchievementProgress('nightOwl', TOTALS, 'km')).toBeNull();
});
