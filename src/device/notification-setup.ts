import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '@/locale';
import type { LockScreenCommand } from '@/ports/lock-screen';

export const PROGRESS_NOTIFICATION_ID = 'workoutProgress';
export const CHANNEL_IDS = { progress: 'workout-progress', reminders: 'workout-reminders' };
/** Each command is also the id of a category that has that command as its one action. */
export const LOCK_SCREEN_COMMANDS: LockScreenCommand[] = ['pause', 'resume'];

async function createChannels(): Promise<void> {
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS.progress, {
        name: t('device.channels.progress'),
        // A lock screen can hide notifications of lower importance.
        importance: Notifications.AndroidImportance.DEFAULT,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
        sound: null,
        enableVibrate: false,
        showBadge: false,
    });
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS.reminders, {
        name: t('device.channels.reminders'),
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
    });
}

async function createCategory(command: LockScreenCommand): Promise<void> {
    await Notifications.setNotificationCategoryAsync(command, [
        {
            identifier: command,
            buttonTitle: t(`device.commands.${command}`),
            // Opening the app would ask the user to unlock the phone.
            options: { opensAppToForeground: false },
        },
    ]);
}

/** Resolves once notifications can be posted. It does not ask for permission. */
export async function setUpNotifications(): Promise<void> {
    // With no handler, a notification that is posted in the foreground is dropped.
    Notifications.setNotificationHandler({
        async handleNotification({ request }) {
            const isReminder = request.identifier !== PROGRESS_NOTIFICATION_ID;
            return {
                shouldShowList: true,
                shouldShowBanner: isReminder,
                shouldPlaySound: isReminder,
                shouldSetBadge: false,
            };
        },
    });
    if (Platform.OS === 'android') await createChannels();
    for (const command of LOCK_SCREEN_COMMANDS) await createCategory(command);
}
