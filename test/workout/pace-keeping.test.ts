import { findBestTimeS } from '@rubato/contract';
import { replayRecording } from '../../dev/replay/replay-recording';
import { startLiveRun, TARGET_SPEED_MPS } from '../support/live-run';
import { addEvents, createRows, listEvents, listValues, LONG_GOAL } from '../support/recordings';

describe('the music rate', () => {
    const slowRows = createRows([[0.6 * TARGET_SPEED_MPS, 180]]);

    test('steps down by 0.05 every 5 s after the grace period, to 0.75', async () => {
        const steps = listEvents(await replayRecording(slowRows), 'rate').map(({ t, value }) => [
            t,
            value,
        ]);
        expect(steps).toEqual([
            [61, 0.95],
            [66, 0.9],
            [71, 0.85],
            [76, 0.8],
            [81, 0.75],
        ]);
    });

    test('settles at the pace ratio when that is above the minimum', async () => {
        const result = await replayRecording(slowRows, { profile: { minRate: 0.5 } });
        expect(listValues(result, 'rate').at(-1)).toBe(0.6);
    });

    test('returns to exactly 1 once the runner has caught up', async () => {
        const result = await replayRecording(
            createRows([
                [2, 120],
                [4, 200],
            ]),
        );
        expect(listValues(result, 'rate').at(-1)).toBe(1);
    });

    test('stays at 1 with slowdown off', async () => {
        const result = await replayRecording(slowRows, { profile: { slowdownEnabled: false } });
        expect(listValues(result, 'rate')).toEqual([]);
    });

    test('is held through a manual pause', async () => {
        const result = await replayRecording(addEvents(slowRows, { 67: 'pause', 120: 'resume' }));
        expect(listEvents(result, 'rate')[2]).toMatchObject({ t: 120, value: 0.85 });
    });

    describe('after a drop to 80% at minute 15', () => {
        const rows = createRows([
            [3, 900],
            [2.4, 60],
            [3.3, 120],
        ]);
        const replayFollowing = (musicFollows) =>
            replayRecording(rows, { goal: LONG_GOAL, profile: { musicFollows } });

        test('barely moves when it follows the whole workout', async () => {
            expect(Math.min(...listValues(await replayFollowing('whole'), 'rate'))).toBe(0.99);
        });

        test('is audibly lower within 5 s when it follows recent pace', async () => {
            const [firstStep] = listEvents(await replayFollowing('recent'), 'rate');
            expect(firstStep.value).toBe(0.95);
            expect(firstStep.t).toBeGreaterThan(900);
            expect(firstStep.t).toBeLessThanOrEqual(905);
        });

        test('recovers with recent pace', async () => {
            expect(listValues(await replayFollowing('recent'), 'rate').at(-1)).toBe(1);
        });
    });
});

describe('cues', () => {
    test('mark the start, each kilometre, halfway and the result', async () => {
        const result = await replayRecording(createRows([[TARGET_SPEED_MPS, 1900]]), {
            profile: { announceFields: ['distance'] },
        });
        expect(listValues(result, 'speech')).toEqual([
            'Workout started.',
            'Distance one kilometre.',
            'Distance two kilometres.',
            'Halfway there.',
            'Distance three kilometres.',
            'Distance four kilometres.',
            'Finished: five kilometres in 30 minutes. Exactly on target.',
        ]);
    });

    test('say when the gap passes 10 s, and when it has closed', async () => {
        const result = await replayRecording(
            createRows([
                [3, 70],
                [2, 40],
                [4, 60],
            ]),
            { goal: LONG_GOAL },
        );
        expect(listValues(result, 'speech').slice(1, -1)).toEqual([
            '11 seconds behind.',
            'Back on pace.',
        ]);
    });

    test('give at most one pair of pace alerts a minute', async () => {
        const surges = Array.from({ length: 10 }, () => [
            [1.5, 24],
            [6, 12],
        ]).flat();
        const result = await replayRecording(createRows([[3, 70], ...surges]), {
            goal: LONG_GOAL,
            profile: { announceFields: [] },
        });
        const alertTimes = listEvents(result, 'speech')
            .filter(({ value }) => value.includes('behind'))
            .map(({ t }) => t);
        expect(alertTimes).toHaveLength(5);
        alertTimes
            .slice(1)
            .forEach((t, index) => expect(t - alertTimes[index]).toBeGreaterThanOrEqual(60));
    });

    test('leave out pace alerts that are turned off', async () => {
        const result = await replayRecording(createRows([[2, 200]]), {
            profile: { paceAlertsEnabled: false },
        });
        expect(listValues(result, 'speech')).toHaveLength(2);
    });

    test('after a late batch name only the newest milestone', async () => {
        const rows = createRows([[3, 1200]]).map((row) =>
            row.timeS > 300 && row.timeS < 1100 ? { ...row, arrivalS: 1100 } : row,
        );
        const result = await replayRecording(rows, { profile: { announceFields: ['distance'] } });
        expect(
            listValues(result, 'speech').filter((text) => /Distance|Halfway/.test(text)),
        ).toEqual(['Distance three point three zero kilometres.']);
    });
});

