import type { Fix } from '@/workout/fix';
import { createDeliveries, type Delivery } from '../recordings/deliveries';
import type { RecordingRow } from '../recordings/recording';

/** A loaded recording, which waits at its first fix until a workout starts. */
export class RecordingPlayback {
    private readonly deliveries: Delivery[];
    private nextIndex = 0;

    constructor(
        readonly fileName: string,
        rows: RecordingRow[],
        readonly onEnded: () => void,
    ) {
        this.deliveries = createDeliveries(rows);
    }

    get hasEnded(): boolean {
        return this.nextIndex === this.deliveries.length;
    }

    /** Goes back to the start, and returns the first fix as if it were taken at `nowMs`. */
    rewind(nowMs: number): Fix[] {
        this.nextIndex = 0;
        const firstFix = this.deliveries.find(({ fixes }) => fixes.length > 0)?.fixes[0];
        return firstFix
            ? [{ ...firstFix, t: nowMs, accuracyM: Math.min(30, firstFix.accuracyM ?? 30) }]
            : [];
    }

    takeDueDeliveries(startMs: number, nowMs: number): Delivery[] {
        const firstIndex = this.nextIndex;
        while ((this.deliveries[this.nextIndex]?.atMs ?? Infinity) <= nowMs - startMs)
            this.nextIndex += 1;
        return this.deliveries.slice(firstIndex, this.nextIndex).map((delivery) => ({
            ...delivery,
            fixes: delivery.fixes.map((fix) => ({ ...fix, t: startMs + fix.t })),
        }));
    }
}
