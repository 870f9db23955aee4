import {
    Camera,
    CircleLayer,
    LineLayer,
    MapView,
    setAccessToken,
    setTelemetryEnabled,
    ShapeSource,
    StyleURL,
    type CircleLayerStyle,
    type LineLayerStyle,
} from '@rnmapbox/maps';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteMap, RouteMapProps } from '@/ports/route-map';
import { FILLS, THEMES } from '@/theme/tokens';
import { createMarkerShape, createRouteShape, getRouteBounds } from './route-geometry';

const FILL_PARENT = { flex: 1 };
const MAX_ZOOM_LEVEL = 18;
const CAMERA_PADDING = { paddingTop: 40, paddingRight: 40, paddingBottom: 48, paddingLeft: 40 };
const MARKER_COLOR = THEMES.dark.colors.primary;

/** The dark outline keeps the pale fills visible on a light map. */
const OUTLINE_STYLE: LineLayerStyle = {
    lineColor: FILLS.onFill,
    lineWidth: 8,
    lineCap: 'round',
    lineJoin: 'round',
};
const LINE_STYLE: LineLayerStyle = { ...OUTLINE_STYLE, lineColor: ['get', 'color'], lineWidth: 5 };
/** The start is a ring and the end a smaller dot, so both show when a loop closes. */
const MARKER_STYLE: CircleLayerStyle = {
    circleRadius: ['case', ['get', 'isStart'], 8, 5],
    circleColor: ['case', ['get', 'isStart'], FILLS.onFill, MARKER_COLOR],
    circleStrokeColor: ['case', ['get', 'isStart'], MARKER_COLOR, FILLS.onFill],
    circleStrokeWidth: 2,
};

function MapboxRouteMap({ lines, colorScheme, fallback }: RouteMapProps) {
    // The first result stands: a tile that fails after loading must not remove a usable map.
    const [loadResult, setLoadResult] = useState<'loaded' | 'failed' | null>(null);
    if (loadResult === 'failed') return fallback;

    const backgroundColor = THEMES[colorScheme].colors.card;
    return (
        <View style={FILL_PARENT}>
            <MapView
                style={FILL_PARENT}
                styleURL={colorScheme === 'dark' ? StyleURL.Dark : StyleURL.Light}
                scaleBarEnabled={false}
                rotateEnabled={false}
                pitchEnabled={false}
                // For Android: clip to rounded corners, and keep gestures from the parent scroll view.
                surfaceView={false}
                requestDisallowInterceptTouchEvent
                onDidFinishLoadingMap={() => setLoadResult((result) => result ?? 'loaded')}
                onMapLoadingError={() => setLoadResult((result) => result ?? 'failed')}
            >
                <Camera
                    bounds={getRouteBounds(lines)}
                    padding={CAMERA_PADDING}
                    maxZoomLevel={MAX_ZOOM_LEVEL}
                    animationMode="none"
                    animationDuration={0}
                />
                {/* Simplification would drop short segments, and leave holes in a long route. */}
                <ShapeSource id="route" shape={createRouteShape(lines)} tolerance={0}>
                    <LineLayer id="route-outline" style={OUTLINE_STYLE} />
                    <LineLayer id="route-line" style={LINE_STYLE} />
                </ShapeSource>
                <ShapeSource id="route-endpoints" shape={createMarkerShape(lines)}>
                    <CircleLayer id="route-markers" style={MARKER_STYLE} />
                </ShapeSource>
            </MapView>
            {/* Android never reports a loading error, so the fallback stays until the map has loaded. */}
            {loadResult === null && (
                <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>{fallback}</View>
            )}
        </View>
    );
}

export function createMapboxRouteMap(accessToken: string): RouteMap {
    // On Android, the telemetry call creates a map view, which throws if no token is set yet.
    void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
    return MapboxRouteMap;
}
