import type { Clock } from '@/ports/clock';
import { Emitter, type Unsubscribe } from '@/utils/emitter';

const POLL_INTERVAL_MS = 100;
/** A sleeping laptop or a throttled tab must not be followed by hours of catching up. */
const MAX_CATCH_UP_MS = 2000;

/** Simulated time, in whole seconds at an adjustable multiple of real time. */
export class SteppedClock implements Clock {
    /** 0 stops the clock. */
    timeScale = 1;
    areJsTimersFrozen = false;
    timeMs = Date.now();
    utcOffsetMin = -new Date().getTimezoneOffset();
    readonly seconds = new Emitter();
    private uptimeMs = 0;

    constructor() {
        let previousPollMs = performance.now();
        let dueMs = 0;
        setInterval(() => {
            dueMs += this.timeScale * Math.min(MAX_CATCH_UP_MS, performance.now() - previousPollMs);
            previousPollMs = performance.now();
            // Real audio loads and speaks in real time, so its timeouts must not be sped up.
            for (; dueMs >= 1000; dueMs -= 1000) this.stepOneSecond(1000 / this.timeScale);
        }, POLL_INTERVAL_MS);
    }

    getTimeMs(): number {
        return this.timeMs;
    }

    getUptimeMs(): number {
        return this.uptimeMs;
    }

    getUtcOffsetMin(): number {
        return this.utcOffsetMin;
    }

    startInterval(callback: () => void, intervalMs: number): Unsubscribe {
        const timer = setInterval(() => !this.areJsTimersFrozen && callback(), intervalMs);
        return () => clearInterval(timer);
    }

    skipSeconds(secondCount: number): void {
        for (let second = 0; second < secondCount; second += 1) this.stepOneSecond(0);
    }

    private stepOneSecond(realMs: number): void {
        this.timeMs += 1000;
        this.uptimeMs += realMs;
        this.seconds.emit();
    }
}
