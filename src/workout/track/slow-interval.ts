import { clamp } from '@/utils/math';
import { getChordM, getTurnCosine, isAfterSignalGap, type Sample } from './sample';

/** Slower than this counts as standing still. */
export const STOP_SPEED_MPS = 0.5;

/** Below a half, because a U-turn covers a path twice its diameter. */
const SLOW_FRACTION = 0.45;
const STEADY_TURN_COSINE = 0.7;
/** A smaller loop cannot be told from a position that drifts in circles. */
const MIN_LOOP_DIAMETER_M = 15;
/** Keeps a cyclist's long braking out of the interval. */
const MAX_SLOW_SPEED_MPS = 1.3;

/** The latest samples, over which the position has stayed in one small area. */
export interface SlowInterval {
    start: Sample;
    durationS: number;
    /** The furthest that any of its samples is from the latest one. */
    extentM: number;
    /** Unlike the extent, never under half the path of a clean U-turn. */
    diameterM: number;
    pathM: number;
    /** The distance by the receiver's own speed; infinite if it reports none. */
    receiverM: number;
}

/** A step that continues the previous one at cruising speed is movement, even on a small loop. */
function isSteadyStep(samples: Sample[], index: number, minSpeedMps: number): boolean {
    if (index < 2) return false;
    const previous = samples[index - 1]!;
    const sample = samples[index]!;
    const speedsMps = [
        previous.stepM / previous.stepS,
        sample.stepM / sample.stepS,
        sample.fix.speedMps ?? Infinity,
    ];
    return (
        Math.min(...speedsMps) > minSpeedMps &&
        getTurnCosine(samples[index - 2]!, previous, sample) > STEADY_TURN_COSINE
    );
}

/** The trailing interval that falls furthest short of the cruising speed, if any does. */
export function findSlowInterval(samples: Sample[], cruiseSpeedMps: number): SlowInterval | null {
    const latest = samples.at(-1)!;
    const slowSpeedMps = clamp(SLOW_FRACTION * cruiseSpeedMps, STOP_SPEED_MPS, MAX_SLOW_SPEED_MPS);
    let interval: SlowInterval | null = null;
    let maxDeficitM = 0;
    let furthest = latest;
    let extentM = 0;
    let diameterM = 0;
    let pathM = 0;
    let steadyM = 0;
    // Some Android phones report speed 0 on every fix, to mean unknown.
    let receiverM = samples.some(({ fix }) => fix.speedMps) ? 0 : Infinity;
    for (let index = samples.length - 1; index > 0; index -= 1) {
        if (isAfterSignalGap(samples[index]!)) break;
        const { fix, stepM, stepS } = samples[index]!;
        const start = samples[index - 1]!;
        const durationS = (latest.fix.t - start.fix.t) / 1000;
        const chordM = getChordM(start, latest);
        diameterM = Math.max(diameterM, chordM, getChordM(start, furthest));
        if (chordM > extentM) furthest = start;
        extentM = Math.max(extentM, chordM);
        pathM += stepM;
        receiverM += fix.speedMps === null ? stepM : fix.speedMps * stepS;
        if (isSteadyStep(samples, index, 1.5 * slowSpeedMps)) steadyM += stepM;
        const loopM = diameterM > MIN_LOOP_DIAMETER_M ? steadyM : 0;
        const deficitM = slowSpeedMps * durationS - Math.max(loopM, Math.min(extentM, receiverM));
        if (deficitM > maxDeficitM) {
            maxDeficitM = deficitM;
            interval = { start, durationS, extentM, diameterM, pathM, receiverM };
        }
        if (deficitM < maxDeficitM - 3 * latest.accuracyM) break;
    }
    return interval;
}

/** Whether the interval looks like a stop, as opposed to a turn or a slower pace. */
export function resemblesStop(
    interval: SlowInterval,
    cruiseSpeedMps: number,
    noiseRadiusM: number,
): boolean {
    const { durationS, extentM, diameterM, receiverM } = interval;
    const speedMps = Math.min(diameterM, receiverM) / durationS;
    return extentM < 1.5 * noiseRadiusM && speedMps < SLOW_FRACTION * cruiseSpeedMps;
}
