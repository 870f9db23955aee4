import type { Fix } from '@/workout/fix';

export const RECORDING_EVENTS = ['pause', 'resume', 'kill'] as const;
export type RecordingEvent = (typeof RECORDING_EVENTS)[number];

/** Reported for a fix whose file gives no accuracy. */
export const DEFAULT_ACCURACY_M = 5;

export interface RecordingRow {
    /** Seconds from the start of the recording. */
    timeS: number;
    /** When the app receives the row. Rows with the same value are one batch. */
    arrivalS: number;
    /** Its `t` is in milliseconds from the start of the recording. */
    fix: Fix | null;
    event: RecordingEvent | null;
    /** The true or mapped distance so far. Only benchmarks and tests read it. */
    referenceM: number | null;
}
