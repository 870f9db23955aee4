import type { Fix } from '@/workout/fix';
import type { RecordingEvent, RecordingRow } from './recording';

/** Everything that reaches the app at one instant. Times count from the workout's start. */
export interface Delivery {
    atMs: number;
    fixes: Fix[];
    events: RecordingEvent[];
}

/** The workout starts at the first row; a negative `t` is a fix cached from before it. */
export function getStartS(rows: RecordingRow[]): number {
    return Math.max(0, rows[0]?.timeS ?? 0);
}

/** Groups rows into batches, in order of arrival. */
export function createDeliveries(rows: RecordingRow[]): Delivery[] {
    const startMs = Math.round(getStartS(rows) * 1000);
    const deliveries = new Map<number, Delivery>();
    function getDelivery(timeS: number): Delivery {
        const atMs = Math.max(0, Math.round(timeS * 1000) - startMs);
        const delivery = deliveries.get(atMs) ?? { atMs, fixes: [], events: [] };
        deliveries.set(atMs, delivery);
        return delivery;
    }

    let latestS = -Infinity;
    for (const { timeS, arrivalS, fix, event } of rows) {
        const delivery = getDelivery(arrivalS);
        if (fix) delivery.fixes.push({ ...fix, t: fix.t - startMs });
        // A press happens at the row's own time, however late its fix is, unless that time went back.
        latestS = Math.max(latestS, timeS);
        if (event) getDelivery(timeS < latestS ? arrivalS : timeS).events.push(event);
    }
    return [...deliveries.values()].sort((a, b) => a.atMs - b.atMs);
}
