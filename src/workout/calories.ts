import type { Activity } from '@rubato/contract';
import type { PaceSample } from './pace';
import { SEGMENT_POINT_COUNT } from './segments';

const METS: Record<Activity, number> = { walk: 3.5, jog: 7, run: 9.8, cycle: 8 };
const FAST_CYCLING_MET = 10;
const FAST_CYCLING_MPS = 6;
/** Keeps rounding from counting exactly 6 m/s as above it. */
const SPEED_TOLERANCE_MPS = 0.005;

/** Calories = MET × kg × hours, with the cycling MET chosen for each segment of the route. */
export class CalorieCounter {
    private segmentStart: PaceSample | null = null;
    private segmentPointCount = 0;

    /** `fastTimeS` is the moving time in segments above the fast cycling speed. */
    constructor(
        private readonly activity: Activity,
        public fastTimeS: number,
    ) {}

    addPoint(point: PaceSample): void {
        this.segmentStart ??= point;
        this.segmentPointCount += 1;
        if (this.segmentPointCount === SEGMENT_POINT_COUNT) this.closeSegment(point);
    }

    closeSegment(end: PaceSample): void {
        const start = this.segmentStart ?? end;
        const durationS = end.movingTimeS - start.movingTimeS;
        const speedMps = (end.distanceM - start.distanceM) / durationS;
        if (speedMps > FAST_CYCLING_MPS + SPEED_TOLERANCE_MPS)
            this.fastTimeS += Math.max(0, durationS);
        this.segmentStart = end;
        this.segmentPointCount = 1;
    }

    getCalories(weightKg: number, movingTimeS: number): number {
        const extraMet = this.activity === 'cycle' ? FAST_CYCLING_MET - METS.cycle : 0;
        return ((METS[this.activity] * movingTimeS + extraMet * this.fastTimeS) * weightKg) / 3600;
    }
}
