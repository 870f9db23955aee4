import type { Subscribe } from '@/utils/emitter';
import type { Fix } from '@/workout/fix';

export interface LocationProvider {
    /** Foreground positioning for the signal meter. It runs until unsubscribed. */
    watchSignal: Subscribe<Fix>;
    /** Starts background positioning. Rejects without permission, or in Android's background. */
    startTracking(): Promise<void>;
    /** Safe to call when not tracking. Also stops tracking that a killed process left running. */
    stopTracking(): Promise<void>;
    /** Batches may be late or unsorted, and the first fix may be a cached one. */
    onFixes: Subscribe<Fix[]>;
}
