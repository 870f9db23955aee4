import * as Notifications from 'expo-notifications';
import type { Reminder, ReminderId, ReminderScheduler } from '@/ports/reminders';
import { CHANNEL_IDS } from './notification-setup';
import { createSerialQueue } from './serial-queue';

function createTrigger(delayS: number): Notifications.NotificationTriggerInput {
    const channelId = CHANNEL_IDS.reminders;
    // iOS rejects a time interval of 0.
    if (delayS <= 0) return { channelId };
    return {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.ceil(delayS),
        channelId,
    };
}

export function createReminderScheduler(notificationSetup: Promise<void>): ReminderScheduler {
    const enqueue = createSerialQueue();

    async function scheduleNotification({ id, title, body, delayS }: Reminder): Promise<void> {
        await notificationSetup;
        // On Android, an immediate notification does not replace a pending one with its id.
        if (delayS <= 0) await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, sound: true },
            trigger: createTrigger(delayS),
        });
    }

    async function cancelNotification(id: ReminderId): Promise<void> {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
    }

    return {
        scheduleReminder: (reminder) => enqueue(() => scheduleNotification(reminder)),
        cancelReminder: (id) => enqueue(() => cancelNotification(id)),
    };
}
