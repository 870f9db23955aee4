import type { AcceptedFix } from '../fix';
import { getDistanceM, getOffset, type Offset } from '../geo';

/** No accepted fix for this long means that the signal is lost. */
export const SIGNAL_TIMEOUT_S = 20;
/** What a phone typically reports with nothing overhead. */
export const OPEN_SKY_ACCURACY_M = 7;
export const MIN_NOISE_RADIUS_M = 10;

/** An accepted fix on a local plane, with the step that led to it. */
export interface Sample extends Offset {
    fix: AcceptedFix;
    timeS: number;
    /** The worse of the reported accuracy and the inferred one. */
    accuracyM: number;
    stepM: number;
    stepS: number;
    /** The odometer's reading here, kept so that a stop can be rolled back. */
    odometerM: number;
}

export function createSample(
    fix: AcceptedFix,
    previous: Sample | undefined,
    inferredAccuracyM: number,
): Sample {
    const base = {
        fix,
        timeS: fix.t / 1000,
        accuracyM: Math.max(fix.accuracyM, inferredAccuracyM),
    };
    if (!previous) return { ...base, eastM: 0, northM: 0, stepM: 0, stepS: 0, odometerM: 0 };
    const { eastM, northM } = getOffset(previous.fix, fix);
    return {
        ...base,
        eastM: previous.eastM + eastM,
        northM: previous.northM + northM,
        stepM: getDistanceM(previous.fix, fix),
        stepS: (fix.t - previous.fix.t) / 1000,
        odometerM: previous.odometerM,
    };
}

export function getChordM(from: Offset, to: Offset): number {
    return Math.sqrt((to.eastM - from.eastM) ** 2 + (to.northM - from.northM) ** 2);
}

export function isAfterSignalGap(sample: Sample): boolean {
    return sample.stepS >= SIGNAL_TIMEOUT_S;
}

/** How far noise alone can carry the position of someone who stands still. */
export function getNoiseRadiusM(sample: Sample): number {
    return Math.max(MIN_NOISE_RADIUS_M, 1.5 * sample.accuracyM);
}

/** The cosine of the turn at `middle`: 1 is straight on, -1 a reversal, and 0 if a step is empty. */
export function getTurnCosine(first: Sample, middle: Sample, last: Sample): number {
    const dotProduct =
        (last.eastM - middle.eastM) * (middle.eastM - first.eastM) +
        (last.northM - middle.northM) * (middle.northM - first.northM);
    return dotProduct / (middle.stepM * last.stepM) || 0;
}
