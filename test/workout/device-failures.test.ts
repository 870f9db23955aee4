import { VirtualPhone } from '../../dev/stand-ins/virtual-phone';
import { startLiveRun } from '../support/live-run';

function throwError() {
    throw new Error('Simulated failure');
}

const rejectWithError = async () => throwError();

test.each([
    ['player', 'loadTrack', throwError],
    ['player', 'play', throwError],
    ['player', 'setRate', throwError],
    ['player', 'setVolume', throwError],
    ['speech', 'speak', throwError],
    ['audioSession', 'open', rejectWithError],
    ['musicLibrary', 'listSongs', rejectWithError],
    ['lockScreen', 'show', rejectWithError],
    ['reminders', 'scheduleReminder', rejectWithError],
])('a failure in %s.%s does not stop tracking', async (device, method, fail) => {
    const phone = new VirtualPhone();
    phone[device][method] = fail;
    const run = await startLiveRun({ phone });
    await run.moveRunner(2, 600);
    expect(run.getSnapshot().distanceM).toBeCloseTo(1200, 1);
});

describe('a full disk', () => {
    let run;
    const hasWriteFailed = () => run.phone.services.stores.liveWorkout.getState().hasWriteFailed;
    beforeEach(async () => {
        run = await startLiveRun();
        run.phone.storage.beforeWrite = throwError;
        await run.moveRunner(3, 200);
    });

    test('is shown while tracking goes on', () => {
        expect(hasWriteFailed()).toBe(true);
        expect(run.getSnapshot().distanceM).toBeCloseTo(600, 1);
    });

    test('is made up for once there is space', async () => {
        run.phone.storage.beforeWrite = () => {};
        await run.moveRunner(3, 4);
        expect(hasWriteFailed()).toBe(false);

        run.phone.killApp();
        const { liveWorkout, summary } = await run.phone.launchApp();
        liveWorkout.finishWorkout();
        expect((await summary.loadFinishedWorkout()).track.points).toHaveLength(205);
    });

    test('keeps a workout that cannot be saved on Summary, and says why', async () => {
        const { liveWorkout, summary } = run.phone.services;
        liveWorkout.finishWorkout();
        expect(summary.saveWorkout(await summary.loadFinishedWorkout())).toBe(false);
        expect(run.getSnapshot().status).toBe('finished');
        expect(run.getToast()).toContain('Couldn’t save');
    });
});

describe('a permission withdrawn in mid-run', () => {
    let run;
    beforeEach(async () => {
        run = await startLiveRun();
        await run.moveRunner(3, 100);
        run.phone.setLocked(true);
        run.phone.permissions.state.location = 'denied';
        await run.moveRunner(3, 30);
    });

    test('is said once', () => {
        expect(run.spokenTexts.slice(1)).toEqual([expect.stringContaining('Location is off')]);
    });

    test('is shown on the lock screen', () => {
        expect(run.phone.lockScreen.content.headline).toBe('Location needed');
    });

    test('lets tracking carry on once it is granted again', async () => {
        run.phone.location.isTracking = false;
        run.phone.permissions.state.location = 'granted';
        await run.moveRunner(3, 20);
        expect(run.getSnapshot()).toMatchObject({
            signal: 'ok',
            distanceM: expect.closeTo(450, 1),
        });
    });
});
