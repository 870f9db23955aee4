import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
    /** Uniform in [min, max). */
    drawUniform(min: number, max: number): number;
    /** Normal, with mean 0 and standard deviation 1. */
    drawNormal(): number;
}

export function createRandom(seed: number): Random {
    // Spreads consecutive seeds apart, which a linear congruential generator does not do itself.
    const source = randomLcg((seed * Math.SQRT2) % 1);
    return {
        drawUniform: (min, max) => min + (max - min) * source(),
        drawNormal: randomNormal.source(source)(),
    };
}
