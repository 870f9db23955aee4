import { findSpeedChange } from './change-point';
import { RobustVariance } from './robust-variance';
import { getChordM, isAfterSignalGap, type Sample } from './sample';

export const STOP_SPEED_MPS = 0.5;
export const STOP_DURATION_S = 10;

/** Below a half, because a U-turn halves the extent of a path. */
const SLOW_FRACTION = 0.45;
const MARGIN_PER_JITTER = 5;
const OPEN_SKY_ACCURACY_M = 7;
const JITTER_WINDOW_SAMPLES = 30;

/** The latest samples, over which the position has stayed in one small area. */
export interface SlowInterval {
    start: Sample;
    durationS: number;
    /** The furthest that any of its samples is from the latest one. */
    extentM: number;
    pathM: number;
    /** The distance by the receiver's own speed; infinite if it reports none. */
    receiverM: number;
}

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

    /** The trailing interval that falls furthest short of the cruising speed, if any does. */
    findSlowInterval(samples: Sample[], cruiseSpeedMps: number): SlowInterval | null {
        const latest = samples.at(-1)!;
        const slowSpeedMps = Math.max(STOP_SPEED_MPS, SLOW_FRACTION * cruiseSpeedMps);
        let interval: SlowInterval | null = null;
        let maxDeficitM = 0;
        let extentM = 0;
        let pathM = 0;
        // Some Android phones report speed 0 on every fix, to mean unknown.
        let receiverM = samples.some(({ fix }) => fix.speedMps) ? 0 : Infinity;
        for (let index = samples.length - 1; index > 0; index -= 1) {
            if (isAfterSignalGap(samples[index]!)) break;
            const { fix, stepM, stepS } = samples[index]!;
            const start = samples[index - 1]!;
            const durationS = (latest.fix.t - start.fix.t) / 1000;
            extentM = Math.max(extentM, getChordM(start, latest));
            pathM += stepM;
            receiverM += fix.speedMps === null ? stepM : fix.speedMps * stepS;
            const deficitM = slowSpeedMps * durationS - Math.min(extentM, receiverM);
            if (deficitM > maxDeficitM) {
                maxDeficitM = deficitM;
                interval = { start, durationS, extentM, pathM, receiverM };
            }
            if (deficitM < maxDeficitM - 3 * latest.fix.accuracyM) break;
        }
        return interval;
    }

    /** The sample at which the stop began, once `interval` proves that there is one. */
    confirmStop(samples: Sample[], interval: SlowInterval, cruiseSpeedMps: number): Sample | null {
        const { start, durationS } = interval;
        const latest = samples.at(-1)!;
        const maxCoveredM = this.getMaxCoveredM(interval, latest.fix.accuracyM, cruiseSpeedMps);
        if (durationS < STOP_DURATION_S || maxCoveredM >= STOP_SPEED_MPS * durationS) return null;
        if (start === samples[0] || isAfterSignalGap(start)) return start;

        const nearby = samples.filter(
            ({ timeS }) => Math.abs(timeS - start.timeS) <= STOP_DURATION_S,
        );
        const stop = findSpeedChange(nearby, -1) ?? start;
        return latest.fix.t - stop.fix.t >= STOP_DURATION_S * 1000 ? stop : null;
    }

    /** An upper bound on the ground truly covered during `interval`. */
    private getMaxCoveredM(
        interval: SlowInterval,
        accuracyM: number,
        cruiseSpeedMps: number,
    ): number {
        const { extentM, pathM, receiverM } = interval;
        const jitterM = MARGIN_PER_JITTER * Math.sqrt(this.jitterVariance.value);
        const uncertaintyM = Math.min(accuracyM, pathM - extentM + jitterM);
        // Noise can make a slow walk look like a stop, but hardly a run.
        const marginM = uncertaintyM / Math.max(STOP_SPEED_MPS, cruiseSpeedMps || 1);

        // The worse the positions, the more the receiver's speed counts.
        const positionWeight = OPEN_SKY_ACCURACY_M / Math.max(OPEN_SKY_ACCURACY_M, accuracyM) / 2;
        const fusedM = positionWeight * extentM + (1 - positionWeight) * receiverM;
        return Math.min(extentM + marginM, fusedM + marginM * Math.sqrt(2 * positionWeight));
    }
}
