import type { RecordingRow } from '../recordings/recording';
import { SimulatedRunner, type RunnerOptions } from './runner';

export interface Leg {
    durationS: number;
    speedMps: number;
}

export interface SimulationOptions extends RunnerOptions {
    fixIntervalS?: number;
    hasSpeed?: boolean;
}

/** A recording of the legs, one after another. Each row's `referenceM` is the true distance. */
export function simulateRecording(legs: Leg[], options: SimulationOptions = {}): RecordingRow[] {
    const { fixIntervalS = 1, hasSpeed = true } = options;
    const runner = new SimulatedRunner(options);
    const createRow = (timeS: number): RecordingRow => {
        const fix = runner.getFix(timeS * 1000);
        return {
            timeS,
            arrivalS: timeS,
            fix: hasSpeed ? fix : { ...fix, speedMps: null },
            event: null,
            referenceM: runner.trueDistanceM,
        };
    };

    const rows = [createRow(0)];
    let timeS = 0;
    for (const { durationS, speedMps } of legs) {
        for (let second = 0; second < durationS; second += 1) {
            runner.advanceOneSecond(speedMps);
            timeS += 1;
            if (timeS % fixIntervalS === 0) rows.push(createRow(timeS));
        }
    }
    return rows;
}
