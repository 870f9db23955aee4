import { clamp } from '@/utils/math';
import type { StepSpeed } from './step-speed-meter';
import { STOP_SPEED_MPS } from './slow-interval';

/** Half of the 20% change that the test is designed to catch soonest. */
const TOLERANCE = 0.1;
const MIN_DETECTION_S = 3;
const MAX_DETECTION_S = 60;

/** A one-sided CUSUM test for a speed that is clearly above (1) or below (-1) a reference. */
export class SpeedChangeTest {
    /** From 0, no sign of a change, to 1, a confirmed change. */
    evidence = 0;

    /** A higher `strictness` gives fewer false alarms and a proportionally longer delay. */
    constructor(
        private readonly direction: 1 | -1,
        private readonly strictness: number,
    ) {}

    addStep({ speedMps, durationS, noiseM2PerS }: StepSpeed, referenceMps: number): void {
        const toleranceMps = TOLERANCE * Math.max(STOP_SPEED_MPS, referenceMps);
        const detectionS = (this.strictness * noiseM2PerS) / toleranceMps ** 2;
        const thresholdM = toleranceMps * clamp(detectionS, MIN_DETECTION_S, MAX_DETECTION_S);
        const excessM = (this.direction * (speedMps - referenceMps) - toleranceMps) * durationS;
        this.evidence = clamp(this.evidence + excessM / thresholdM, 0, 1);
    }
}
