import type { Offset } from '@/workout/geo';
import type { Random } from './random';

interface NoiseProfile {
    positionSigmaM: number;
    positionTauS: number;
    speedSigmaMps: number;
    speedBiasMps: number;
    accuracyM: number;
}

/** `openSky` is fitted to recordings from 2014-era phones; the noisier profiles are estimates. */
export const NOISE_PROFILES = {
    none: { positionSigmaM: 0, positionTauS: 1, speedSigmaMps: 0, speedBiasMps: 0, accuracyM: 5 },
    openSky: {
        positionSigmaM: 2.6,
        positionTauS: 11,
        speedSigmaMps: 0.3,
        speedBiasMps: -0.15,
        accuracyM: 7,
    },
    city: {
        positionSigmaM: 8,
        positionTauS: 30,
        speedSigmaMps: 0.45,
        speedBiasMps: -0.25,
        accuracyM: 16,
    },
    indoors: {
        positionSigmaM: 25,
        positionTauS: 30,
        speedSigmaMps: 1,
        speedBiasMps: 0,
        accuracyM: 65,
    },
} satisfies Record<string, NoiseProfile>;

export type NoiseName = keyof typeof NOISE_PROFILES;

const SPEED_TAU_S = 3;

/** A receiver's errors as first-order Gauss–Markov processes, advanced one second at a time. */
export class ReceiverNoise {
    positionError: Offset;
    speedErrorMps = 0;
    accuracyM: number;
    private unsmoothedError: Offset;

    constructor(
        private readonly random: Random,
        name: NoiseName,
    ) {
        const { positionSigmaM, accuracyM } = NOISE_PROFILES[name];
        this.accuracyM = accuracyM;
        this.unsmoothedError = {
            eastM: positionSigmaM * random.drawNormal(),
            northM: positionSigmaM * random.drawNormal(),
        };
        this.positionError = this.unsmoothedError;
    }

    advanceOneSecond(name: NoiseName): void {
        const { positionSigmaM, positionTauS, speedSigmaMps, accuracyM } = NOISE_PROFILES[name];
        this.unsmoothedError = {
            eastM: this.drawNextError(this.unsmoothedError.eastM, positionSigmaM, positionTauS),
            northM: this.drawNextError(this.unsmoothedError.northM, positionSigmaM, positionTauS),
        };
        this.positionError = {
            eastM: (this.positionError.eastM + this.unsmoothedError.eastM) / 2,
            northM: (this.positionError.northM + this.unsmoothedError.northM) / 2,
        };
        this.speedErrorMps = this.drawNextError(this.speedErrorMps, speedSigmaMps, SPEED_TAU_S);
        this.accuracyM = accuracyM + 0.3 * positionSigmaM * this.random.drawNormal();
    }

    private drawNextError(error: number, sigma: number, tauS: number): number {
        const correlation = Math.exp(-1 / tauS);
        return (
            correlation * error + sigma * Math.sqrt(1 - correlation ** 2) * this.random.drawNormal()
        );
    }
}
