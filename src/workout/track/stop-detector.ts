import { findSpeedChange } from './change-point';
import { RobustVariance } from './robust-variance';
import { getChordM, isAfterSignalGap, OPEN_SKY_ACCURACY_M, type Sample } from './sample';
import { STOP_SPEED_MPS, type SlowInterval } from './slow-interval';

const STOP_DURATION_S = 10;

const CHANGE_SEARCH_S = 15;
const MARGIN_PER_JITTER = 5;
const JITTER_WINDOW_SAMPLES = 30;

/** Decides when someone has stopped. The noisier the fixes, the longer it waits to be sure. */
export class StopDetector {
    private readonly jitterVariance = new RobustVariance(JITTER_WINDOW_SAMPLES);
    private previousSpeedMps = 0;

    addSample({ stepM, stepS }: Sample): void {
        const speedMps = stepM / stepS;
        this.jitterVariance.addSquaredDeviation(
            2 * stepS * (speedMps - this.previousSpeedMps) ** 2,
        );
        this.previousSpeedMps = speedMps;
    }

    /** The sample at which the stop began, once `interval` proves that there is one. */
    confirmStop(samples: Sample[], interval: SlowInterval, cruiseSpeedMps: number): Sample | null {
        const { start, durationS } = interval;
        const latest = samples.at(-1)!;
        const maxCoveredM = this.getMaxCoveredM(interval, latest.fix.accuracyM, cruiseSpeedMps);
        if (durationS < STOP_DURATION_S || maxCoveredM >= STOP_SPEED_MPS * durationS) return null;
        // A short stop followed by one clear step also averages under the stop speed.
        if (latest.stepM > STOP_SPEED_MPS * latest.stepS + this.getNoiseM(interval)) return null;
        if (start === samples[0] || isAfterSignalGap(start)) return start;

        const nearby = samples.filter(
            ({ timeS }) => Math.abs(timeS - start.timeS) <= CHANGE_SEARCH_S,
        );
        const stop = findSpeedChange(nearby, -1) ?? start;
        return latest.fix.t - stop.fix.t >= STOP_DURATION_S * 1000 ? stop : null;
    }

    /** Zero for a straight, noise-free path. */
    private getNoiseM({ pathM, extentM }: SlowInterval): number {
        return pathM - extentM + MARGIN_PER_JITTER * Math.sqrt(this.jitterVariance.value);
    }

    /** An upper bound on the ground truly covered during `interval`. */
    private getMaxCoveredM(
        interval: SlowInterval,
        accuracyM: number,
        cruiseSpeedMps: number,
    ): number {
        const { extentM, receiverM } = interval;
        const uncertaintyM = Math.min(accuracyM, this.getNoiseM(interval));
        // Noise can make a slow walk look like a stop, but hardly a run.
        const marginM = uncertaintyM / Math.max(STOP_SPEED_MPS, cruiseSpeedMps || 1);

        // The worse the positions, the more the receiver's speed counts.
        const positionWeight = OPEN_SKY_ACCURACY_M / Math.max(OPEN_SKY_ACCURACY_M, accuracyM) / 2;
        const fusedM = positionWeight * extentM + (1 - positionWeight) * receiverM;
        return Math.min(extentM + marginM, fusedM + marginM * Math.sqrt(2 * positionWeight));
    }
}
