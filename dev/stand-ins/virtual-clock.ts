import type { Clock } from '@/ports/clock';
import type { Unsubscribe } from '@/utils/emitter';

interface Timer {
    dueMs: number;
    intervalMs: number;
    callback: () => void;
}

/** A clock that moves only when told to. */
export class VirtualClock implements Clock {
    /** A locked Android phone stops JavaScript timers, but not native events. */
    areJsTimersFrozen = false;
    utcOffsetMin = 0;
    private uptimeMs = 0;
    private readonly timers = new Set<Timer>();

    constructor(private bootTimeMs: number) {}

    getTimeMs(): number {
        return this.bootTimeMs + this.uptimeMs;
    }

    getUptimeMs(): number {
        return this.uptimeMs;
    }

    getUtcOffsetMin(): number {
        return this.utcOffsetMin;
    }

    setTimeMs(timeMs: number): void {
        this.bootTimeMs = timeMs - this.uptimeMs;
    }

    startInterval(callback: () => void, intervalMs: number): Unsubscribe {
        return this.startNativeInterval(() => {
            if (!this.areJsTimersFrozen) callback();
        }, intervalMs);
    }

    startNativeInterval(callback: () => void, intervalMs: number): Unsubscribe {
        const timer = { dueMs: this.uptimeMs + intervalMs, intervalMs, callback };
        this.timers.add(timer);
        return () => void this.timers.delete(timer);
    }

    /** Timers due exactly at `uptimeMs` wait for `runDueTimers`, so that a fix can go first. */
    advanceTo(uptimeMs: number): void {
        while (this.getNextDueMs() < uptimeMs) {
            this.uptimeMs = this.getNextDueMs();
            this.runDueTimers();
        }
        this.uptimeMs = Math.max(this.uptimeMs, uptimeMs);
    }

    runDueTimers(): void {
        for (const timer of this.timers) {
            if (timer.dueMs > this.uptimeMs) continue;
            timer.dueMs += timer.intervalMs;
            timer.callback();
        }
    }

    clearTimers(): void {
        this.timers.clear();
    }

    private getNextDueMs(): number {
        let nextDueMs = Infinity;
        this.timers.forEach(({ dueMs }) => (nextDueMs = Math.min(nextDueMs, dueMs)));
        return nextDueMs;
    }
}
