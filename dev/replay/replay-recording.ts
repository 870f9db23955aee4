import type { Goal } from '@rubato/contract';
import type { FinishedWorkout } from '@/services/workout/summary';
import { DEFAULT_GOALS } from '@/workout/goal';
import type { Profile } from '@/workout/profile';
import type { LiveStatus } from '@/workout/progress';
import { createSegments, type SegmentColor } from '@/workout/segments';
import type { Snapshot } from '@/workout/session';
import { getTimedPoints } from '@/workout/timed-track';
import { createDeliveries, getStartS } from '../recordings/deliveries';
import type { RecordingRow } from '../recordings/recording';
import { VirtualPhone } from '../stand-ins/virtual-phone';

type EventPayload =
    | { kind: 'rate'; value: number }
    | { kind: 'speech' | 'lockScreen'; value: string }
    | { kind: 'status'; value: LiveStatus };

/** `t` is seconds from the start. */
export type ReplayEvent = { t: number } & EventPayload;

export interface ReplayOptions {
    goal?: Goal;
    profile?: Partial<Profile>;
    isLocked?: boolean;
    /** A phone that has not been launched yet, for a test that needs to prepare or inspect it. */
    phone?: VirtualPhone;
    onSnapshot?: (snapshot: Snapshot, timeS: number) => void;
}

export interface ReplayResult extends FinishedWorkout {
    behindS: number;
    colors: SegmentColor[];
    events: ReplayEvent[];
}

function createEventLog(phone: VirtualPhone) {
    const events: ReplayEvent[] = [];
    const lastValues = new Map<string, unknown>([['rate', 1]]);
    function logEvent(payload: EventPayload): void {
        events.push({ t: phone.clock.getUptimeMs() / 1000, ...payload });
    }
    function logIfChanged(payload: EventPayload): void {
        if (lastValues.get(payload.kind) !== payload.value) logEvent(payload);
        lastValues.set(payload.kind, payload.value);
    }

    phone.player.playedRates.subscribe((value) => logIfChanged({ kind: 'rate', value }));
    phone.speech.utterances.subscribe(({ text }) => logEvent({ kind: 'speech', value: text }));
    phone.lockScreen.updates.subscribe(({ headline, body }) =>
        logEvent({ kind: 'lockScreen', value: `${headline} · ${body}` }),
    );
    return { events, logIfChanged };
}

/** Runs a recording through the real services, and reports what the devices were told. */
export async function replayRecording(
    rows: RecordingRow[],
    options: ReplayOptions = {},
): Promise<ReplayResult> {
    const { goal = DEFAULT_GOALS.run, profile = {}, phone = new VirtualPhone() } = options;
    const { events, logIfChanged } = createEventLog(phone);

    function reportSnapshot({ snapshot }: { snapshot: Snapshot | null }): void {
        if (!snapshot) return;
        logIfChanged({ kind: 'status', value: snapshot.status });
        options.onSnapshot?.(snapshot, phone.clock.getUptimeMs() / 1000);
    }
    async function launchApp(): Promise<void> {
        const { stores } = await phone.launchApp();
        reportSnapshot(stores.liveWorkout.getState());
        stores.liveWorkout.subscribe(reportSnapshot);
    }

    await launchApp();
    phone.services.profile.updateProfile(profile);
    phone.services.liveWorkout.startWorkout(goal, null);
    phone.setLocked(options.isLocked ?? false);

    let isKilled = false;
    for (const delivery of createDeliveries(rows)) {
        await phone.advanceTo(delivery.atMs);
        if (isKilled) await launchApp();
        const startMs = phone.clock.getTimeMs() - delivery.atMs;
        phone.location.deliverFixes(delivery.fixes.map((fix) => ({ ...fix, t: startMs + fix.t })));
        for (const event of delivery.events) {
            if (event === 'kill') phone.killApp();
            else phone.lockScreen.commands.emit(event);
        }
        isKilled = delivery.events.includes('kill');
    }
    if (isKilled) await launchApp();

    // The last row's fix may have arrived late, but the workout ends at that row's own time.
    const durationS =
        rows.reduce((latest, row) => Math.max(latest, row.timeS), 0) - getStartS(rows);
    const { liveWorkout, summary, stores, voice } = phone.services;
    liveWorkout.finishWorkout(phone.clock.getUptimeMs() - Math.round(durationS * 1000));
    while (voice.isSpeaking) await phone.advanceSeconds(1);

    const finished = (await summary.loadFinishedWorkout())!;
    const segments = createSegments(
        goal,
        getTimedPoints(finished.workout, finished.track),
        finished.track.pauses,
    );
    return {
        ...finished,
        behindS: stores.liveWorkout.getState().snapshot!.behindS,
        colors: segments.map((segment) => segment.segmentColor),
        events,
    };
}
