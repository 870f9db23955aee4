import type { Goal } from '@rubato/contract';
import { clamp } from '@/utils/math';
import { getTargetSpeedMps } from './goal';
import { getExpectedDistanceM, type PaceSample } from './pace';
import { SpeedChangeTest } from './track/speed-change-test';
import type { StepSpeed } from './track/step-speed-meter';

const STRICTNESS = 1.5;
const RELEASE_EVIDENCE = 0.25;
const SMOOTHING_S = 8;
/** The highest ratio reported while slow, so that the first step down is already audible. */
const MAX_SLOW_RATIO = 0.9;
/** Near the end, a small gap would otherwise call for an absurd speed. */
const MIN_CATCH_UP_S = 180;
/** About the relative error of the distance, per unit of speed noise. */
const DISTANCE_ERROR_PER_NOISE = 0.01;

/** The speed that closes the gap in time. A deficit that may be measuring error is left out. */
function getNeededSpeedMps(goal: Goal, sample: PaceSample, noiseM2PerS: number): number {
    const deficitM = getExpectedDistanceM(goal, sample.movingTimeS) - sample.distanceM;
    const errorM = DISTANCE_ERROR_PER_NOISE * Math.sqrt(noiseM2PerS) * sample.distanceM;
    const remainingS = Math.max(MIN_CATCH_UP_S, goal.targetTimeS - sample.movingTimeS);
    return getTargetSpeedMps(goal) + (deficitM - clamp(deficitM, 0, errorM)) / remainingS;
}

/** Tells whether the last few seconds were clearly slower than the goal still needs. */
export class RecentPace {
    private readonly test = new SpeedChangeTest(-1, STRICTNESS);
    private isSlow = false;
    private smoothedRatio = 1;

    /** Recent speed over needed speed while clearly slow, and 1 otherwise. */
    get ratio(): number {
        return this.isSlow ? Math.min(MAX_SLOW_RATIO, this.smoothedRatio) : 1;
    }

    addStep(step: StepSpeed, goal: Goal, sample: PaceSample): void {
        const neededSpeedMps = getNeededSpeedMps(goal, sample, step.noiseM2PerS);
        this.test.addStep(step, neededSpeedMps);
        this.isSlow =
            this.test.evidence === 1 || (this.isSlow && this.test.evidence > RELEASE_EVIDENCE);

        const stepRatio = step.speedMps < neededSpeedMps ? step.speedMps / neededSpeedMps : 1;
        this.smoothedRatio +=
            Math.min(1, step.durationS / SMOOTHING_S) * (stepRatio - this.smoothedRatio);
    }

    clearEvidence(): void {
        this.test.evidence = 0;
        this.isSlow = false;
    }
}
