import { RobustVariance } from './robust-variance';
import type { Sample } from './sample';

const WINDOW_SAMPLES = 60;
/** A little under what honest receivers report: 7 m at a jitter of 0.6 m/s. */
const ACCURACY_PER_JITTER_S = 10;
const MAX_INFERRED_ACCURACY_M = 20;

/** Measures how much the speed of consecutive steps differs. */
export class JitterMeter {
    private readonly variance = new RobustVariance(WINDOW_SAMPLES);
    private previousSpeedMps: number | null = null;

    get jitterMps(): number {
        return Math.sqrt(this.variance.value);
    }

    /** The accuracy that the jitter implies, for receivers that report too good a one. */
    get inferredAccuracyM(): number {
        return Math.min(MAX_INFERRED_ACCURACY_M, ACCURACY_PER_JITTER_S * this.jitterMps);
    }

    addSample({ stepM, stepS }: Sample): void {
        const speedMps = stepM / stepS;
        this.variance.addSquaredDeviation((speedMps - (this.previousSpeedMps ?? speedMps)) ** 2);
        this.previousSpeedMps = speedMps;
    }
}
