import { SpeedChangeTest } from './track/speed-change-test';
import type { StepSpeed } from './track/step-speed-meter';

const STRICTNESS = 1.5;
const RELEASE_EVIDENCE = 0.25;
const SMOOTHING_S = 8;
/** The highest ratio reported while slow, so that the first step down is already audible. */
const MAX_SLOW_RATIO = 0.9;

/** Tells whether the last few seconds were clearly slower than the goal still needs. */
export class RecentPace {
    private readonly test = new SpeedChangeTest(-1, STRICTNESS);
    private isSlow = false;
    private smoothedRatio = 1;

    /** Recent speed over needed speed while clearly slow, and 1 otherwise. */
    get ratio(): number {
        return this.isSlow ? Math.min(MAX_SLOW_RATIO, this.smoothedRatio) : 1;
    }

    addStep(step: StepSpeed, neededSpeedMps: number): void {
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
