import { findSpeedChange } from './change-point';
import { getNoiseRadiusM, isAfterSignalGap, OPEN_SKY_ACCURACY_M, type Sample } from './sample';
import { STOP_SPEED_MPS, type SlowInterval } from './slow-interval';

const STOP_DURATION_S = 10;
const CHANGE_SEARCH_S = 15;
const MARGIN_PER_JITTER = 7;

interface StopEvidence {
    samples: Sample[];
    interval: SlowInterval;
    cruiseSpeedMps: number;
    jitterMps: number;
}

/** Zero for a straight, noise-free path. */
function getNoiseM({ samples, interval, jitterMps }: StopEvidence): number {
    const jitterM = jitterMps * Math.sqrt(samples.at(-1)!.stepS);
    return interval.pathM - interval.extentM + MARGIN_PER_JITTER * jitterM;
}

/** An upper bound on the ground truly covered during the interval. */
function getMaxCoveredM(evidence: StopEvidence): number {
    const { extentM, receiverM } = evidence.interval;
    const { accuracyM } = evidence.samples.at(-1)!;
    const uncertaintyM = Math.min(accuracyM, getNoiseM(evidence));
    // Noise can make a slow walk look like a stop, but hardly a run.
    const marginM = uncertaintyM / Math.max(STOP_SPEED_MPS, evidence.cruiseSpeedMps || 1);

    // The worse the positions, the more the receiver's speed counts.
    const positionWeight = OPEN_SKY_ACCURACY_M / Math.max(OPEN_SKY_ACCURACY_M, accuracyM) / 2;
    const fusedM = positionWeight * extentM + (1 - positionWeight) * receiverM;
    return Math.min(extentM + marginM, fusedM + marginM * Math.sqrt(2 * positionWeight));
}

/** The sample at which a stop began, once it is certain. The noisier the fixes, the later that is. */
export function confirmStop(evidence: StopEvidence): Sample | null {
    const { samples, interval } = evidence;
    const { start, durationS, diameterM, pathM, receiverM } = interval;
    const latest = samples.at(-1)!;
    if (durationS < STOP_DURATION_S || diameterM > 2 * getNoiseRadiusM(latest)) return null;
    if (getMaxCoveredM(evidence) >= STOP_SPEED_MPS * durationS) return null;
    // Laps of a small loop stay in one area, but both sources then agree on a walking speed.
    if (receiverM < Infinity && Math.min(pathM, receiverM) > 2 * STOP_SPEED_MPS * durationS)
        return null;
    // A short stop followed by one clear step also averages under the stop speed.
    if (latest.stepM > STOP_SPEED_MPS * latest.stepS + getNoiseM(evidence)) return null;
    if (start === samples[0] || isAfterSignalGap(start)) return start;

    const nearby = samples.filter(({ timeS }) => timeS >= start.timeS - CHANGE_SEARCH_S);
    const stop = findSpeedChange(nearby, -1) ?? start;
    return latest.fix.t - stop.fix.t >= STOP_DURATION_S * 1000 ? stop : null;
}
