import simplify from 'simplify-js';
import { getOffset, type Position } from './geo';
import type { Segment, SegmentColor } from './segments';

const TOLERANCE_M = 1;

/** `x` is metres east of the route's start, and `y` metres north of it. */
interface RouteVertex extends Position {
    x: number;
    y: number;
}

export interface ColoredLine {
    segmentColor: SegmentColor;
    lengthM: number;
    vertices: RouteVertex[];
}

/** Joins neighbours of the same colour, unless there is a break between them. */
function mergeSegments(segments: Segment[]): Segment[] {
    const merged: Segment[] = [];
    for (const { segmentColor, points } of segments) {
        const previous = merged.at(-1);
        if (previous?.segmentColor === segmentColor && previous.points.at(-1) === points[0])
            previous.points.push(...points.slice(1));
        else merged.push({ segmentColor, points: [...points] });
    }
    return merged;
}

function createVertex(origin: Position, position: Position): RouteVertex {
    const { eastM, northM } = getOffset(origin, position);
    // Continues past ±180°, so that a route across the antimeridian does not circle the globe.
    const lng = position.lng + 360 * Math.round((origin.lng - position.lng) / 360);
    return { x: eastM, y: northM, lat: position.lat, lng };
}

/** The route in as few lines and vertices as keep its colours, breaks and shape. */
export function createRouteLines(segments: Segment[]): ColoredLine[] {
    const origin = segments[0]?.points[0];
    if (!origin) return [];
    return mergeSegments(segments).map(({ segmentColor, points }) => {
        const vertices = points.map((point) => createVertex(origin, point));
        // `simplify` returns a subset of the objects passed to it.
        return {
            segmentColor,
            lengthM: points.at(-1)!.distanceM - points[0]!.distanceM,
            vertices: simplify(vertices, TOLERANCE_M) as RouteVertex[],
        };
    });
}
