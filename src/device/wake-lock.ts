import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenWakeLock } from '@/ports/system';

const TAG = 'rubato';

export function createScreenWakeLock(): ScreenWakeLock {
    return {
        setKeepAwake(shouldKeepAwake) {
            const change = shouldKeepAwake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
            // Android rejects when there is no activity, and so no screen to keep awake.
            change.catch(() => {});
        },
    };
}
