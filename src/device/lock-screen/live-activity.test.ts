import { BEHIND_CONTENT, PAUSED_CONTENT } from '../../../test/device/fixtures';
import { nativeNotifications } from '../../../test/device/native/notifications';
import { nativeWidgets } from '../../../test/device/native/widgets';
import { setPlatform } from '../../../test/device/platform';
import { setUpNotifications } from '../notification-setup';
import { createLockScreen } from '.';

const NOW_MS = 1_800_000_000_000;
const clock = { getTimeMs: () => NOW_MS, getUptimeMs: () => performance.now() };

function createIosLockScreen(version) {
    setPlatform('ios', version);
    return createLockScreen(setUpNotifications(), clock);
}

test('updates one activity', async () => {
    const lockScreen = createIosLockScreen();
    await Promise.all([lockScreen.show(BEHIND_CONTENT), lockScreen.show(PAUSED_CONTENT)]);
    expect(nativeWidgets.activities).toMatchObject([{ props: { content: PAUSED_CONTENT } }]);
});

test('adopts an activity that an earlier process left behind', async () => {
    await createIosLockScreen().show(BEHIND_CONTENT);
    await createIosLockScreen().show(BEHIND_CONTENT);
    expect(nativeWidgets.activities).toHaveLength(1);
});

test('starts the timer from the moving time', async () => {
    await createIosLockScreen().show(BEHIND_CONTENT);
    expect(nativeWidgets.activities[0].props.timer.startMs).toBe(NOW_MS - 900_000);
});

test('goes stale a minute after the last update', async () => {
    await createIosLockScreen().show(BEHIND_CONTENT);
    expect(nativeWidgets.activities[0].staleDateMs).toBe(NOW_MS + 60_000);
});

test('has no timer while paused', async () => {
    await createIosLockScreen().show(PAUSED_CONTENT);
    expect(nativeWidgets.activities[0].props.timer).toBeNull();
});

test.each([
    ['16.7.2', null],
    ['17.0', 'Pause'],
])('on iOS %s the button label is %s', async (version, expected) => {
    await createIosLockScreen(version).show(BEHIND_CONTENT);
    expect(nativeWidgets.activities[0].props.buttonLabel).toBe(expected);
});

test('reports a press of its button', () => {
    const listener = jest.fn();
    createIosLockScreen().onCommand(listener);
    nativeWidgets.emit('onExpoWidgetsUserInteraction', { target: 'resume' });
    expect(listener.mock.calls).toEqual([['resume']]);
});

test('hide removes the activity at once, even that of an earlier process', async () => {
    await createIosLockScreen().show(BEHIND_CONTENT);
    await createIosLockScreen().hide();
    expect(nativeWidgets.activities).toEqual([]);
});

describe('when no activity can start', () => {
    let lockScreen;

    beforeEach(async () => {
        nativeWidgets.canStart = false;
        lockScreen = createIosLockScreen();
        await lockScreen.show(BEHIND_CONTENT);
    });

    test('shows a passive notification', async () => {
        expect(await nativeNotifications.listVisible()).toMatchObject([
            { content: { title: '54 s behind', interruptionLevel: 'passive' } },
        ]);
    });

    test("reports a press of the notification's action", () => {
        const listener = jest.fn();
        lockScreen.onCommand(listener);
        nativeNotifications.pressAction('pause');
        expect(listener.mock.calls).toEqual([['pause']]);
    });

    test('removes the notification once an activity starts', async () => {
        nativeWidgets.canStart = true;
        await lockScreen.show(BEHIND_CONTENT);
        expect(await nativeNotifications.listVisible()).toEqual([]);
    });

    test('hide removes the notification', async () => {
        await lockScreen.hide();
        expect(await nativeNotifications.listVisible()).toEqual([]);
    });
});
