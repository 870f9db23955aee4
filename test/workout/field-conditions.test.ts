import { splitTrackAtPauses } from '@rubato/contract';
import { addOffset } from '@/workout/geo';
import { replayRecording } from '../../dev/replay/replay-recording';
import { createRandom } from '../../dev/simulator/random';
import { startLiveRun } from '../support/live-run';
import {
    addEvents,
    changeFixes,
    createRows,
    listValues,
    LONG_GOAL,
    removeRowsBetween,
} from '../support/recordings';

const replayRows = (rows, options = {}) => replayRecording(rows, { goal: LONG_GOAL, ...options });

describe('a manual pause', () => {
    const rows = addEvents(
        createRows([
            [3, 100],
            [2, 100],
            [3, 100],
        ]),
        { 100: 'pause', 200: 'resume' },
    );

    test('credits neither its time nor its distance', async () => {
        const { workout } = await replayRows(rows);
        expect(workout.distanceM).toBeCloseTo(600, 1);
        expect(workout.movingTimeS).toBe(200);
    });

    test('breaks the line', async () => {
        const { track } = await replayRows(rows);
        expect(splitTrackAtPauses(track).map((stretch) => stretch.length)).toEqual([101, 101]);
    });

    test('that begins and ends between fixes loses no part of a step', async () => {
        const sparseRows = addEvents(createRows([[3, 300]]), { 102: 'pause', 202: 'resume' }).map(
            (row) => (row.timeS % 5 ? { ...row, fix: null } : row),
        );
        expect((await replayRows(sparseRows)).workout.distanceM).toBeCloseTo(600, 1);
    });

    test('inside a tunnel costs only its own share of the tunnel', async () => {
        const tunnelRows = addEvents(createRows([[3, 400]]), { 150: 'pause', 155: 'resume' }).map(
            (row) => (row.timeS > 100 && row.timeS < 250 ? { ...row, fix: null } : row),
        );
        expect((await replayRows(tunnelRows)).workout.distanceM).toBeCloseTo(1185, 1);
    });

    test('never ends by itself', async () => {
        const result = await replayRows(addEvents(createRows([[3, 300]]), { 100: 'pause' }));
        expect(listValues(result, 'status')).toEqual(['active', 'paused', 'finished']);
    });

    test('spent in a car does not spoil what follows', async () => {
        const carRows = addEvents(
            createRows([
                [3, 100],
                [30, 100],
                [3, 100],
            ]),
            { 100: 'pause', 200: 'resume' },
        );
        expect((await replayRows(carRows)).workout.distanceM).toBeCloseTo(600, 1);
    });
});

describe('a bad fix', () => {
    const moveFarAway = (fix) => addOffset(fix, { eastM: 2000, northM: 0 });

    test.each([
        ['ten minutes old and 2 km away', (fix) => ({ ...moveFarAway(fix), t: -600_000 })],
        ['fresh but 2 km away', moveFarAway],
    ])('at the start, %s, leaves every later fix counted', async (_name, getChange) => {
        const rows = changeFixes(
            createRows([[3, 100]]),
            (fix, timeS) => timeS === 0 && getChange(fix),
        );
        expect((await replayRows(rows)).workout.distanceM).toBeCloseTo(297, 1);
    });

    test.each([
        ['at 0,0', () => ({ lat: 0, lng: 0 })],
        ['2 km away', moveFarAway],
        ['with an accuracy of 31 m', () => ({ accuracyM: 31 })],
        ['with no accuracy', () => ({ accuracyM: null })],
        ['with an accuracy of 0', () => ({ accuracyM: 0 })],
        ['with a NaN position', () => ({ lat: NaN })],
        ['with the previous timestamp', (fix) => ({ t: fix.t - 1000 })],
        ['dated tomorrow', (fix) => ({ t: fix.t + 86_400_000 })],
    ])('%s is dropped', async (_name, getChange) => {
        const rows = changeFixes(
            createRows([[3, 100]]),
            (fix, timeS) => timeS === 50 && getChange(fix),
        );
        const { workout, track } = await replayRows(rows);
        expect(track.points).toHaveLength(100);
        expect(workout.distanceM).toBeCloseTo(300, 1);
    });

    test.each([
        ['run', 0],
        ['cycle', 2000],
    ])('at 20 m/s gives a %s %d m', async (activity, expectedM) => {
        const { workout } = await replayRows(createRows([[20, 100]]), {
            goal: { ...LONG_GOAL, activity },
        });
        expect(workout.distanceM).toBeCloseTo(expectedM, 1);
    });
});

