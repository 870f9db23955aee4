import { findBestTimeS } from '@rubato/contract';
import { addOffset } from '@/workout/geo';
import { LONDON } from '../../dev/simulator/runner';
import { replayRecording } from '../../dev/replay/replay-recording';
import { startLiveRun } from '../support/live-run';
import {
    addEvents,
    changeFixes,
    createRows,
    listEvents,
    listValues,
    LONG_GOAL,
} from '../support/recordings';

const replayRows = (rows, profile = {}) => replayRecording(rows, { goal: LONG_GOAL, profile });
const STOP_LEGS = [
    [3, 100],
    [0, 60],
    [3, 100],
];

function createPathRows(getOffset) {
    return changeFixes(createRows([[3, 300]], { hasSpeed: false }), (_fix, timeS) =>
        addOffset(LONDON, getOffset(3 * timeS)),
    );
}

test('begins 10 s into a stop', async () => {
    const result = await replayRows(createRows(STOP_LEGS));
    expect(listEvents(result, 'status')[1]).toEqual({
        t: 110,
        kind: 'status',
        value: 'autoPaused',
    });
});

test('takes back the whole stop and loses no distance', async () => {
    const { workout } = await replayRows(createRows(STOP_LEGS));
    expect(workout).toMatchObject({ movingTimeS: 200, distanceM: expect.closeTo(600, 1) });
});

test('counts the stop in a best time', async () => {
    const { track } = await replayRows(createRows(STOP_LEGS));
    expect(findBestTimeS(track, 597)).toBeCloseTo(259, 1);
});

test('can be turned off', async () => {
    const { workout } = await replayRows(createRows(STOP_LEGS), { autoPause: false });
    expect(workout).toMatchObject({ movingTimeS: 260, distanceM: expect.closeTo(600, 1) });
});

test('gives way to a manual pause', async () => {
    const result = await replayRows(
        addEvents(createRows(STOP_LEGS), { 130: 'pause', 200: 'resume' }),
    );
    expect(result.workout).toMatchObject({ movingTimeS: 160, distanceM: expect.closeTo(480, 1) });
});

test('begins at 0.4 m/s', async () => {
    const result = await replayRows(
        createRows([
            [3, 100],
            [0.4, 200],
        ]),
    );
    expect(listValues(result, 'status')).toEqual(['active', 'autoPaused', 'finished']);
});

test.each([
    [
        'a stop of 9 s',
        createRows([
            [3, 100],
            [0, 9],
            [3, 100],
        ]),
    ],
    [
        'laps of a 60 m loop',
        createPathRows((distanceM) => ({
            eastM: 9.5 * Math.sin(distanceM / 9.5),
            northM: 9.5 * Math.cos(distanceM / 9.5),
        })),
    ],
    [
        '50 m shuttles',
        createPathRows((distanceM) => ({ eastM: 0, northM: Math.abs((distanceM % 100) - 50) })),
    ],
    [
        '0.6 m/s',
        createRows([
            [3, 100],
            [0.6, 200],
        ]),
    ],
    [
        'a slow walk under open sky',
        createRows([[0.9, 1800]], { noise: 'openSky', route: 'blocks' }),
    ],
    [
        'a receiver that always reports speed 0',
        changeFixes(createRows([[1.4, 600]], { noise: 'openSky' }), () => ({ speedMps: 0 })),
    ],
])('is not triggered by %s', async (_name, rows) => {
    expect(listValues(await replayRows(rows), 'status')).toEqual(['active', 'finished']);
});

test('repeats no time cue when it takes time back', async () => {
    const rows = createRows([
        [3, 295],
        [0, 30],
        [3, 60],
    ]);
    const result = await replayRows(rows, { cueIntervalType: 'time', cueIntervalValue: 5 });
    expect(
        listValues(result, 'speech').filter((text) => text.includes('Time 5 minutes')),
    ).toHaveLength(1);
});

test('does not call the stop itself falling behind', async () => {
    const result = await replayRows(
        createRows([
            [2.9, 150],
            [0, 30],
        ]),
    );
    expect(listValues(result, 'speech').join()).not.toContain('behind');
});

describe('a forgotten workout', () => {
    test('reminds the user once, after 10 minutes', async () => {
        const run = await startLiveRun();
        await run.moveRunner(3, 100);
        run.phone.services.liveWorkout.pauseWorkout();
        await run.phone.advanceSeconds(599);
        expect(run.phone.reminders.listDelivered()).toEqual([]);

        await run.phone.advanceSeconds(1800);
        expect(run.phone.reminders.listDelivered()).toMatchObject([{ id: 'idleWorkout' }]);
        expect(run.spokenTexts.filter((text) => text.includes('still open'))).toHaveLength(1);
    });

    test('finishes at its last movement after 3 hours without signal', async () => {
        const run = await startLiveRun();
        await run.moveRunner(3, 100);
        await run.phone.advanceSeconds(3 * 3600 + 30);
        expect(run.getSnapshot()).toMatchObject({ status: 'finished', movingTimeS: 100 });
        expect(run.phone.location.isReceiverOn).toBe(false);
    });
});
