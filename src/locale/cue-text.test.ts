import { DEFAULT_GOALS } from '@/workout/goal';
import { ANNOUNCE_FIELDS } from '@/workout/profile';
import { getCueText } from './cue-text';
import { spellDecimal } from './en/spell-number';

const SNAPSHOT = {
    goal: DEFAULT_GOALS.run,
    distanceM: 1510,
    movingTimeS: 605,
    speedMps: 2.5,
    behindS: 61,
};

function getIntervalText(snapshotChange = {}, profileChange = {}) {
    return getCueText(
        'interval',
        { ...SNAPSHOT, ...snapshotChange },
        { units: 'km', announceFields: ANNOUNCE_FIELDS, ...profileChange },
    );
}

test.each([
    [1.51, 'one point five one'],
    [1.5, 'one point five zero'],
    [0.8, 'zero point eight zero'],
    [1.996, 'two'],
    [21.0975, 'twenty one point one zero'],
    [140.05, 'one hundred and forty point zero five'],
    [200, 'two hundred'],
])('%d is spelled "%s"', (value, expected) => {
    expect(spellDecimal(value)).toBe(expected);
});

test('an interval cue states distance, time, pace and gap', () => {
    expect(getIntervalText()).toBe(
        'Distance one point five one kilometres. Time 10 minutes 5 seconds. Pace 6 minutes 40 seconds per kilometre. 1 minute 1 second behind.',
    );
});

test('only the chosen fields are stated', () => {
    expect(getIntervalText({}, { announceFields: ['distance'], units: 'mi' })).toBe(
        'Distance zero point nine four miles.',
    );
});

test.each([null, 0, NaN])('a speed of %s leaves the pace out', (speedMps) => {
    expect(getIntervalText({ speedMps })).not.toContain('Pace');
});

test('a pace of 5:59.7 is six minutes, not five minutes sixty', () => {
    expect(getIntervalText({ speedMps: 1000 / 359.7 })).toContain('Pace 6 minutes per kilometre');
});

test('a ride states speed instead of pace', () => {
    expect(getIntervalText({ goal: DEFAULT_GOALS.cycle, speedMps: 7 })).toContain(
        'Speed twenty five kilometres per hour',
    );
});
