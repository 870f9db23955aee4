import { getMaxSpeedMps, type Activity, type Pause, type RecordedPoint } from '@rubato/contract';
import { interpolateFix, type AcceptedFix, type Fix } from '../fix';
import type { MovingClock } from '../moving-clock';
import { FixGate } from './fix-gate';
import type { StepSpeed } from './step-speed-meter';
import { TrackFilter } from './track-filter';

/** Between fixes further apart than this, the position at a pause's edge is unknown. */
const MAX_INTERPOLATION_MS = 6000;

export interface Recording {
    point: RecordedPoint;
    /** Null unless the point ends an ordinary moving step. */
    step: StepSpeed | null;
}

/** Turns raw fixes into track points, assigning each to a pause by its own time. */
export class TrackRecorder {
    /** Counts every fix that passed the gates, in a pause too. */
    acceptedFixCount = 0;
    isAutoPauseEnabled = true;
    private lastFix: AcceptedFix | null;
    private lastRecordedMs: number;
    private readonly gate: FixGate;
    readonly filter: TrackFilter;

    constructor(
        activity: Activity,
        private readonly clock: MovingClock,
        lastPoint: RecordedPoint | null,
    ) {
        this.lastFix = lastPoint;
        this.lastRecordedMs = lastPoint?.t ?? clock.startMs;
        this.gate = new FixGate(getMaxSpeedMps(activity), lastPoint);
        this.filter = new TrackFilter(lastPoint?.distanceM ?? 0);

        const pauseKind = clock.getOpenPause()?.kind;
        this.filter.startStretch({
            isStationary: pauseKind === 'auto' || pauseKind === 'interruption',
        });
        if (lastPoint && pauseKind !== 'interruption') this.filter.addFix(lastPoint);
    }

    addFix(rawFix: Fix): Recording[] {
        if (rawFix.t < this.clock.startMs) return [];
        const { fixes, isRelocation } = this.gate.checkFix(rawFix);
        if (isRelocation) {
            this.filter.startStretch({
                isStationary: this.clock.findPauseAt(fixes[0]!.t) !== undefined,
            });
            this.lastFix = null;
        }
        this.acceptedFixCount += fixes.length;
        return fixes
            .flatMap((fix) => this.prependPauseEdge(fix))
            .filter((fix) => !this.findManualPauseAt(fix.t))
            .map((fix) => this.recordFix(fix));
    }

    private findManualPauseAt(timeMs: number): Pause | undefined {
        const pause = this.clock.findPauseAt(timeMs);
        return pause?.kind === 'manual' ? pause : undefined;
    }

    /** Adds a fix at the instant of Pause or Resume, so that no part of a step is lost. */
    private prependPauseEdge(fix: AcceptedFix): AcceptedFix[] {
        const previous = this.lastFix;
        this.lastFix = fix;
        const pause = this.clock.findLatestPause(fix.t);
        if (!previous || pause?.kind !== 'manual') return [fix];
        const stepMs = fix.t - previous.t;
        const pausedMs = Math.min(fix.t, pause.endMs) - Math.max(previous.t, pause.startMs);
        // A short pause inside a long signal gap must not cost the whole gap.
        const canInterpolate = stepMs <= MAX_INTERPOLATION_MS || pausedMs <= stepMs / 2;
        // A fix at the very instant of Resume may have arrived first, and been dropped as paused.
        const edges = [...new Set([pause.startMs, pause.endMs])]
            .filter((edgeMs) => edgeMs === previous.t || (canInterpolate && edgeMs > previous.t))
            .filter((edgeMs) => edgeMs > this.lastRecordedMs && edgeMs < fix.t)
            .map((edgeMs) => interpolateFix(previous, fix, edgeMs));
        return [...edges, fix];
    }

    private recordFix(fix: AcceptedFix): Recording {
        const latestPause = this.clock.findLatestPause(fix.t);
        if (latestPause?.kind === 'manual' && latestPause.startMs >= this.lastRecordedMs) {
            this.filter.startStretch({ isStationary: false });
        }
        this.lastRecordedMs = fix.t;

        const event = this.filter.addFix(fix);
        const currentPause = this.clock.findPauseAt(fix.t);
        if (event?.kind === 'stopped' && this.isAutoPauseEnabled)
            this.clock.startPause('auto', event.atMs);
        if (event?.kind === 'departed' && currentPause)
            this.clock.endPause(currentPause, event.atMs);
        return {
            point: { ...fix, distanceM: this.filter.distanceM },
            step: event?.kind === 'moved' ? event.step : null,
        };
    }
}
