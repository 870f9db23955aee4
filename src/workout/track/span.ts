import { clamp } from '@/utils/math';
import { getChordM, type Sample } from './sample';

/** Sharper turns than these are more often noise than path. */
const MAX_ARC_RAD = 0.9;
const MAX_CORNER_EXCESS = 0.5;

/** A few consecutive steps, reduced to the straight line across them. */
export interface Span {
    chordM: number;
    durationS: number;
    speedMps: number;
    headingRad: number;
    /** The signed change of heading since the previous span. */
    turnRad: number;
    previousSpeedMps: number;
}

export function createSpan(start: Sample, end: Sample, previous: Span | null): Span {
    const chordM = getChordM(start, end);
    const durationS = end.timeS - start.timeS;
    const speedMps = chordM / durationS;
    const headingRad = Math.atan2(end.eastM - start.eastM, end.northM - start.northM);
    const headingChangeRad = headingRad - (previous?.headingRad ?? headingRad);
    return {
        chordM,
        durationS,
        speedMps,
        headingRad,
        turnRad: Math.atan2(Math.sin(headingChangeRad), Math.cos(headingChangeRad)),
        previousSpeedMps: previous?.speedMps ?? speedMps,
    };
}

/**
 * The length that a span's chord cut off a bend. People keep their speed through a bend, so a
 * chord slower than its neighbours hid a corner, up to what the turns at its ends allow.
 */
export function getBendCorrectionM(span: Span, next: Span): number {
    const meanTurnRad = Math.min(MAX_ARC_RAD, Math.abs(span.turnRad + next.turnRad) / 2);
    // A circular arc that turns by θ is longer than its chord by θ²/24.
    const arcM = (span.chordM * meanTurnRad ** 2) / 24;

    const expectedM = (span.durationS * (span.previousSpeedMps + next.speedMps)) / 2;
    // Two sides of a triangle with base angles α and β exceed its base by αβ/2.
    const limitM = span.chordM * clamp((span.turnRad * next.turnRad) / 2, 0, MAX_CORNER_EXCESS);
    // The limit is symmetric so that noise cancels out instead of adding up.
    return arcM + clamp(expectedM - span.chordM, -limitM, limitM);
}
