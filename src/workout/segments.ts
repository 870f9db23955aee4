import { getMaxSpeedMps, splitTrackAtPauses, type Goal, type Pause } from '@rubato/contract';
import { getDistanceM } from './geo';
import { getPaceRatio } from './pace';
import type { TimedPoint } from './timed-track';

/** Neighbouring segments share their end point, so the line has no holes. */
export const SEGMENT_POINT_COUNT = 10;

/** Stored distances are rounded, which must not push exactly 95% or 80% into the next colour. */
const RATIO_TOLERANCE = 0.001;

export type SegmentColor = 'green' | 'yellow' | 'red';

export interface Segment {
    segmentColor: SegmentColor;
    points: TimedPoint[];
}

/** `paceRatio` is a speed over the target speed. */
export function getSegmentColor(paceRatio: number): SegmentColor {
    if (paceRatio + RATIO_TOLERANCE >= 0.95) return 'green';
    return paceRatio + RATIO_TOLERANCE >= 0.8 ? 'yellow' : 'red';
}

/** Splits at each jump that `FixGate` accepted as a relocation. */
export function splitAtRelocations<Point extends Omit<TimedPoint, 'movingTimeS'>>(
    points: Point[],
    maxSpeedMps: number,
): Point[][] {
    const stretches: Point[][] = [];
    points.forEach((point, index) => {
        const previous = points[index - 1];
        // A relocation earns no distance, so the cheap comparison rules out nearly every step.
        const isRelocation =
            previous?.distanceM === point.distanceM &&
            getDistanceM(previous, point) > (maxSpeedMps * (point.t - previous.t)) / 1000;
        if (!previous || isRelocation) stretches.push([]);
        stretches.at(-1)!.push(point);
    });
    return stretches;
}

function splitIntoSegments(stretch: TimedPoint[], goal: Goal): Segment[] {
    const segments: Segment[] = [];
    for (let index = 0; index < stretch.length - 1; index += SEGMENT_POINT_COUNT - 1) {
        const points = stretch.slice(index, index + SEGMENT_POINT_COUNT);
        const distanceM = points.at(-1)!.distanceM - points[0]!.distanceM;
        const movingTimeS = points.at(-1)!.movingTimeS - points[0]!.movingTimeS;
        segments.push({
            segmentColor: getSegmentColor(getPaceRatio(goal, { distanceM, movingTimeS })),
            points,
        });
    }
    return segments;
}

/** The route as coloured segments. None spans ground that was not credited. */
export function createSegments(goal: Goal, points: TimedPoint[], pauses: Pause[]): Segment[] {
    return splitTrackAtPauses({ points, pauses })
        .flatMap((stretch) => splitAtRelocations(stretch, getMaxSpeedMps(goal.activity)))
        .flatMap((stretch) => splitIntoSegments(stretch, goal));
}