describe('a tunnel of 90 s', () => {
    let result;
    beforeAll(async () => {
        result = await replayRows(removeRowsBetween(createRows([[3, 300]]), 100, 190));
    });

    test('is announced once at each end', () => {
        expect(listValues(result, 'speech').filter((text) => text.includes('GPS'))).toEqual([
            'GPS signal lost.',
            'GPS signal is back.',
        ]);
    });

    test('shows on the lock screen after 20 s, with the clock running', () => {
        expect(result.events).toContainEqual({
            t: 120,
            kind: 'lockScreen',
            value: 'GPS signal lost · 0.30 of 30 km · 2:00',
        });
    });

    test('does not pause the workout', () => {
        expect(listValues(result, 'status')).toEqual(['active', 'finished']);
    });

    test('does not slow the music', () => {
        expect(listValues(result, 'rate')).toEqual([]);
    });

    test('is credited as a straight line', () => {
        expect(result.workout.distanceM).toBeCloseTo(900, 1);
    });
});

describe.each([
    ['jumps about, with a reported speed of 0', 0, (_timeS, random) => random.drawUniform(0, 7)],
    ['drifts, with no reported speed', null, (timeS) => timeS / 15],
])('standing for 3 minutes while the position %s', (_name, speedMps, getAngle) => {
    const distancesByTimeS = new Map();
    let result;
    beforeAll(async () => {
        const random = createRandom(1);
        const rows = changeFixes(
            createRows([
                [3, 100],
                [0, 180],
                [3, 100],
            ]),
            (fix, timeS) => {
                const angle = getAngle(timeS, random);
                const offset = { eastM: 5 * Math.sin(angle), northM: 5 * Math.cos(angle) };
                return timeS > 100 && timeS < 280 && { ...addOffset(fix, offset), speedMps };
            },
        );
        result = await replayRows(rows, {
            onSnapshot: ({ distanceM }, timeS) => distancesByTimeS.set(timeS, distanceM),
        });
    });

    test('adds under 10 m, both meanwhile and in the end', () => {
        expect(distancesByTimeS.get(279) - 300).toBeLessThan(10);
        expect(Math.abs(result.workout.distanceM - 600)).toBeLessThan(10);
    });

    test('adds under 10 s', () => {
        expect(Math.abs(result.workout.movingTimeS - 200)).toBeLessThan(10);
    });

    test('pauses once and resumes once', () => {
        expect(listValues(result, 'status')).toEqual([
            'active',
            'autoPaused',
            'active',
            'finished',
        ]);
    });
});

describe('a change of the phone’s time', () => {
    test.each([
        ['back by an hour', (clock) => clock.setTimeMs(clock.getTimeMs() - 3_600_000)],
        ['back by 10 s', (clock) => clock.setTimeMs(clock.getTimeMs() - 10_000)],
        ['to another zone', (clock) => (clock.utcOffsetMin = -300)],
    ])('%s changes neither time nor distance', async (_name, changeClock) => {
        const run = await startLiveRun();
        await run.moveRunner(3, 100);
        changeClock(run.phone.clock);
        await run.moveRunner(3, 100);
        expect(run.getSnapshot()).toMatchObject({
            movingTimeS: 200,
            distanceM: expect.closeTo(600, 1),
        });
    });

    test.each([-600_000, 600_000])(
        'by %d ms against satellite time costs only the first fixes',
        async (skewMs) => {
            const rows = changeFixes(createRows([[3, 100]]), (fix) => ({ t: fix.t + skewMs }));
            expect((await replayRows(rows)).workout.distanceM).toBeCloseTo(294, 1);
        },
    );
});

test('a locked phone gives the same cues, rates, lock-screen updates and result', async () => {
    const legs = [
        [2.4, 400],
        [0, 40],
        [3.4, 1500],
    ];
    const rows = addEvents(
        removeRowsBetween(createRows(legs, { noise: 'openSky', route: 'blocks' }), 600, 660),
        { 800: 'pause', 830: 'resume' },
    );
    const unlocked = await replayRecording(rows);
    const locked = await replayRecording(rows, { isLocked: true });

    expect(unlocked.workout.reachedTarget).toBe(true);
    expect(locked.events).toEqual(unlocked.events);
    expect(locked.track).toEqual(unlocked.track);
});

test('a locked phone with no music still says that the signal is lost', async () => {
    const run = await startLiveRun();
    run.phone.services.music.stop();
    run.phone.setLocked(true);
    await run.phone.advanceSeconds(20);
    expect(run.spokenTexts.at(-1)).toBe('GPS signal lost.');
});
