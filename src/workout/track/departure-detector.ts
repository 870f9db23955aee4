import { maxBy } from 'es-toolkit/array';
import type { Offset } from '../geo';
import { findSpeedChange } from './change-point';
import { getChordM, getNoiseRadiusM, type Sample } from './sample';
import { STOP_SPEED_MPS } from './slow-interval';

/** Decides when someone who stopped has set off again. One instance serves one stop. */
export class DepartureDetector {
    private readonly center: Offset = { eastM: 0, northM: 0 };
    private readonly stopTimeS: number;
    private sampleCount = 0;

    constructor(stationarySamples: Sample[]) {
        this.stopTimeS = stationarySamples[0]!.timeS;
        stationarySamples.forEach((sample) => this.updateCenter(sample));
    }

    /** The sample at which movement began, once the latest of `samples` proves that it has. */
    findDeparture(samples: Sample[]): Sample | null {
        const latest = samples.at(-1)!;
        const radiusM = getNoiseRadiusM(latest);
        if (getChordM(this.center, latest) <= Math.max(radiusM, STOP_SPEED_MPS * latest.stepS)) {
            this.updateCenter(latest);
            return null;
        }
        const sinceStop = samples.filter((sample) => sample.timeS >= this.stopTimeS);
        return (
            findSpeedChange(sinceStop, 1) ??
            maxBy(
                sinceStop.slice(0, -1),
                (sample) => getChordM(sample, latest) + STOP_SPEED_MPS * sample.timeS,
            )!
        );
    }

    /** The centre trails by exactly the radius at the stop speed, so only a faster move escapes. */
    private updateCenter(sample: Sample): void {
        this.sampleCount += 1;
        const trailingWeight = (STOP_SPEED_MPS * sample.stepS) / getNoiseRadiusM(sample);
        const weight = Math.min(1, Math.max(1 / this.sampleCount, trailingWeight));
        this.center.eastM += weight * (sample.eastM - this.center.eastM);
        this.center.northM += weight * (sample.northM - this.center.northM);
    }
}
