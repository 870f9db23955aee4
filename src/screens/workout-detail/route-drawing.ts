import { maxBy } from 'es-toolkit/array';
import simplify from 'simplify-js';
import { roundTo } from '@/utils/math';
import type { ColoredLine } from '@/workout/route-lines';
import type { SegmentColor } from '@/workout/segments';

/** In drawing order: where laps overlap, the slower colour shows. */
export const SEGMENT_COLORS: SegmentColor[] = ['green', 'yellow', 'red'];

export const STROKE_WIDTH = 4.5;
const PADDING = 28;
const TOLERANCE = 0.5;
/** Keeps a few metres of positioning error from filling the picture. */
const MIN_EXTENT_M = 50;

interface Point {
    x: number;
    y: number;
}

interface RouteDrawing {
    /** SVG path data. One path for each colour keeps the view count independent of the route. */
    paths: Record<SegmentColor, string>;
    start: Point;
    end: Point;
}

function getExtent(values: number[]): { center: number; length: number } {
    const min = values.reduce((a, b) => Math.min(a, b));
    const max = values.reduce((a, b) => Math.max(a, b));
    return { center: (min + max) / 2, length: Math.max(MIN_EXTENT_M, max - min) };
}

/** Lines shorter than the stroke is wide would each draw as a dot, so they take their majority colour. */
function recolorShortLines(lines: ColoredLine[], minLengthM: number): ColoredLine[] {
    const recolored: ColoredLine[] = [];
    let lengthsM = { green: 0, yellow: 0, red: 0 };
    lines.forEach((line, index) => {
        lengthsM[line.segmentColor] += line.lengthM;
        if (
            lengthsM.green + lengthsM.yellow + lengthsM.red < minLengthM &&
            index < lines.length - 1
        )
            return;
        const group = lines.slice(recolored.length, index + 1);
        const { segmentColor } = maxBy(group, (member) => lengthsM[member.segmentColor])!;
        recolored.push(...group.map((member) => ({ ...member, segmentColor })));
        lengthsM = { green: 0, yellow: 0, red: 0 };
    });
    return recolored;
}

/** Centres `lines`, which must not be empty, in a picture with north up and one scale. */
export function createRouteDrawing(
    lines: ColoredLine[],
    width: number,
    height: number,
): RouteDrawing {
    const allVertices = lines.flatMap((line) => line.vertices);
    const east = getExtent(allVertices.map(({ x }) => x));
    const north = getExtent(allVertices.map(({ y }) => y));
    const scale = Math.min(
        (width - 2 * PADDING) / east.length,
        (height - 2 * PADDING) / north.length,
    );
    const projectPoint = ({ x, y }: Point): Point => ({
        x: roundTo(width / 2 + (x - east.center) * scale, 1),
        y: roundTo(height / 2 - (y - north.center) * scale, 1),
    });

    const paths = { green: '', yellow: '', red: '' };
    for (const { segmentColor, vertices } of recolorShortLines(lines, STROKE_WIDTH / scale)) {
        const points = simplify(vertices, TOLERANCE / scale).map(projectPoint);
        paths[segmentColor] += `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`;
    }
    return { paths, start: projectPoint(allVertices[0]!), end: projectPoint(allVertices.at(-1)!) };
}
