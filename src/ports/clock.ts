import type { Unsubscribe } from '@/utils/emitter';

export interface Clock {
    /** Epoch milliseconds on the phone's clock, which the user can set. */
    getTimeMs(): number;
    /** Milliseconds from an arbitrary origin. It never goes back, but may stop in deep sleep. */
    getUptimeMs(): number;
    /** Minutes east of UTC. */
    getUtcOffsetMin(): number;
    /** Does not fire while an Android phone is locked. */
    startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
