import type { LngLat, RouteLine } from '@/ports/route-map';
import { FILLS } from '@/theme/tokens';

export function createRouteShape(lines: RouteLine[]): GeoJSON.FeatureCollection {
    return {
        type: 'FeatureCollection',
        features: lines
            // GeoJSON requires two positions for a line.
            .filter(({ coordinates }) => coordinates.length >= 2)
            .map(({ segmentColor, coordinates }) => ({
                type: 'Feature',
                properties: { color: FILLS[segmentColor] },
                geometry: { type: 'LineString', coordinates },
            })),
    };
}

export function createMarkerShape(lines: RouteLine[]): GeoJSON.FeatureCollection {
    const endpoints = [lines[0]?.coordinates[0], lines.at(-1)?.coordinates.at(-1)];
    return {
        type: 'FeatureCollection',
        features: endpoints
            .filter((coordinates) => coordinates !== undefined)
            .map((coordinates, index) => ({
                type: 'Feature',
                properties: { isStart: index === 0 },
                geometry: { type: 'Point', coordinates },
            })),
    };
}

export function getRouteBounds(lines: RouteLine[]): { ne: LngLat; sw: LngLat } {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const { coordinates } of lines) {
        for (const [lng, lat] of coordinates) {
            west = Math.min(west, lng);
            south = Math.min(south, lat);
            east = Math.max(east, lng);
            north = Math.max(north, lat);
        }
    }
    return { ne: [east, north], sw: [west, south] };
}
