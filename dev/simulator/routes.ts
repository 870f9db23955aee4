import type { Random } from './random';

/** The heading, in radians clockwise from north, at a distance that never decreases. */
export type Route = (distanceM: number) => number;

const TRACK_BEND_RADIUS_M = 36.8;
const TRACK_HALF_LAP_M = 200;
const TRACK_STRAIGHT_M = TRACK_HALF_LAP_M - Math.PI * TRACK_BEND_RADIUS_M;

function createStraightRoute(): Route {
    return () => 0;
}

/** A right-angle turn, left or right, every 80 to 250 m. */
function createBlocksRoute(random: Random): Route {
    let heading = random.drawUniform(0, 2 * Math.PI);
    let nextCornerM = 0;
    return (distanceM) => {
        while (distanceM >= nextCornerM) {
            heading += random.drawUniform(0, 1) < 0.5 ? Math.PI / 2 : -Math.PI / 2;
            nextCornerM += random.drawUniform(80, 250);
        }
        return heading;
    };
}

/** Long bends with shorter ones on top; the tightest has a radius of about 20 m. */
function createWindingRoute(random: Random): Route {
    const longPhase = random.drawUniform(0, 2 * Math.PI);
    const shortPhase = random.drawUniform(0, 2 * Math.PI);
    return (distanceM) =>
        1.1 * Math.sin(distanceM / 70 + longPhase) + 0.6 * Math.sin(distanceM / 18 + shortPhase);
}

/** A gently bending loop of 5.5 km. */
function createParkRoute(): Route {
    return (distanceM) =>
        (2 * Math.PI * distanceM) / 5500 +
        0.8 * Math.sin(distanceM / 290) +
        0.4 * Math.sin(distanceM / 110);
}

function createTrackRoute(): Route {
    return (distanceM) =>
        Math.floor(distanceM / TRACK_HALF_LAP_M) * Math.PI +
        Math.max(0, (distanceM % TRACK_HALF_LAP_M) - TRACK_STRAIGHT_M) / TRACK_BEND_RADIUS_M;
}

export const ROUTE_FACTORIES = {
    straight: createStraightRoute,
    blocks: createBlocksRoute,
    winding: createWindingRoute,
    park: createParkRoute,
    track: createTrackRoute,
} satisfies Record<string, (random: Random) => Route>;

export type RouteName = keyof typeof ROUTE_FACTORIES;
