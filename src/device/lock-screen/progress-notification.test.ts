import * as Notifications from 'expo-notifications';
import { BEHIND_CONTENT, PAUSED_CONTENT } from '../../../test/device/fixtures';
import { nativeNotifications } from '../../../test/device/native/notifications';
import { createClock } from '../clock';
import { setUpNotifications } from '../notification-setup';
import { createLockScreen } from '.';

let lockScreen;

beforeEach(() => {
    lockScreen = createLockScreen(setUpNotifications(), createClock());
});

async function showNotification(content) {
    await lockScreen.show(content);
    return (await nativeNotifications.listVisible())[0];
}

test('shows the gap above distance, time and pace', async () => {
    const { content } = await showNotification(BEHIND_CONTENT);
    expect(content).toMatchObject({ title: '54 s behind', body: BEHIND_CONTENT.body });
});

test('updates one notification, in call order', async () => {
    await Promise.all([lockScreen.show(BEHIND_CONTENT), lockScreen.show(PAUSED_CONTENT)]);
    expect(await nativeNotifications.listVisible()).toMatchObject([
        { content: { title: 'Paused' } },
    ]);
});

test('posts on a channel that shows its content on the lock screen', async () => {
    expect((await showNotification(BEHIND_CONTENT)).channel).toMatchObject({
        importance: Notifications.AndroidImportance.DEFAULT,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    });
});

test('neither sounds nor vibrates', async () => {
    const { channel, content } = await showNotification(BEHIND_CONTENT);
    expect(channel).toMatchObject({ sound: null, enableVibrate: false });
    expect(content.sound).toBe(false);
    expect(content).not.toHaveProperty('vibrate');
});

test('survives a swipe and a tap', async () => {
    const { content } = await showNotification(BEHIND_CONTENT);
    expect(content).toMatchObject({ sticky: true, autoDismiss: false });
});

test('is listed without a banner while the app is in the foreground', async () => {
    const { identifier } = await showNotification(BEHIND_CONTENT);
    expect(await nativeNotifications.getForegroundBehavior(identifier)).toMatchObject({
        shouldShowList: true,
        shouldShowBanner: false,
        shouldPlaySound: false,
    });
});

test.each([
    ['Pause', BEHIND_CONTENT],
    ['Resume', PAUSED_CONTENT],
])('offers only %s, which needs no unlocking', async (buttonTitle, content) => {
    const { actions } = await showNotification(content);
    expect(actions).toMatchObject([{ buttonTitle, options: { opensAppToForeground: false } }]);
});

test('reports a press that is delivered twice as the same command twice', async () => {
    const listener = jest.fn();
    lockScreen.onCommand(listener);
    const { actions } = await showNotification(BEHIND_CONTENT);
    nativeNotifications.pressAction(actions[0].identifier);
    nativeNotifications.pressAction(actions[0].identifier);
    expect(listener.mock.calls).toEqual([['pause'], ['pause']]);
});

test('does not take a tap on the notification for a command', async () => {
    const listener = jest.fn();
    lockScreen.onCommand(listener);
    await showNotification(BEHIND_CONTENT);
    nativeNotifications.pressAction(Notifications.DEFAULT_ACTION_IDENTIFIER);
    expect(listener).not.toHaveBeenCalled();
});

test('is gone when hide directly follows an update', async () => {
    await showNotification(BEHIND_CONTENT);
    await Promise.all([lockScreen.show(PAUSED_CONTENT), lockScreen.hide()]);
    expect(await nativeNotifications.listVisible()).toEqual([]);
});

test('hide resolves when notifications are denied', async () => {
    nativeNotifications.permission = { status: 'denied' };
    await lockScreen.show(BEHIND_CONTENT);
    await expect(lockScreen.hide()).resolves.toBeUndefined();
});

test('hide removes a notification that an earlier process left behind', async () => {
    await showNotification(BEHIND_CONTENT);
    await createLockScreen(Promise.resolve(), createClock()).hide();
    expect(await nativeNotifications.listVisible()).toEqual([]);
});
