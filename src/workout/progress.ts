import type { PaceSample } from './pace';

export type LiveStatus = 'active' | 'paused' | 'autoPaused' | 'finished';

/** Where a workout stands at one instant. */
export interface Progress extends PaceSample {
    status: LiveStatus;
    /** Distance and moving time at the last accepted fix, where pace is judged. */
    judged: PaceSample;
    /** Whole seconds; negative means ahead. */
    behindS: number;
    /** The current speed; null while unknown. */
    speedMps: number | null;
    /** The last few fixes look like a stop, which is not yet confirmed. */
    mayBeStopped: boolean;
    calories: number;
}
