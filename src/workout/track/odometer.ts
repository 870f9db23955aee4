import { clamp } from '@/utils/math';
import { ChordNoise } from './chord-noise';
import { OpenSpan } from './open-span';
import { getChordM, isAfterSignalGap, type Sample } from './sample';
import { createSpan, getBendCorrectionM, type Span } from './span';

const SPEED_WINDOW_SPANS = 8;
/** After a restart the old speed keeps the weight of this many spans. */
const RESTART_SPEED_WEIGHT = 2;
/** The noise ratio at which raw steps and corrected chords count equally: 1% of the speed. */
const NEGLIGIBLE_NOISE_RATIO = 0.01 ** 2;
/** Above this noise ratio, steps reverse direction even while moving. */
const REVERSING_NOISE_RATIO = 0.01;
const JITTER_HOLD_S = 4;
/** Beyond this, reflections throw positions far enough that the receiver's speed is better. */
const POOR_ACCURACY_M = 20;

/** 8 m at an accuracy of 7 m, 16 m at 16 m, and 42 m at 30 m. */
function getNominalSpanM(accuracyM: number): number {
    return 6 + accuracyM ** 2 / 25;
}

/**
 * Measures the path of someone who is moving. It adds up chords about as long as the fixes are
 * accurate, takes off what noise adds to a chord, and puts back what a chord cuts off a bend.
 * With no measurable noise it adds up the raw steps, which is exact.
 */
export class Odometer {
    /** The mean speed over the last few spans; 0 until one has closed. */
    cruiseSpeedMps = 0;
    private speedWeight = 0;
    private closedM = 0;
    private openSpan!: OpenSpan;
    private previousSpan: Span | null = null;
    private readonly noise = new ChordNoise();

    /** Continues from `sample.odometerM`, keeping what was learnt. Call it before `addSample`. */
    restartAt(sample: Sample): void {
        this.closedM = sample.odometerM;
        this.openSpan = new OpenSpan(sample);
        this.speedWeight = Math.min(this.speedWeight, RESTART_SPEED_WEIGHT);
        this.previousSpan = null;
    }

    /** Sets `sample.odometerM`. Noise can make the reading dip from one sample to the next. */
    addSample(sample: Sample): void {
        if (isAfterSignalGap(sample)) {
            sample.odometerM += sample.stepM;
            this.restartAt(sample);
            return;
        }
        const { start } = this.openSpan;
        const chordM = getChordM(start, sample);
        const accuracyM = Math.max(start.accuracyM, sample.accuracyM);
        this.openSpan.addSample(sample);

        if (this.isSpanComplete(chordM, sample.timeS, accuracyM)) {
            this.closeSpan(createSpan(start, sample, this.previousSpan), accuracyM);
            this.openSpan = this.openSpan.createNext();
            sample.odometerM = this.closedM;
        } else {
            sample.odometerM = this.closedM + this.getOpenSpanLengthM(chordM, accuracyM);
        }
    }

    private isSpanComplete(chordM: number, timeS: number, accuracyM: number): boolean {
        const { start, lastReversalS } = this.openSpan;
        const nominalM = getNominalSpanM(accuracyM);
        if (chordM >= 2 * nominalM) return true;
        // Reversals that the known noise cannot explain suggest jitter around a stop.
        const isJittering =
            timeS - lastReversalS < JITTER_HOLD_S && this.noise.ratio < REVERSING_NOISE_RATIO;
        if (isJittering) return false;
        // Closing on the chord's own length would select the fixes that noise threw furthest.
        const expectedM = this.previousSpan ? this.cruiseSpeedMps * (timeS - start.timeS) : chordM;
        return expectedM >= nominalM;
    }

    private closeSpan(span: Span, accuracyM: number): void {
        this.speedWeight = Math.min(this.speedWeight + 1, SPEED_WINDOW_SPANS);
        this.cruiseSpeedMps += (span.speedMps - this.cruiseSpeedMps) / this.speedWeight;
        if (this.previousSpan) {
            this.noise.addSpan(span, accuracyM, this.cruiseSpeedMps);
            this.closedM += this.getChordWeight() * getBendCorrectionM(this.previousSpan, span);
        }
        this.closedM += this.getOpenSpanLengthM(span.chordM, accuracyM);
        this.previousSpan = span;
    }

    private getChordWeight(): number {
        return this.noise.ratio / (this.noise.ratio + NEGLIGIBLE_NOISE_RATIO);
    }

    private getOpenSpanLengthM(chordM: number, accuracyM: number): number {
        const { pathM, receiverLimitM, reversalCount } = this.openSpan;
        const correctedM = chordM * Math.sqrt(1 - this.noise.ratio);
        if (accuracyM > POOR_ACCURACY_M)
            return clamp(receiverLimitM, correctedM - accuracyM, correctedM);
        if (reversalCount > 1) return correctedM;
        return pathM + this.getChordWeight() * (correctedM - pathM);
    }
}
