import { AndroidImportance } from 'expo-notifications';
import { nativeNotifications } from '../../test/device/native/notifications';
import { setPlatform } from '../../test/device/platform';
import { setUpNotifications } from './notification-setup';
import { createReminderScheduler } from './reminders';

const REMINDER = { id: 'trackingStopped', title: 'Tracking stopped', body: 'Open it', delayS: 120 };

const createReminders = () => createReminderScheduler(setUpNotifications());

test('schedules an audible notification', async () => {
    await createReminders().scheduleReminder(REMINDER);
    expect(nativeNotifications.pending.get(REMINDER.id)).toMatchObject({
        content: { title: 'Tracking stopped', body: 'Open it', sound: true },
        trigger: { seconds: 120, repeats: false },
        channel: { importance: AndroidImportance.HIGH },
    });
});

test.each(['android', 'ios'])('delivers a delay of 0 at once on %s', async (os) => {
    setPlatform(os);
    await createReminders().scheduleReminder({ ...REMINDER, delayS: 0 });
    expect(await nativeNotifications.listVisible()).toHaveLength(1);
});

test('replaces a pending reminder with an immediate one', async () => {
    const reminders = createReminders();
    await reminders.scheduleReminder(REMINDER);
    await reminders.scheduleReminder({ ...REMINDER, delayS: 0 });
    expect(nativeNotifications.pending.size).toBe(0);
});

test('cancels a reminder whose scheduling is still in flight', async () => {
    const reminders = createReminders();
    await Promise.all([
        reminders.scheduleReminder(REMINDER),
        reminders.cancelReminder(REMINDER.id),
    ]);
    expect(nativeNotifications.pending.size).toBe(0);
});

test('dismisses a delivered reminder on cancel', async () => {
    const reminders = createReminders();
    await reminders.scheduleReminder({ ...REMINDER, delayS: 0 });
    expect(await nativeNotifications.listVisible()).toHaveLength(1);
    await reminders.cancelReminder(REMINDER.id);
    expect(await nativeNotifications.listVisible()).toEqual([]);
});

test('alerts the user in the foreground too', async () => {
    await setUpNotifications();
    expect(await nativeNotifications.getForegroundBehavior(REMINDER.id)).toMatchObject({
        shouldShowBanner: true,
        shouldPlaySound: true,
    });
});
