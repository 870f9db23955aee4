import '@rnmapbox/maps/setup-jest';
import { Camera, MapView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Text, View } from 'react-native';
import { FILLS } from '@/theme/tokens';
import { flushEvents } from '../../../test/device/platform';
import { createRouteMap } from '.';

const START = [13.4, 52.5];
const TURN = [13.5, 52.6];
const END = [13.3, 52.55];
const LINES = [
    { segmentColor: 'green', coordinates: [START, TURN] },
    { segmentColor: 'red', coordinates: [TURN, END] },
];
const { EventTypes, setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
// Both native modules have this event, but the library's Jest setup omits it.
EventTypes.MapLoadingError = 'maploadingerror';

beforeEach(() => {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
    setAccessToken.mockResolvedValue('pk.test');
});

function renderMap(lines = LINES) {
    const RouteMap = createRouteMap();
    render(<RouteMap lines={lines} colorScheme="dark" fallback={<Text>Plain route</Text>} />);
    // The map mounts its children after its first layout.
    fireEvent(screen.UNSAFE_getByType(MapView).findByType(View), 'layout', {
        nativeEvent: { layout: { width: 358, height: 240 } },
    });
}

function sendMapEvent(handlerName) {
    act(() => screen.UNSAFE_getByType(MapView).props[handlerName]());
}

function listFeatures(sourceId) {
    const sources = screen.UNSAFE_getAllByType(ShapeSource);
    return sources.find(({ props }) => props.id === sourceId).props.shape.features;
}

test('is null without a token', () => {
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '';
    expect(createRouteMap()).toBeNull();
});

test('turns telemetry off once the token is set', async () => {
    createRouteMap();
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
    await flushEvents();
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('colours each line by its pace', () => {
    renderMap();
    expect(listFeatures('route').map(({ properties }) => properties.color)).toEqual([
        FILLS.green,
        FILLS.red,
    ]);
});

test('leaves out a line of one point', () => {
    renderMap([...LINES, { segmentColor: 'red', coordinates: [END] }]);
    expect(listFeatures('route')).toHaveLength(2);
});

test('marks the start and the end', () => {
    renderMap();
    expect(listFeatures('route-endpoints')).toMatchObject([
        { properties: { isStart: true }, geometry: { coordinates: START } },
        { properties: { isStart: false }, geometry: { coordinates: END } },
    ]);
});

test('fits the camera to the route', () => {
    renderMap();
    expect(screen.UNSAFE_getByType(Camera).props.bounds).toEqual({
        ne: [13.5, 52.6],
        sw: [13.3, 52.5],
    });
});

test('shows the fallback for as long as the map reports nothing', () => {
    renderMap();
    expect(screen.getByText('Plain route')).toBeOnTheScreen();
});

test('shows the fallback when the map finishes loading after an error', () => {
    renderMap();
    const { props } = screen.UNSAFE_getByType(MapView);
    act(() => props.onMapLoadingError());
    act(() => props.onDidFinishLoadingMap());
    expect(screen.getByText('Plain route')).toBeOnTheScreen();
});

test('keeps a loaded map when a later tile fails', () => {
    renderMap();
    sendMapEvent('onDidFinishLoadingMap');
    sendMapEvent('onMapLoadingError');
    expect(screen.queryByText('Plain route')).toBeNull();
});
