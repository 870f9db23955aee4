import type { RouteMap } from '@/ports/route-map';

export function createRouteMap(): RouteMap | null {
    // Without a token Mapbox is not linked, and importing it would throw.
    if (process.env.EXPO_PUBLIC_MAPBOX_TOKEN) {
        // eslint-disable-next-line @typescript-eslint/no-require-imports
        const mapbox: typeof import('./mapbox-route-map') = require('./mapbox-route-map');
        return mapbox.createMapboxRouteMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN);
    }
    return null;
}
