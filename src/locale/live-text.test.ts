import { DEFAULT_GOALS } from '@/workout/goal';
import { getBehindS } from '@/workout/pace';
import { formatGapHeadline, getAdvice, getHeadline } from './live-text';

function createSnapshot(distanceM, movingTimeS) {
    const goal = DEFAULT_GOALS.run;
    const judged = { distanceM, movingTimeS };
    return {
        ...judged,
        judged,
        goal,
        status: 'active',
        signal: 'ok',
        behindS: getBehindS(goal, judged),
    };
}

test.each([
    [3, 'On pace'],
    [-3, 'On pace'],
    [4, '4 s behind'],
    [-4, '4 s ahead'],
    [754, '12:34 behind'],
])('a gap of %d s reads "%s"', (behindS, expected) => {
    expect(formatGapHeadline(behindS)).toBe(expected);
});

test.each([
    [2500, 'onPace'],
    [2350, 'behind'],
    [1900, 'farBehind'],
])('%d m at half time has the tone %s', (distanceM, tone) => {
    expect(getHeadline(createSnapshot(distanceM, 900)).tone).toBe(tone);
});

test.each([
    ['in the grace period', 50, 18, 'Find your pace · 0:42 to settle in'],
    ['on pace', 2503, 900, 'Heading for 29:58'],
    ['behind', 2350, 900, 'Run 5:40 /km to make it'],
    ['too far behind to make it', 1500, 900, 'Heading for 50:00'],
    ['past the target time', 4900, 1862, 'Heading for 31:40'],
])('the advice when %s', (_name, distanceM, movingTimeS, expected) => {
    expect(getAdvice(createSnapshot(distanceM, movingTimeS), 'km')).toBe(expected);
});
