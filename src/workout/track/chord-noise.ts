import { RobustVariance } from './robust-variance';
import type { Span } from './span';

const WINDOW_SPANS = 60;
/** Neighbouring chords share an error: the factor is 2/3 for white noise, 1 for a random walk. */
const MEAN_REVERSION_FACTOR = 0.75;
/** The correction that uses the ratio is first-order, and is not trusted beyond this. */
const MAX_NOISE_RATIO = 0.5;

/** Learns how noisy chords are from how much each differs from the one before. */
export class ChordNoise {
    /** The variance of a chord's sideways error, as a fraction of its squared length. */
    ratio = 0;
    private readonly alongTrack = new RobustVariance(WINDOW_SPANS);
    private readonly crossTrack = new RobustVariance(WINDOW_SPANS);

    addSpan(span: Span, accuracyM: number, cruiseSpeedMps: number): void {
        const { speedMps, previousSpeedMps, turnRad, durationS } = span;
        // Errors drift like a random walk, at a rate proportional to the reported accuracy.
        const scale = accuracyM ** 2 / durationS;
        this.alongTrack.addSquaredDeviation((speedMps - previousSpeedMps) ** 2 / 2 / scale);
        this.crossTrack.addSquaredDeviation(
            (speedMps * previousSpeedMps * (1 - Math.cos(turnRad))) / scale,
        );

        // Noise shows equally in both directions; braking and turning each inflate only one.
        const speedVariance = Math.min(this.alongTrack.value, this.crossTrack.value) * scale;
        const ratio = (MEAN_REVERSION_FACTOR * speedVariance) / cruiseSpeedMps ** 2;
        this.ratio = Math.min(MAX_NOISE_RATIO, ratio);
    }
}
