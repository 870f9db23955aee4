import { clamp } from '@/utils/math';
import { ChordNoise } from './chord-noise';
import { getChordM, isAfterSignalGap, type Sample } from './sample';
import { createSpan, getBendCorrectionM, type Span } from './span';

const SPEED_WINDOW_SPANS = 8;
/** After a restart the old speed keeps the weight of this many spans. */
const RESTART_SPEED_WEIGHT = 2;
/** The noise ratio at which raw steps and corrected chords count equally: 1% of the speed. */
const NEGLIGIBLE_NOISE_RATIO = 0.01 ** 2;
/** Beyond this, reflections throw positions far enough that the receiver's speed is better. */
const POOR_ACCURACY_M = 20;

/** 8 m at an accuracy of 7 m, 16 m at 16 m, and 42 m at 30 m. */
function getNominalSpanM(accuracyM: number): number {
    return 6 + accuracyM ** 2 / 25;
}

/** Receivers read low, by up to a tenth plus 0.2 m/s. */
function getMaxStepM({ fix, stepM, stepS }: Sample): number {
    return fix.speedMps ? (1.1 * fix.speedMps + 0.2) * stepS : stepM;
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
    private openSpan!: { start: Sample; pathM: number; maxPathM: number };
    private previousSpan: Span | null = null;
    private readonly noise = new ChordNoise();

    /** Continues from `sample.odometerM`, keeping what was learnt. Call it before `addSample`. */
    restartAt(sample: Sample): void {
        this.closedM = sample.odometerM;
        this.openSpan = { start: sample, pathM: 0, maxPathM: 0 };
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
        const accuracyM = Math.max(start.fix.accuracyM, sample.fix.accuracyM);
        this.openSpan.pathM += sample.stepM;
        this.openSpan.maxPathM += getMaxStepM(sample);

        if (this.isSpanComplete(chordM, sample.timeS - start.timeS, accuracyM)) {
            this.closeSpan(createSpan(start, sample, this.previousSpan), accuracyM);
            this.openSpan = { start: sample, pathM: 0, maxPathM: 0 };
            sample.odometerM = this.closedM;
        } else {
            sample.odometerM = this.closedM + this.getOpenSpanLengthM(chordM, accuracyM);
        }
    }

    private isSpanComplete(chordM: number, durationS: number, accuracyM: number): boolean {
        const nominalM = getNominalSpanM(accuracyM);
        if (!this.previousSpan) return chordM >= nominalM;
        // Closing on the chord's own length would select the fixes that noise threw furthest.
        return this.cruiseSpeedMps * durationS >= nominalM || chordM >= 2 * nominalM;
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
        const { pathM, maxPathM } = this.openSpan;
        const correctedM = chordM * Math.sqrt(1 - this.noise.ratio);
        if (accuracyM > POOR_ACCURACY_M) return clamp(maxPathM, correctedM - accuracyM, correctedM);
        return pathM + this.getChordWeight() * (correctedM - pathM);
    }
}
