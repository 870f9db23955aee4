import * as Notifications from 'expo-notifications';
import type { Clock } from '@/ports/clock';
import type { LockScreen } from '@/ports/lock-screen';
import { CHANNEL_IDS, LOCK_SCREEN_COMMANDS, PROGRESS_NOTIFICATION_ID } from '../notification-setup';
import { TONE_COLORS } from './tone-colors';

const PRESENTATION_TIMEOUT_MS = 1000;

async function isRevisionPresented(revision: number): Promise<boolean> {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.some(({ request }) => request.content.data?.revision === revision);
}

export function createProgressNotification(
    notificationSetup: Promise<void>,
    clock: Clock,
): LockScreen {
    let revision = 0;
    let presentationDeadlineMs = -Infinity;

    /** Polls without a timer, because timers do not fire on a locked Android phone. */
    async function waitForLastRevision(): Promise<void> {
        while (clock.getUptimeMs() < presentationDeadlineMs) {
            if (await isRevisionPresented(revision)) return;
        }
    }

    return {
        async show(content) {
            await notificationSetup;
            revision += 1;
            await Notifications.scheduleNotificationAsync({
                identifier: PROGRESS_NOTIFICATION_ID,
                // `vibrate` is left out: on Android, `false` turns vibration on.
                content: {
                    title: content.headline,
                    body: content.body,
                    color: TONE_COLORS[content.tone],
                    categoryIdentifier: content.command,
                    data: { revision },
                    sticky: true,
                    autoDismiss: false,
                    sound: false,
                    interruptionLevel: 'passive',
                },
                trigger: { channelId: CHANNEL_IDS.progress },
            });
            presentationDeadlineMs = clock.getUptimeMs() + PRESENTATION_TIMEOUT_MS;
        },
        async hide() {
            // A post resolves before it is presented, and would reappear after an early dismissal.
            await waitForLastRevision();
            await Notifications.dismissNotificationAsync(PROGRESS_NOTIFICATION_ID);
        },
        // This fires in the background too, for as long as the process lives.
        onCommand(listener) {
            const subscription = Notifications.addNotificationResponseReceivedListener(
                (response) => {
                    const command = LOCK_SCREEN_COMMANDS.find(
                        (id) => id === response.actionIdentifier,
                    );
                    if (command) listener(command);
                },
            );
            return () => subscription.remove();
        },
    };
}
