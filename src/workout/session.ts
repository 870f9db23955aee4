import type { Goal, RecordedPoint } from '@rubato/contract';
import { findProgressCues, type Cue } from './cues';
import type { Fix } from './fix';
import type { LivePause } from './moving-clock';
import { stepRate } from './music-rate';
import type { Profile } from './profile';
import type { LiveStatus, Progress } from './progress';
import type { SessionState } from './session-state';
import { Timeline } from './timeline';
import { SIGNAL_TIMEOUT_S } from './track/sample';
import { Tracker } from './tracker';

const IDLE_REMINDER_MS = 10 * 60_000;
const IDLE_FINISH_MS = 3 * 3_600_000;

const STATUS_CUES: Record<LiveStatus, Cue> = {
    active: 'resumed',
    paused: 'paused',
    autoPaused: 'autoPaused',
    finished: 'result',
};

type SignalState = SessionState['signal'];

const SIGNAL_CUES: Record<SignalState, Cue> = {
    ok: 'signalBack',
    lost: 'signalLost',
    blocked: 'locationBlocked',
};

export interface Snapshot extends Progress {
    goal: Goal;
    rate: number;
    signal: SignalState;
    accuracyM: number | null;
}

/** One live workout: given the time and the fixes, it decides what to show, play and say. */
export class Session {
    readonly timeline: Timeline;
    readonly tracker: Tracker;
    /** Null until the first tick, so that time spent killed is not taken for a lost signal. */
    private lastSignalMs: number | null = null;
    private readonly state: SessionState;

    constructor(state: SessionState, pauses: readonly LivePause[]) {
        this.state = { ...state };
        this.timeline = new Timeline(state.nowMs, state.clockOffsetMs);
        this.tracker = new Tracker(state.goal, state.tracker, pauses);
        // A signal that was lost stays lost until a fix arrives.
        if (state.signal !== 'ok') this.lastSignalMs = state.nowMs - SIGNAL_TIMEOUT_S * 1000;
    }

    /** Returns the points to store. */
    addFixes(batch: Fix[], profile: Profile): RecordedPoint[] {
        const { recorder } = this.tracker;
        const previousCount = recorder.acceptedFixCount;
        recorder.isAutoPauseEnabled = profile.autoPause;
        const points = this.tracker.addFixes(this.timeline.rebaseFixes(batch));
        if (recorder.acceptedFixCount > previousCount) this.lastSignalMs = this.timeline.nowMs;
        return points;
    }

    getSilenceS(): number {
        this.lastSignalMs ??= this.timeline.nowMs;
        return (this.timeline.nowMs - this.lastSignalMs) / 1000;
    }

    /** Applies the rules at the timeline's current time. Calling it twice changes nothing. */
    tick(profile: Profile, isLocationBlocked: boolean): { snapshot: Snapshot; cues: Cue[] } {
        const { nowMs } = this.timeline;
        const { goal } = this.state;
        const idleCues = this.checkIdleTime();
        const progress = this.tracker.getProgress(nowMs, profile.weightKg);
        const stateCues = [
            ...this.updateSignal(progress.status, isLocationBlocked),
            ...this.updateStatus(progress.status),
        ];

        const input = {
            goal,
            progress,
            profile,
            nowMs,
            recentPaceRatio: this.tracker.recentPace.ratio,
        };
        const due = findProgressCues(this.state.cues, input);
        this.state.cues = due.state;
        this.state.rate = stepRate(this.state.rate, input);

        const snapshot: Snapshot = {
            ...progress,
            goal,
            rate: this.state.rate.rate,
            signal: this.state.signal,
            speedMps: this.state.signal === 'ok' ? progress.speedMps : null,
            accuracyM:
                this.state.signal === 'ok'
                    ? (this.tracker.getState().lastPoint?.accuracyM ?? null)
                    : null,
        };
        return { snapshot, cues: [...stateCues, ...idleCues, ...due.cues] };
    }

    getState(): SessionState {
        const { nowMs, offsetMs } = this.timeline;
        return { ...this.state, nowMs, clockOffsetMs: offsetMs, tracker: this.tracker.getState() };
    }

    private updateStatus(status: LiveStatus): Cue[] {
        if (status === this.state.announcedStatus) return [];
        this.state.announcedStatus = status;
        return [STATUS_CUES[status]];
    }

    private updateSignal(status: LiveStatus, isLocationBlocked: boolean): Cue[] {
        // Someone who paused to go indoors does not need to hear about the signal.
        if (status === 'paused' && this.state.signal === 'ok')
            this.lastSignalMs = this.timeline.nowMs;
        let signal: SignalState = this.getSilenceS() >= SIGNAL_TIMEOUT_S ? 'lost' : 'ok';
        if (isLocationBlocked) signal = 'blocked';
        if (signal === this.state.signal || status === 'finished') return [];
        const wasBlocked = this.state.signal === 'blocked';
        this.state.signal = signal;
        return wasBlocked && signal === 'lost' ? [] : [SIGNAL_CUES[signal]];
    }

    private checkIdleTime(): Cue[] {
        const { lastMovementMs, endMs } = this.tracker.getState();
        if (endMs !== null) return [];
        const idleMs = this.timeline.nowMs - lastMovementMs;
        if (idleMs >= IDLE_FINISH_MS) {
            this.tracker.finish(lastMovementMs);
            return [];
        }
        const wasReminded = this.state.isIdleReminded;
        this.state.isIdleReminded = idleMs >= IDLE_REMINDER_MS;
        return this.state.isIdleReminded && !wasReminded ? ['idleReminder'] : [];
    }
}
