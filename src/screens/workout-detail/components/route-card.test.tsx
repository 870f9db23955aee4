import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../../test/support/render-with-services';
import { RouteCard } from './route-card';

const LINES = [
    {
        segmentColor: 'red',
        vertices: [
            { x: 0, y: 0, lat: 51.5, lng: -0.1 },
            { x: 0, y: 111, lat: 51.501, lng: -0.1 },
        ],
    },
];

test('a build with a map hands it the lines, longitude first', async () => {
    const routeMap = jest.fn(() => null);
    await renderWithServices(<RouteCard lines={LINES} />, { routeMap });

    expect(routeMap.mock.lastCall[0].lines).toEqual([
        {
            segmentColor: 'red',
            coordinates: [
                [-0.1, 51.5],
                [-0.1, 51.501],
            ],
        },
    ]);
});

test('a map that cannot load falls back to the plain polyline', async () => {
    await renderWithServices(<RouteCard lines={LINES} />, { routeMap: ({ fallback }) => fallback });

    expect(screen.getByLabelText(/^Map of your route/)).toBeOnTheScreen();
});
