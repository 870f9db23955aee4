import type { Pause } from '@rubato/contract';

/** A pause that may still be under way, in which case `endMs` is null. */
export interface LivePause extends Omit<Pause, 'endMs'> {
    endMs: number | null;
}

interface IndexedPause extends Pause {
    /** The total length of all earlier pauses. */
    pausedBeforeMs: number;
}

/** Converts timestamps to moving time: the time since the start, less the pauses. */
export class MovingClock {
    /** In order of start. The array is replaced, never mutated, whenever a pause changes. */
    pauses: readonly LivePause[] = [];
    private index: IndexedPause[] = [];

    constructor(
        readonly startMs: number,
        pauses: readonly LivePause[],
    ) {
        this.setPauses(pauses);
    }

    getMovingTimeS(timeMs: number): number {
        const pause = this.findLatestPause(timeMs);
        const pausedMs = pause
            ? pause.pausedBeforeMs + Math.min(timeMs, pause.endMs) - pause.startMs
            : 0;
        return Math.max(0, timeMs - this.startMs - pausedMs) / 1000;
    }

    /** The pause around `timeMs`. Its first and last instants count as moving. */
    findPauseAt(timeMs: number): Pause | undefined {
        const pause = this.findLatestPause(timeMs);
        return pause && timeMs < pause.endMs ? pause : undefined;
    }

    /** The latest pause that started before `timeMs`. `endMs` is infinite if it is under way. */
    findLatestPause(timeMs: number): IndexedPause | undefined {
        let low = 0;
        let high = this.index.length;
        while (low < high) {
            const middle = Math.floor((low + high) / 2);
            if (this.index[middle]!.startMs < timeMs) low = middle + 1;
            else high = middle;
        }
        return this.index[low - 1];
    }

    getOpenPause(): LivePause | undefined {
        const pause = this.pauses.at(-1);
        return pause?.endMs === null ? pause : undefined;
    }

    /** A late fix can reveal an auto-pause that began before a manual pause already recorded. */
    startPause(kind: Pause['kind'], startMs: number): void {
        const pauses = [...this.pauses, { kind, startMs, endMs: null }];
        this.setPauses(pauses.sort((a, b) => a.startMs - b.startMs));
    }

    endPause({ kind, startMs }: LivePause, endMs: number): void {
        this.setPauses(
            this.pauses.map((pause) =>
                pause.kind === kind && pause.startMs === startMs
                    ? { kind, startMs, endMs: Math.max(startMs, endMs) }
                    : pause,
            ),
        );
    }

    /** The pauses as they stand for a workout that ended at `endMs`. */
    listPausesUntil(endMs: number): Pause[] {
        return this.index
            .filter((pause) => pause.startMs < endMs)
            .map((pause) => ({
                kind: pause.kind,
                startMs: pause.startMs,
                endMs: Math.min(endMs, pause.endMs),
            }));
    }

    private setPauses(pauses: readonly LivePause[]): void {
        let totalMs = 0;
        this.pauses = pauses;
        this.index = pauses.map((pause, position) => {
            // A pause that was never ended lasts until the next one takes over.
            const endMs = Math.min(
                pause.endMs ?? Infinity,
                pauses[position + 1]?.startMs ?? Infinity,
            );
            const indexed = { ...pause, endMs, pausedBeforeMs: totalMs };
            totalMs += endMs - pause.startMs;
            return indexed;
        });
    }
}
