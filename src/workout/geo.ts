const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export interface Position {
    lat: number;
    lng: number;
}

export interface Offset {
    eastM: number;
    northM: number;
}

function wrapLongitude(degrees: number): number {
    return degrees - 360 * Math.round(degrees / 360);
}

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Position, to: Position): number {
    const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
    const sinHalfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
    const cosLats = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
    const haversine = sinHalfLat ** 2 + cosLats * sinHalfLng ** 2;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The offset on a plane tangent at `from`. Accurate over a few kilometres. */
export function getOffset(from: Position, to: Position): Offset {
    const metersPerDegreeEast = METERS_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE);
    return {
        eastM: wrapLongitude(to.lng - from.lng) * metersPerDegreeEast,
        northM: (to.lat - from.lat) * METERS_PER_DEGREE,
    };
}

/** The inverse of `getOffset`. */
export function addOffset(from: Position, { eastM, northM }: Offset): Position {
    const metersPerDegreeEast = METERS_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE);
    return {
        lat: from.lat + northM / METERS_PER_DEGREE,
        lng: wrapLongitude(from.lng + eastM / metersPerDegreeEast),
    };
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
    const { eastM, northM } = getOffset(from, to);
    return addOffset(from, { eastM: eastM * fraction, northM: northM * fraction });
}
