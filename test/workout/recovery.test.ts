import { splitTrackAtPauses } from '@rubato/contract';
import { replayRecording } from '../../dev/replay/replay-recording';
import { createRandom } from '../../dev/simulator/random';
import { VirtualPhone } from '../../dev/stand-ins/virtual-phone';
import { startLiveRun } from '../support/live-run';
import { addEvents, createRows, listValues } from '../support/recordings';

async function killAndReopen(run, { speedMps, absenceS }) {
    run.phone.killApp();
    await run.moveRunner(speedMps, absenceS);
    await run.phone.launchApp();
}

describe('a kill at any moment', () => {
    /** What is on disk at a moment is all that a kill at that moment leaves behind. */
    const killPoints = [];

    beforeAll(async () => {
        const phone = new VirtualPhone();
        const random = createRandom(7);
        const distancesByTimeS = new Map();
        function captureKillPoint(probability) {
            const snapshot = phone.services.stores.liveWorkout.getState().snapshot;
            if (!snapshot || random.drawUniform(0, 1) > probability) return;
            killPoints.push({
                snapshot,
                timeMs: phone.clock.getTimeMs(),
                minDistanceM: distancesByTimeS.get(phone.clock.getUptimeMs() / 1000 - 5) ?? 0,
                stores: [...phone.storage.stores].map(([name, entries]) => [
                    name,
                    new Map(entries),
                ]),
            });
        }

        phone.storage.beforeWrite = (_storeName, key) =>
            captureKillPoint(key.startsWith('pause') ? 1 : 0.5);
        const rows = addEvents(
            createRows(
                [
                    [2.5, 200],
                    [0, 40],
                    [3, 500],
                ],
                { noise: 'openSky', route: 'blocks' },
            ),
            { 300: 'pause', 340: 'resume' },
        );
        const finished = await replayRecording(rows, {
            phone,
            goal: { activity: 'run', targetDistanceM: 1600, targetTimeS: 540 },
            onSnapshot({ distanceM }, timeS) {
                distancesByTimeS.set(timeS, distanceM);
                captureKillPoint(0.1);
            },
        });
        phone.storage.beforeWrite = () => captureKillPoint(1);
        phone.services.summary.saveWorkout(finished);

        for (const killPoint of killPoints) {
            const reopened = new VirtualPhone();
            killPoint.stores.forEach(([name, entries]) =>
                reopened.storage.stores.set(name, entries),
            );
            reopened.clock.setTimeMs(killPoint.timeMs);
            const { stores } = await reopened.launchApp();
            killPoint.restored = stores.liveWorkout.getState().snapshot;
            killPoint.saved = stores.history.getState().workouts;
        }
    });

    test('is tried at hundreds of points, in every state', () => {
        expect(killPoints.length).toBeGreaterThan(400);
        expect(new Set(killPoints.map(({ snapshot }) => snapshot.status)).size).toBe(4);
    });

    test('leaves exactly one copy of the workout, live or saved', () => {
        expect(
            killPoints.filter(
                ({ restored, saved }) => saved.length + Number(restored !== null) !== 1,
            ),
        ).toEqual([]);
    });

    test('loses at most 5 s of distance', () => {
        expect(
            killPoints.filter(
                ({ restored, saved, minDistanceM }) =>
                    (restored ?? saved[0]).distanceM < minDistanceM - 0.01,
            ),
        ).toEqual([]);
    });

    test('loses at most 5 s of time, unless auto-pause was taking it back', () => {
        const lossesS = killPoints
            .filter(
                ({ restored, snapshot }) =>
                    restored &&
                    (restored.status !== 'autoPaused' || snapshot.status === 'autoPaused'),
            )
            .map(({ restored, snapshot }) => snapshot.movingTimeS - restored.movingTimeS);
        expect(Math.max(...lossesS)).toBeLessThanOrEqual(5);
    });
});

test('kills just after cues, and at minute 20, repeat no cue', async () => {
    const rows = createRows([[2.5, 1300]]);
    const profile = { announceFields: ['distance'] };
    const killed = await replayRecording(
        addEvents(rows, { 106: 'kill', 400: 'kill', 1000: 'kill', 1200: 'kill' }),
        { profile },
    );
    expect(listValues(killed, 'speech')).toEqual(
        listValues(await replayRecording(rows, { profile }), 'speech'),
    );
});

