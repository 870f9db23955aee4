import { getTurnCosine, type Sample } from './sample';

/** The steps since the last span closed. */
export class OpenSpan {
    pathM = 0;
    /** The most ground that the receiver's own speed allows. */
    receiverLimitM = 0;
    /** One reversal of direction is a U-turn; more than one in a span is noise. */
    reversalCount = 0;
    lastReversalS = -Infinity;
    private last: Sample;

    constructor(
        readonly start: Sample,
        private beforeLast = start,
    ) {
        this.last = start;
    }

    addSample(sample: Sample): void {
        const { beforeLast, last } = this;
        const { fix, stepM, stepS } = sample;
        this.pathM += stepM;
        // Receivers read low, by up to a tenth plus 0.2 m/s.
        this.receiverLimitM += fix.speedMps ? (1.1 * fix.speedMps + 0.2) * stepS : stepM;

        if (getTurnCosine(beforeLast, last, sample) < -0.1) {
            this.reversalCount += 1;
            this.lastReversalS = sample.timeS;
        }
        this.beforeLast = last;
        this.last = sample;
    }

    createNext(): OpenSpan {
        return new OpenSpan(this.last, this.beforeLast);
    }
}
