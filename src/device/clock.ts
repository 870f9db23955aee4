import type { Clock } from '@/ports/clock';

export function createClock(): Clock {
    return {
        getTimeMs: () => Date.now(),
        getUptimeMs: () => performance.now(),
        // Subtraction, because negating an offset of 0 gives -0.
        getUtcOffsetMin: () => 0 - new Date().getTimezoneOffset(),
        startInterval(callback, intervalMs) {
            const intervalId = setInterval(callback, intervalMs);
            return () => clearInterval(intervalId);
        },
    };
}
