import type { Fix } from '@/workout/fix';
import { addOffset, type Position } from '@/workout/geo';
import { NOISE_PROFILES, ReceiverNoise, type NoiseName } from './noise';
import { createRandom } from './random';
import { ROUTE_FACTORIES, type Route, type RouteName } from './routes';

export const LONDON: Position = { lat: 51.5073, lng: -0.1657 };

const INTEGRATION_STEP_COUNT = 10;

export interface RunnerOptions {
    seed?: number;
    route?: RouteName;
    noise?: NoiseName;
    origin?: Position;
}

/** A person moving along a route, and the receiver that observes them. */
export class SimulatedRunner {
    noiseName: NoiseName;
    position: Position;
    trueDistanceM = 0;
    private readonly route: Route;
    private readonly noise: ReceiverNoise;
    private speedMps: number | null = null;
    /** The receiver reports speed one second late. */
    private delayedSpeedMps: number | null = null;

    constructor({
        seed = 1,
        route = 'straight',
        noise = 'none',
        origin = LONDON,
    }: RunnerOptions = {}) {
        const random = createRandom(seed);
        this.noiseName = noise;
        this.position = origin;
        this.route = ROUTE_FACTORIES[route](random);
        this.noise = new ReceiverNoise(random, noise);
    }

    advanceOneSecond(speedMps: number): void {
        const stepM = speedMps / INTEGRATION_STEP_COUNT;
        for (let index = 0; index < INTEGRATION_STEP_COUNT; index += 1) {
            const heading = this.route(this.trueDistanceM + stepM / 2);
            const offset = { eastM: stepM * Math.sin(heading), northM: stepM * Math.cos(heading) };
            this.position = addOffset(this.position, offset);
            this.trueDistanceM += stepM;
        }
        this.delayedSpeedMps = this.speedMps ?? speedMps;
        this.speedMps = speedMps;
        this.noise.advanceOneSecond(this.noiseName);
    }

    getFix(t: number): Fix {
        const errorMps = this.noise.speedErrorMps + NOISE_PROFILES[this.noiseName].speedBiasMps;
        return {
            t,
            ...addOffset(this.position, this.noise.positionError),
            accuracyM: this.noise.accuracyM,
            altitudeM: 25 + 8 * Math.sin(this.trueDistanceM / 300),
            speedMps:
                this.delayedSpeedMps === null ? null : Math.max(0, this.delayedSpeedMps + errorMps),
        };
    }
}
