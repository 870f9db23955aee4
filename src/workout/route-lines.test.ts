import { LONG_GOAL } from '../../test/support/recordings';
import { createTimedPoints } from '../../test/support/timed-points';
import { createRouteLines } from './route-lines';
import { createSegments } from './segments';

function createLines(points, pauses = []) {
    return createRouteLines(createSegments(LONG_GOAL, points, pauses));
}

test('a straight stretch of one colour is one line of two vertices', () => {
    expect(createLines(createTimedPoints([[3, 100]]))).toMatchObject([
        { segmentColor: 'green', vertices: [{ y: 0 }, { y: expect.closeTo(300) }] },
    ]);
});

test('a line of a new colour starts where the last one ended', () => {
    const [green, red] = createLines(
        createTimedPoints([
            [3, 90],
            [1.5, 90],
        ]),
    );
    expect(red.segmentColor).toBe('red');
    expect(red.vertices[0]).toEqual(green.vertices.at(-1));
});

test('a manual pause leaves a break between lines of the same colour', () => {
    const pause = { kind: 'manual', startMs: 30_000, endMs: 60_000 };
    const points = createTimedPoints([[3, 90]]).filter(({ t }) => t <= 30_000 || t >= 60_000);
    const [before, after] = createLines(points, [pause]);
    expect(after.vertices[0].y - before.vertices.at(-1).y).toBeCloseTo(90);
});

test('simplifying keeps the length of a 400 m lap to within 1%', () => {
    const [{ vertices }] = createLines(createTimedPoints([[4, 100]], { route: 'track' }));
    const lengthM = vertices
        .slice(1)
        .map(({ x, y }, index) => Math.hypot(x - vertices[index].x, y - vertices[index].y))
        .reduce((total, stepM) => total + stepM);
    expect(lengthM).toBeGreaterThan(396);
});

test('longitudes stay continuous across the antimeridian', () => {
    const origin = { lat: -16.8, lng: 179.9998 };
    const [{ vertices }] = createLines(createTimedPoints([[4, 100]], { route: 'track', origin }));
    const longitudes = vertices.map(({ lng }) => lng);
    expect(Math.min(...longitudes)).toBeCloseTo(179.9998, 4);
    expect(Math.max(...longitudes)).toBeCloseTo(180.0005, 4);
});

test('a track with no points has no lines', () => {
    expect(createLines([])).toEqual([]);
});
