import {
    decodeChunk,
    encodeChunk,
    pauseSchema,
    POINTS_PER_CHUNK,
    trackChunkSchema,
    type RecordedPoint,
} from '@rubato/contract';
import { z } from 'zod';
import type { KeyValueStore, StorageProvider } from '@/ports/storage';
import type { LivePause } from '@/workout/moving-clock';
import { sessionStateSchema, type SessionState } from '@/workout/session-state';
import { listKeysWithPrefix, readRecord, readRecords, removeRecords, writeRecord } from './record';

const STATE_PREFIX = 'state.';
const CHUNK_PREFIX = 'chunk.';
const PAUSE_PREFIX = 'pause.';

const stateSlotSchema = z.object({ sequence: z.int(), state: sessionStateSchema });
const livePauseSchema = pauseSchema.extend({ endMs: z.number().nullable() });

/** Keys sort as text, so the time in them has a fixed width. */
function createTimeKey(prefix: string, timeMs: number): string {
    return prefix + String(timeMs).padStart(14, '0');
}

/** The workout in progress. A write costs the same in hour 24 as in minute 1. */
export class LiveWorkoutStorage {
    private readonly store: KeyValueStore;
    /** The chunk being filled, preceded by any that a failed write left behind. */
    private unsealedPoints: RecordedPoint[] = [];
    private writtenPauses: readonly LivePause[] = [];
    private stateSequence = 0;

    constructor(storage: StorageProvider) {
        this.store = storage.openStore('live-workout');
    }

    appendPoints(points: RecordedPoint[]): void {
        points.forEach((point) => this.unsealedPoints.push(point));
    }

    /** Throws if a write fails; the next call writes whatever is still missing. */
    flush(state: SessionState, pauses: readonly LivePause[]): void {
        this.writeChangedPauses(pauses);
        while (this.unsealedPoints.length > 0) {
            const points = this.unsealedPoints.slice(0, POINTS_PER_CHUNK);
            writeRecord(this.store, createTimeKey(CHUNK_PREFIX, points[0]!.t), encodeChunk(points));
            if (points.length < POINTS_PER_CHUNK) break;
            this.unsealedPoints.splice(0, POINTS_PER_CHUNK);
        }
        // The state alternates between two keys, so that damage to one loses only seconds.
        const sequence = this.stateSequence + 1;
        writeRecord(this.store, STATE_PREFIX + (sequence % 2), { sequence, state });
        this.stateSequence = sequence;
    }

    /** Reads one chunk at most, however long the workout is. */
    readWorkout(): { state: SessionState; pauses: readonly LivePause[] } | null {
        const state = this.readNewestState();
        if (!state) return null;

        // The app may have been killed after writing points and before writing the state.
        const lastPoint = this.readLastPoint();
        if (lastPoint && lastPoint.t > (state.tracker.lastPoint?.t ?? -Infinity)) {
            state.tracker.lastPoint = lastPoint;
        }
        this.writtenPauses = readRecords(this.store, PAUSE_PREFIX, livePauseSchema);
        return { state, pauses: this.writtenPauses };
    }

    readPoints(): RecordedPoint[] {
        const firstUnsealedMs = this.unsealedPoints[0]?.t ?? Infinity;
        return readRecords(this.store, CHUNK_PREFIX, trackChunkSchema)
            .flatMap(decodeChunk)
            .filter((point) => point.t < firstUnsealedMs)
            .concat(decodeChunk(encodeChunk(this.unsealedPoints)));
    }

    clear(): void {
        this.unsealedPoints = [];
        this.writtenPauses = [];
        // If a kill interrupts this, the older state must not be left to reopen the workout.
        this.store.removeKey(STATE_PREFIX + ((this.stateSequence + 1) % 2));
        [STATE_PREFIX, CHUNK_PREFIX, PAUSE_PREFIX].forEach((prefix) =>
            removeRecords(this.store, prefix),
        );
    }

    private readNewestState(): SessionState | null {
        const slots = readRecords(this.store, STATE_PREFIX, stateSlotSchema);
        const [newest] = slots.sort((a, b) => b.sequence - a.sequence);
        this.stateSequence = newest?.sequence ?? 0;
        return newest?.state ?? null;
    }

    private readLastPoint(): RecordedPoint | undefined {
        const key = listKeysWithPrefix(this.store, CHUNK_PREFIX).at(-1);
        const chunk = key ? readRecord(this.store, key, trackChunkSchema) : null;
        return chunk ? decodeChunk(chunk).at(-1) : undefined;
    }

    private writeChangedPauses(pauses: readonly LivePause[]): void {
        if (pauses === this.writtenPauses) return;
        const written = new Set(this.writtenPauses);
        for (const pause of pauses.filter((candidate) => !written.has(candidate))) {
            writeRecord(
                this.store,
                `${createTimeKey(PAUSE_PREFIX, pause.startMs)}.${pause.kind}`,
                pause,
            );
        }
        this.writtenPauses = pauses;
    }
}