describe('reaching the target', () => {
    const goal = { activity: 'run', targetDistanceM: 1000, targetTimeS: 360 };

    test('is interpolated between two fixes', async () => {
        const { workout } = await replayRecording(createRows([[3, 400]], { fixIntervalS: 5 }), {
            goal,
        });
        expect(workout).toMatchObject({
            reachedTarget: true,
            distanceM: 1000,
            movingTimeS: expect.closeTo(333.33, 1),
        });
    });

    test('gives a best time equal to the finish time', async () => {
        const { workout, track } = await replayRecording(createRows([[3, 400]]), { goal });
        expect(findBestTimeS(track, 1000)).toBeCloseTo(workout.movingTimeS, 2);
    });

    test('keeps the audio session open until the result has been spoken', async () => {
        const run = await startLiveRun({ goal });
        run.phone.setLocked(true);
        await run.moveRunner(3, 335);
        expect(run.spokenTexts.at(-1)).toContain('27 seconds inside your goal');
        expect(run.phone.audioSession.isOpen).toBe(true);
    });

    test('then stops positioning, music, the lock screen and the reminder', async () => {
        const { phone, moveRunner } = await startLiveRun({ goal });
        phone.setLocked(true);
        await moveRunner(3, 600);
        expect([
            phone.location.isReceiverOn,
            phone.player.isPlaying,
            phone.audioSession.isOpen,
        ]).toEqual([false, false, false]);
        expect(phone.lockScreen.content).toBeNull();
        expect(phone.reminders.listDelivered()).toEqual([]);
    });
});

describe('segment colours', () => {
    test.each([
        [1, 'green'],
        [0.95, 'green'],
        [0.94, 'yellow'],
        [0.8, 'yellow'],
        [0.79, 'red'],
    ])('at %d of the target speed are %s', async (fraction, color) => {
        const { colors } = await replayRecording(createRows([[fraction * TARGET_SPEED_MPS, 90]]));
        expect(colors).toEqual(Array(10).fill(color));
    });

    test('judge a short last run on its own speed', async () => {
        const { colors } = await replayRecording(
            createRows([
                [3, 18],
                [1.5, 3],
            ]),
        );
        expect(colors).toEqual(['green', 'green', 'red']);
    });
});

describe('calories', () => {
    test.each([
        ['walk', 1.4, 3.5],
        ['jog', 2, 7],
        ['run', 3, 9.8],
        ['cycle', 6, 8],
        ['cycle', 7, 10],
    ])('for a %s at %d m/s use a MET of %d', async (activity, speedMps, met) => {
        const { workout } = await replayRecording(createRows([[speedMps, 365]]), {
            goal: { ...LONG_GOAL, activity },
            profile: { weightKg: 80 },
        });
        expect(workout.calories).toBeCloseTo((met * 80 * 365) / 3600, 3);
    });

    test('for a ride use each segment’s own MET', async () => {
        const { workout } = await replayRecording(
            createRows([
                [5, 360],
                [8, 360],
            ]),
            { goal: { ...LONG_GOAL, activity: 'cycle' } },
        );
        expect(workout.calories).toBeCloseTo(8 * 7 + 10 * 7, 3);
    });
});

describe('the lock screen', () => {
    test('shows gap, distance, time and pace', async () => {
        const run = await startLiveRun();
        await run.moveRunner(2.5, 300);
        expect(run.phone.lockScreen.content).toMatchObject({
            headline: '30 s behind',
            body: '0.75 of 5 km · 5:00 · 6:40 /km',
        });
    });

    test('updates every 5 s, and at once on a pause', async () => {
        const result = await replayRecording(addEvents(createRows([[3, 24]]), { 12: 'pause' }));
        expect(
            listEvents(result, 'lockScreen')
                .slice(0, 6)
                .map(({ t }) => t),
        ).toEqual([0, 5, 10, 12, 17, 22]);
    });

    test('ignores a press that arrives twice', async () => {
        const rows = addEvents(createRows([[3, 100]]), {
            20: 'pause',
            21: 'pause',
            50: 'resume',
            51: 'resume',
        });
        expect((await replayRecording(rows)).workout.movingTimeS).toBe(70);
    });
});
