import { createRouteDrawing } from './route-drawing';

function createLine(segmentColor, [startX, startY], [endX, endY]) {
    return {
        segmentColor,
        lengthM: Math.hypot(endX - startX, endY - startY),
        vertices: [
            { x: startX, y: startY },
            { x: endX, y: endY },
        ],
    };
}

test('the route is centred with north up, at one scale on both axes', () => {
    const drawing = createRouteDrawing([createLine('green', [0, 0], [500, 1000])], 400, 256);
    expect(drawing).toMatchObject({ start: { x: 150, y: 228 }, end: { x: 250, y: 28 } });
});

test('separate lines of one colour are not joined', () => {
    const lines = [createLine('red', [0, 0], [0, 50]), createLine('red', [0, 150], [0, 200])];
    expect(createRouteDrawing(lines, 400, 256).paths).toEqual({
        green: '',
        yellow: '',
        red: 'M200,228L200,178M200,78L200,28',
    });
});

test('a route with no extent is a dot in the centre', () => {
    const drawing = createRouteDrawing([createLine('red', [0, 0], [0, 0])], 400, 256);
    expect(drawing.paths.red).toBe('M200,128L200,128');
});

test('scattered slow metres do not paint over a long green route', () => {
    const lines = Array.from({ length: 400 }, (_, index) => [
        createLine('green', [0, 100 * index], [0, 100 * index + 75]),
        createLine('yellow', [0, 100 * index + 75], [0, 100 * index + 100]),
    ]).flat();
    expect(createRouteDrawing(lines, 400, 256).paths.yellow).toBe('');
});
