import { SpeedChangeTest } from './speed-change-test';
import type { StepSpeed } from './step-speed-meter';

const STEADY_WINDOW_S = 30;
const MIN_DURATION_S = 3;
const STRICTNESS = 1.9;

interface ChangeCandidate {
    test: SpeedChangeTest;
    /** The mean speed before the change began. */
    referenceMps: number;
    distanceM: number;
    durationS: number;
}

/** The speed to show: a long, steady average that restarts when the speed really changes. */
export class CurrentSpeed {
    private meanMps = 0;
    private durationS = 0;
    private candidates: ChangeCandidate[] = [];

    constructor() {
        this.restartAverage(0, 0);
    }

    get speedMps(): number | null {
        return this.durationS >= MIN_DURATION_S ? this.meanMps : null;
    }

    addStep(step: StepSpeed): void {
        if (this.speedMps !== null) {
            this.candidates.forEach((candidate) => this.extendCandidate(candidate, step));
        }
        const change = this.candidates.find(({ test }) => test.evidence === 1);
        if (change) {
            this.restartAverage(change.distanceM / change.durationS, MIN_DURATION_S);
            return;
        }
        this.durationS = Math.min(STEADY_WINDOW_S, this.durationS + step.durationS);
        this.meanMps += (step.durationS / this.durationS) * (step.speedMps - this.meanMps);
    }

    private extendCandidate(candidate: ChangeCandidate, step: StepSpeed): void {
        if (candidate.test.evidence === 0) {
            Object.assign(candidate, { referenceMps: this.meanMps, distanceM: 0, durationS: 0 });
        }
        candidate.test.addStep(step, candidate.referenceMps);
        candidate.distanceM += step.speedMps * step.durationS;
        candidate.durationS += step.durationS;
    }

    private restartAverage(meanMps: number, durationS: number): void {
        this.meanMps = meanMps;
        this.durationS = durationS;
        this.candidates = ([1, -1] as const).map((direction) => ({
            test: new SpeedChangeTest(direction, STRICTNESS),
            referenceMps: meanMps,
            distanceM: 0,
            durationS: 0,
        }));
    }
}
