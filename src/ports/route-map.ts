import type { ComponentType, ReactNode } from 'react';

export type LngLat = [lng: number, lat: number];

export interface RouteLine {
    segmentColor: 'green' | 'yellow' | 'red';
    coordinates: LngLat[];
}

export interface RouteMapProps {
    /** In workout order and never empty. The start and end marks go at its two ends. */
    lines: RouteLine[];
    colorScheme: 'dark' | 'light';
    /** Shown instead of the map when it cannot load, as when offline with no cached tiles. */
    fallback: ReactNode;
}

/** Fills its parent. */
export type RouteMap = ComponentType<RouteMapProps>;
