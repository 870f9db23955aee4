import { RobustVariance } from './robust-variance';
import { OPEN_SKY_ACCURACY_M, type Sample } from './sample';

/** At this accuracy, a step and the receiver's speed count equally. */
const EQUAL_WEIGHT_ACCURACY_M = 6;
const POSITION_ONLY_NOISE_SCALE = 0.7;
const BIAS_WINDOW_S = 180;
const NOISE_BLOCK_S = 5;
const NOISE_WINDOW_BLOCKS = 90;

/** The speed over one step: unbiased, but noisy. */
export interface StepSpeed {
    speedMps: number;
    durationS: number;
    /** The variance that noise adds each second to a distance integrated from these speeds. */
    noiseM2PerS: number;
}

/** Fuses each step with the receiver's own speed, and learns the bias and noise of the result. */
export class StepSpeedMeter {
    private biasMps = 0;
    private biasDurationS = 0;
    private meanAccuracyM = 0;
    private block = { distanceM: 0, durationS: 0 };
    private previousBlockSpeedMps: number | null = null;
    /** Relative to the reported accuracy, so that a worsening signal counts at once. */
    private readonly relativeNoise = new RobustVariance(NOISE_WINDOW_BLOCKS);

    measureStep({ fix, stepM, stepS }: Sample, odometerStepM: number): StepSpeed {
        const accuracyWeight = this.meanAccuracyM ? Math.min(1, stepS / NOISE_BLOCK_S) : 1;
        this.meanAccuracyM += accuracyWeight * (fix.accuracyM - this.meanAccuracyM);
        const weight = this.meanAccuracyM / (this.meanAccuracyM + EQUAL_WEIGHT_ACCURACY_M);

        const positionSpeedMps = stepM / stepS;
        // While moving, a receiver speed of 0 means unknown.
        const receiverSpeedMps = fix.speedMps || positionSpeedMps;
        const rawMps = positionSpeedMps + weight * (receiverSpeedMps - positionSpeedMps);

        // Raw steps read high and the receiver reads low; the odometer calibrates the mix.
        this.biasDurationS = Math.min(BIAS_WINDOW_S, this.biasDurationS + stepS);
        this.biasMps += (odometerStepM - (rawMps + this.biasMps) * stepS) / this.biasDurationS;
        const speedMps = Math.max(0, rawMps + this.biasMps);

        this.updateNoise(speedMps, stepS);
        // A poor signal's errors last longer than a block, so comparing blocks understates them.
        const persistence = Math.sqrt(Math.max(1, this.meanAccuracyM / OPEN_SKY_ACCURACY_M));
        // Position errors cancel from block to block, so alone they add up to less than they seem.
        const scale = persistence * (fix.speedMps ? 1 : POSITION_ONLY_NOISE_SCALE);
        const noiseM2PerS = scale * this.relativeNoise.value * this.meanAccuracyM ** 2;
        return { speedMps, durationS: stepS, noiseM2PerS };
    }

    /** Errors are correlated over a few seconds, so blocks are compared instead of steps. */
    private updateNoise(speedMps: number, stepS: number): void {
        this.block.distanceM += speedMps * stepS;
        this.block.durationS += stepS;
        if (this.block.durationS < NOISE_BLOCK_S) return;

        const blockSpeedMps = this.block.distanceM / this.block.durationS;
        if (this.previousBlockSpeedMps !== null) {
            const change = (blockSpeedMps - this.previousBlockSpeedMps) / this.meanAccuracyM;
            this.relativeNoise.addSquaredDeviation(change ** 2 * this.block.durationS);
        }
        this.previousBlockSpeedMps = blockSpeedMps;
        this.block = { distanceM: 0, durationS: 0 };
    }
}
