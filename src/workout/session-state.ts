import { goalSchema, type Goal } from '@rubato/contract';
import { z } from 'zod';
import { INITIAL_CUE_STATE } from './cues';
import type { LivePause } from './moving-clock';
import { INITIAL_RATE_STATE } from './music-rate';

/** An app that was gone for less than this carries on as if it had only lost the signal. */
export const MAX_INTERRUPTION_S = 120;

const pointSchema = z.object({
    t: z.number(),
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number(),
    altitudeM: z.number().nullable(),
    speedMps: z.number().nullable(),
    distanceM: z.number(),
});

/** A live workout without its points and pauses. Its size does not grow with the workout. */
export const sessionStateSchema = z.object({
    id: z.uuid(),
    goal: goalSchema,
    utcOffsetMin: z.int(),
    /** When this state was taken, on the workout's timeline. */
    nowMs: z.number(),
    clockOffsetMs: z.number(),
    isIdleReminded: z.boolean(),
    announcedStatus: z.enum(['active', 'paused', 'autoPaused', 'finished']),
    /** `blocked` means that the permission was withdrawn or location was switched off. */
    signal: z.enum(['ok', 'lost', 'blocked']),
    tracker: z.object({
        startMs: z.number(),
        endMs: z.number().nullable(),
        lastMovementMs: z.number(),
        lastPoint: pointSchema.nullable(),
        fastTimeS: z.number(),
    }),
    rate: z.object({ rate: z.number(), changedAtMs: z.number() }),
    cues: z.object({
        passedDistanceM: z.number(),
        passedTimeS: z.number(),
        isBehindAnnounced: z.boolean(),
        behindAnnouncedAtMs: z.number(),
    }),
});
export type SessionState = z.infer<typeof sessionStateSchema>;

export function createSessionState(start: {
    id: string;
    goal: Goal;
    utcOffsetMin: number;
    nowMs: number;
}): SessionState {
    const { nowMs } = start;
    return {
        ...start,
        clockOffsetMs: 0,
        isIdleReminded: false,
        announcedStatus: 'active',
        signal: 'ok',
        tracker: {
            startMs: nowMs,
            endMs: null,
            lastMovementMs: nowMs,
            lastPoint: null,
            fastTimeS: 0,
        },
        rate: INITIAL_RATE_STATE,
        cues: INITIAL_CUE_STATE,
    };
}

/** The pauses of a workout reopened at `wallClockMs`: a long absence pauses it at its last point. */
export function addInterruption(
    state: SessionState,
    pauses: readonly LivePause[],
    wallClockMs: number,
): readonly LivePause[] {
    const absenceMs = wallClockMs + state.clockOffsetMs - state.nowMs;
    const { endMs, lastPoint, startMs } = state.tracker;
    const lastPause = pauses.at(-1);
    const isAlreadyUncredited = lastPause?.endMs === null && lastPause.kind !== 'auto';
    if (endMs !== null || isAlreadyUncredited || absenceMs < MAX_INTERRUPTION_S * 1000)
        return pauses;

    const lastPauseMs = lastPause?.endMs ?? lastPause?.startMs ?? startMs;
    return [
        ...pauses,
        {
            kind: 'interruption',
            startMs: Math.max(lastPoint?.t ?? startMs, lastPauseMs),
            endMs: null,
        },
    ];
}