describe('after an absence under two minutes', () => {
    test('the workout is still running, and the gap is credited', async () => {
        const run = await startLiveRun();
        await run.moveRunner(3, 100);
        await killAndReopen(run, { speedMps: 3, absenceS: 90 });
        await run.moveRunner(3, 10);
        expect(run.getSnapshot()).toMatchObject({
            status: 'active',
            movingTimeS: 200,
            distanceM: expect.closeTo(600, 1),
        });
    });

    test('the music does not start on the speaker', async () => {
        const run = await startLiveRun();
        run.phone.audioSession.emitInterruption('headphonesDisconnected');
        await killAndReopen(run, { speedMps: 3, absenceS: 5 });
        expect(run.phone.player.isPlaying).toBe(false);
    });

    test('auto-pause and a lost signal are not announced again', async () => {
        const run = await startLiveRun();
        await run.moveRunner(3, 30);
        await run.moveRunner(0, 15);
        await run.phone.advanceSeconds(30);
        await killAndReopen(run, { speedMps: 0, absenceS: 0 });
        await run.phone.advanceSeconds(30);
        expect(run.spokenTexts).toEqual(['Workout started.', 'Auto-paused.', 'GPS signal lost.']);
    });

    test('the music comes back at its rate', async () => {
        const run = await startLiveRun();
        await run.moveRunner(1.5, 120);
        await killAndReopen(run, { speedMps: 1.5, absenceS: 5 });
        expect(run.phone.player).toMatchObject({ isPlaying: true, rate: 0.75 });
    });
});

describe('after an absence of ten minutes', () => {
    let run;
    beforeEach(async () => {
        run = await startLiveRun();
        await run.moveRunner(3, 100);
    });

    test('the user has been told that tracking stopped', async () => {
        run.phone.killApp();
        await run.phone.advanceSeconds(120);
        expect(run.phone.reminders.listDelivered()).toMatchObject([{ title: 'Tracking stopped' }]);
    });

    test('the workout is auto-paused at its last point, and says so', async () => {
        await killAndReopen(run, { speedMps: 3, absenceS: 600 });
        expect(run.getSnapshot()).toMatchObject({ status: 'autoPaused', movingTimeS: 100 });
        expect(run.spokenTexts.at(-1)).toBe('Auto-paused.');
    });

    test('it resumes on movement, without the untracked ground', async () => {
        await killAndReopen(run, { speedMps: 3, absenceS: 600 });
        await run.moveRunner(3, 101);
        expect(run.getSnapshot()).toMatchObject({
            status: 'active',
            movingTimeS: 200,
            distanceM: expect.closeTo(600, 1),
        });
    });

    test('the line has a break', async () => {
        await killAndReopen(run, { speedMps: 3, absenceS: 600 });
        await run.moveRunner(3, 50);
        run.phone.services.liveWorkout.finishWorkout();
        const { track } = await run.phone.services.summary.loadFinishedWorkout();
        expect(splitTrackAtPauses(track)).toHaveLength(2);
    });

    test('a manual pause stays one', async () => {
        run.phone.services.liveWorkout.pauseWorkout();
        await killAndReopen(run, { speedMps: 3, absenceS: 600 });
        await run.moveRunner(3, 60);
        expect(run.getSnapshot()).toMatchObject({ status: 'paused', movingTimeS: 100 });
    });

    test('a finished workout reopens on Summary, with positioning off', async () => {
        run.phone.services.liveWorkout.finishWorkout();
        await killAndReopen(run, { speedMps: 0, absenceS: 600 });
        const { workout } = await run.phone.services.summary.loadFinishedWorkout();
        expect(workout).toMatchObject({ movingTimeS: 100, countryCode: 'GB' });
        expect(run.phone.location.isReceiverOn).toBe(false);
    });
});

describe('damage', () => {
    async function reopenWithDamage(selectKey) {
        const run = await startLiveRun();
        await run.moveRunner(3, 300);
        const entries = run.phone.storage.stores.get('live-workout');
        const key = selectKey([...entries.keys()]);
        entries.set(key, entries.get(key).slice(0, 100));
        await killAndReopen(run, { speedMps: 3, absenceS: 0 });
        await run.moveRunner(3, 10);
        run.phone.services.liveWorkout.finishWorkout();
        return run.phone.services.summary.loadFinishedWorkout();
    }

    test('to a chunk costs its 60 points and no distance', async () => {
        const { workout, track } = await reopenWithDamage(
            (keys) => keys.filter((key) => key.startsWith('chunk'))[2],
        );
        expect(track.points).toHaveLength(311 - 60);
        expect(workout.distanceM).toBeCloseTo(930, 1);
    });

    test.each(['state.0', 'state.1'])('to %s costs nothing', async (key) => {
        const { workout } = await reopenWithDamage(() => key);
        expect(workout).toMatchObject({ movingTimeS: 310, distanceM: expect.closeTo(930, 1) });
    });
});
