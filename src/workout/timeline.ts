import type { Fix } from './fix';

/** Smaller disagreements between the two clocks are rounding, not a change of the time. */
const SET_BACK_TOLERANCE_MS = 500;
const MAX_FUTURE_MS = 5000;
const REBASE_BATCH_COUNT = 3;
/** Late batches that arrive in a burst are not a stream on another clock. */
const MIN_BATCH_SPACING_MS = 500;
const NO_BATCHES = { count: 0, newestMs: -Infinity, arrivalMs: -Infinity };

/** The workout's own time: the phone's clock, except that it never goes back. */
export class Timeline {
    private lastUptimeMs: number | null = null;
    private fixOffsetMs: number;
    private lastFixMs: number;
    private implausibleBatches = NO_BATCHES;

    /** `offsetMs` is the workout's time minus the phone's. */
    constructor(
        public nowMs: number,
        public offsetMs: number,
    ) {
        this.fixOffsetMs = offsetMs;
        this.lastFixMs = nowMs;
    }

    advanceTo(wallClockMs: number, uptimeMs: number): void {
        const elapsedMs = Math.round(uptimeMs - (this.lastUptimeMs ?? uptimeMs));
        const setBackMs = this.nowMs + elapsedMs - (wallClockMs + this.offsetMs);
        if (setBackMs > SET_BACK_TOLERANCE_MS) {
            this.offsetMs += setBackMs;
            this.fixOffsetMs += setBackMs;
        }
        this.lastUptimeMs = uptimeMs;
        this.nowMs = Math.max(this.nowMs, wallClockMs + this.offsetMs);
    }

    /** Sorts a batch and moves it onto this timeline, dropping fixes whose time cannot be right. */
    rebaseFixes(batch: Fix[]): Fix[] {
        let fixes = this.shiftPlausibleFixes(batch);
        if (fixes.length === 0 && batch.length > 0 && this.countImplausibleBatch(batch)) {
            // Satellite time and the phone's clock disagree, and keep disagreeing.
            this.fixOffsetMs = this.nowMs - this.implausibleBatches.newestMs;
            fixes = this.shiftPlausibleFixes(batch);
        }
        if (fixes.length > 0) {
            this.lastFixMs = Math.max(this.lastFixMs, fixes.at(-1)!.t);
            this.implausibleBatches = NO_BATCHES;
        }
        return fixes;
    }

    private shiftPlausibleFixes(batch: Fix[]): Fix[] {
        return batch
            .map((fix) => ({ ...fix, t: Math.round(fix.t + this.fixOffsetMs) }))
            .filter(({ t }) => t >= this.lastFixMs && t < this.nowMs + MAX_FUTURE_MS)
            .sort((a, b) => a.t - b.t);
    }

    /** True once enough batches in a row have advanced. A repeated cached fix does not count. */
    private countImplausibleBatch(batch: Fix[]): boolean {
        const newestMs = batch.reduce((newest, fix) => Math.max(newest, fix.t), -Infinity);
        const previous = this.implausibleBatches;
        const hasAdvanced =
            newestMs > previous.newestMs && this.nowMs - previous.arrivalMs >= MIN_BATCH_SPACING_MS;
        this.implausibleBatches = {
            count: hasAdvanced ? previous.count + 1 : 1,
            newestMs,
            arrivalMs: this.nowMs,
        };
        return this.implausibleBatches.count >= REBASE_BATCH_COUNT;
    }
}
