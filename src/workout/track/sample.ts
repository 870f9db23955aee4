import type { AcceptedFix } from '../fix';
import { getDistanceM, getOffset, type Offset } from '../geo';

/** No accepted fix for this long means that the signal is lost. */
export const SIGNAL_TIMEOUT_S = 20;
/** What a phone typically reports with nothing overhead. */
export const OPEN_SKY_ACCURACY_M = 7;

/** An accepted fix on a local plane, with the step that led to it. */
export interface Sample extends Offset {
    fix: AcceptedFix;
    timeS: number;
    stepM: number;
    stepS: number;
    /** The odometer's reading here, kept so that a stop can be rolled back. */
    odometerM: number;
}

export function createSample(fix: AcceptedFix, previous: Sample | undefined): Sample {
    const timeS = fix.t / 1000;
    if (!previous) return { fix, timeS, eastM: 0, northM: 0, stepM: 0, stepS: 0, odometerM: 0 };
    const { eastM, northM } = getOffset(previous.fix, fix);
    return {
        fix,
        timeS,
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
