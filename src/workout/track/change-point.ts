import { getChordM, getNoiseRadiusM, type Sample } from './sample';

/** A fit that explains less of the variance than this found only noise. */
const MIN_EXPLAINED_FRACTION = 0.15;
/** Keeps the rounding error of a constant speed from looking like a change. */
const MIN_TOTAL_SQUARES = 0.1;
/** The mixes of position and receiver speed to try. The first wins a tie. */
const RECEIVER_WEIGHTS = [0, 0.75, 1];

interface StepFit {
    /** How many values precede the change. */
    index: number;
    explainedFraction: number;
}

/** The least-squares fit of two constant levels. `direction` is 1 for a rise, -1 for a fall. */
function fitStep(values: number[], direction: 1 | -1): StepFit {
    const mean = values.reduce((total, value) => total + value, 0) / values.length;
    const totalSquares = values.reduce((total, value) => total + (value - mean) ** 2, 0);
    let best: StepFit = { index: 0, explainedFraction: 0 };
    let deviationSum = 0;
    for (let index = 1; index < values.length; index += 1) {
        deviationSum += direction * (mean - values[index - 1]!);
        const explained = (deviationSum ** 2 * values.length) / (index * (values.length - index));
        const explainedFraction = explained / Math.max(MIN_TOTAL_SQUARES, totalSquares);
        // One outlier at the stationary end must not be taken for the change.
        const stationaryCount = direction === 1 ? index : values.length - index;
        const isCandidate = deviationSum > 0 && stationaryCount >= Math.min(6, values.length / 4);
        if (isCandidate && explainedFraction > best.explainedFraction) {
            best = { index, explainedFraction };
        }
    }
    return best;
}

/** Near the stop, speed is signed along the way in or out, so that noise averages to zero. */
function getStepSpeeds(samples: Sample[], direction: 1 | -1): number[] {
    const outward = direction === 1 ? samples : [...samples].reverse();
    const stop = outward[0]!;
    const reference =
        outward.find((sample) => getChordM(stop, sample) > 2 * getNoiseRadiusM(stop)) ??
        outward.at(-1)!;
    return samples.slice(1).map((sample, index) => {
        const previous = samples[index]!;
        const isNearStop =
            direction === 1 ? sample.timeS <= reference.timeS : sample.timeS > reference.timeS;
        const signedStepM =
            direction * (getChordM(previous, reference) - getChordM(sample, reference));
        return (isNearStop ? signedStepM : sample.stepM) / sample.stepS;
    });
}

/** The sample at which the speed rose (1) or fell (-1), by whichever source shows it best. */
export function findSpeedChange(samples: Sample[], direction: 1 | -1): Sample | undefined {
    const steps = samples.slice(1);
    const stepSpeeds = getStepSpeeds(samples, direction);
    const receiverSpeeds = steps.map((sample, index) => {
        // The receiver reports speed about a second late.
        const next = steps[index + 1];
        return (next && next.stepS < 1.5 ? next : sample).fix.speedMps ?? stepSpeeds[index]!;
    });
    const fits = RECEIVER_WEIGHTS.map((weight) =>
        fitStep(
            stepSpeeds.map((speed, index) => speed + weight * (receiverSpeeds[index]! - speed)),
            direction,
        ),
    );
    const fit = fits.reduce((best, next) =>
        next.explainedFraction > best.explainedFraction + 0.001 ? next : best,
    );
    return fit.explainedFraction >= MIN_EXPLAINED_FRACTION ? samples[fit.index] : undefined;
}
