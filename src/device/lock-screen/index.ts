import { Platform } from 'react-native';
import type { Clock } from '@/ports/clock';
import type { LockScreen } from '@/ports/lock-screen';
import { createSerialQueue } from '../serial-queue';
import { createProgressNotification } from './progress-notification';

function createDisplay(notificationSetup: Promise<void>, clock: Clock): LockScreen {
    const notification = createProgressNotification(notificationSetup, clock);
    if (Platform.OS === 'ios') {
        // eslint-disable-next-line @typescript-eslint/no-require-imports -- SwiftUI is iOS only.
        const liveActivity: typeof import('./live-activity') = require('./live-activity');
        return liveActivity.createLiveActivityLockScreen(notification, clock);
    }
    return notification;
}

export function createLockScreen(notificationSetup: Promise<void>, clock: Clock): LockScreen {
    const display = createDisplay(notificationSetup, clock);
    const enqueue = createSerialQueue();
    return {
        show: (content) => enqueue(() => display.show(content)),
        hide: () => enqueue(() => display.hide()),
        onCommand: display.onCommand,
    };
}
