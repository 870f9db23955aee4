import { validateTargetTime } from './goal';

test.each([
    ['run', 5000, 300, 'tooFast'],
    ['walk', 5000, 749, 'tooFast'],
    ['run', 5000, 750, null],
    ['cycle', 10_000, 599, 'tooFast'],
    ['cycle', 10_000, 600, null],
    ['walk', 1000, 2001, 'tooSlow'],
    ['walk', 1000, 2000, null],
    ['run', 100, 59, 'timeOutOfRange'],
    ['run', 100, 60, null],
    ['run', 200_000, 86_400, null],
    ['run', 200_000, 86_401, 'timeOutOfRange'],
])('a %s of %d m in %d s gives %s', (activity, targetDistanceM, targetTimeS, expected) => {
    expect(validateTargetTime({ activity, targetDistanceM, targetTimeS })).toBe(expected);
});
