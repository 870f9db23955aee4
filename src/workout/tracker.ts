import type { Goal, RecordedPoint } from '@rubato/contract';
import { CalorieCounter } from './calories';
import { interpolateFix, type Fix } from './fix';
import { MovingClock, type LivePause } from './moving-clock';
import { getBehindS, type PaceSample } from './pace';
import type { LiveStatus, Progress } from './progress';
import { RecentPace } from './recent-pace';
import { TrackRecorder, type Recording } from './track/track-recorder';

/** Coordinates are rounded, so a course of exactly the target length can measure just short. */
const TARGET_TOLERANCE_M = 0.05;

/** What a tracker needs, besides its pauses, to carry on after the app was killed. */
export interface TrackerState {
    startMs: number;
    endMs: number | null;
    lastMovementMs: number;
    lastPoint: RecordedPoint | null;
    fastTimeS: number;
}

/** Measures one workout against its goal: distance, moving time, pauses and the finish. */
export class Tracker {
    readonly clock: MovingClock;
    readonly recorder: TrackRecorder;
    readonly recentPace = new RecentPace();
    private readonly calorieCounter: CalorieCounter;
    private readonly state: TrackerState;

    constructor(
        private readonly goal: Goal,
        state: TrackerState,
        pauses: readonly LivePause[],
    ) {
        this.state = { ...state };
        this.clock = new MovingClock(state.startMs, pauses);
        this.recorder = new TrackRecorder(goal.activity, this.clock, state.lastPoint);
        this.calorieCounter = new CalorieCounter(goal.activity, state.fastTimeS);
        this.finishIfAtTarget();
    }

    /** Takes a batch sorted by time, and returns the points to store. */
    addFixes(fixes: Fix[]): RecordedPoint[] {
        const points: RecordedPoint[] = [];
        for (const fix of fixes) {
            for (const recording of this.recorder.addFix(fix)) {
                if (this.state.endMs !== null) return points;
                points.push(this.addRecording(recording));
            }
        }
        return points;
    }

    pause(timeMs: number): void {
        if (this.getStatus() === 'paused' || this.getStatus() === 'finished') return;
        this.clock.startPause('manual', Math.max(timeMs, this.state.lastPoint?.t ?? timeMs));
    }

    resume(timeMs: number): void {
        if (this.getStatus() !== 'paused') return;
        this.clock.endPause(this.clock.getOpenPause()!, timeMs);
        this.state.lastMovementMs = timeMs;
    }

    finish(timeMs: number): void {
        if (this.state.endMs !== null) return;
        this.state.endMs = Math.max(timeMs, this.state.lastMovementMs);
        this.calorieCounter.closeSegment(this.getJudgedSample());
    }

    getStatus(): LiveStatus {
        if (this.state.endMs !== null) return 'finished';
        const pause = this.clock.getOpenPause();
        if (!pause) return 'active';
        return pause.kind === 'manual' ? 'paused' : 'autoPaused';
    }

    getProgress(nowMs: number, weightKg: number): Progress {
        const status = this.getStatus();
        const judged = this.getJudgedSample();
        const movingTimeS = Math.max(
            judged.movingTimeS,
            this.clock.getMovingTimeS(this.state.endMs ?? nowMs),
        );
        return {
            status,
            distanceM: judged.distanceM,
            movingTimeS,
            judged,
            behindS: getBehindS(this.goal, judged),
            speedMps: status === 'active' ? this.recorder.filter.speedMps : null,
            mayBeStopped: this.recorder.filter.mayBeStopped,
            calories: this.calorieCounter.getCalories(weightKg, movingTimeS),
        };
    }

    getState(): TrackerState {
        return { ...this.state, fastTimeS: this.calorieCounter.fastTimeS };
    }

    private addRecording({ point: measuredPoint, step }: Recording): RecordedPoint {
        const point = this.clipToTarget(measuredPoint);
        if (point.distanceM > (this.state.lastPoint?.distanceM ?? 0)) {
            this.state.lastMovementMs = Math.max(this.state.lastMovementMs, point.t);
        }
        this.state.lastPoint = point;

        const sample = this.getJudgedSample();
        if (!this.clock.findPauseAt(point.t)) this.calorieCounter.addPoint(sample);
        if (step) this.recentPace.addStep(step, this.goal, sample);
        else this.recentPace.clearEvidence();
        this.finishIfAtTarget();
        return point;
    }

    private clipToTarget(point: RecordedPoint): RecordedPoint {
        const { targetDistanceM } = this.goal;
        const previous = this.state.lastPoint;
        if (!previous || point.distanceM < targetDistanceM - TARGET_TOLERANCE_M) return point;
        const fraction =
            (targetDistanceM - previous.distanceM) / (point.distanceM - previous.distanceM);
        const elapsedMs = Math.max(1, Math.round(Math.min(1, fraction) * (point.t - previous.t)));
        return {
            ...interpolateFix(previous, point, previous.t + elapsedMs),
            distanceM: targetDistanceM,
        };
    }

    private finishIfAtTarget(): void {
        const { lastPoint, endMs } = this.state;
        if (endMs !== null || !lastPoint) return;
        if (lastPoint.distanceM < this.goal.targetDistanceM - TARGET_TOLERANCE_M) return;
        this.state.lastPoint = { ...lastPoint, distanceM: this.goal.targetDistanceM };
        this.state.lastMovementMs = lastPoint.t;
        this.finish(lastPoint.t);
    }

    private getJudgedSample(): PaceSample {
        const { lastPoint, startMs, endMs } = this.state;
        const timeMs = Math.min(lastPoint?.t ?? startMs, endMs ?? Infinity);
        return {
            distanceM: lastPoint?.distanceM ?? 0,
            movingTimeS: this.clock.getMovingTimeS(timeMs),
        };
    }
}
