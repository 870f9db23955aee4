import type { AcceptedFix } from '../fix';
import { CurrentSpeed } from './current-speed';
import { DepartureDetector } from './departure-detector';
import { JitterMeter } from './jitter-meter';
import { Odometer } from './odometer';
import {
    createSample,
    getChordM,
    getNoiseRadiusM,
    isAfterSignalGap,
    MIN_NOISE_RADIUS_M,
    type Sample,
} from './sample';
import { findSlowInterval, resemblesStop } from './slow-interval';
import { StepSpeedMeter, type StepSpeed } from './step-speed-meter';
import { confirmStop } from './stop-detector';

/** How far back a stop or a departure can be dated. It bounds the work per fix. */
const HISTORY_S = 60;
const ORIGIN = { eastM: 0, northM: 0 };

/** A stop or a departure is recognised some seconds late, and dated back to `atMs`. */
export type FilterEvent =
    { kind: 'moved'; step: StepSpeed } | { kind: 'stopped' | 'departed'; atMs: number };

interface Stop {
    detector: DepartureDetector;
    /** Distance resumes from here. */
    anchor: Sample;
}

/** Turns accepted fixes into distance, current speed, stops and departures. */
export class TrackFilter {
    mayBeStopped = false;
    private samples: Sample[] = [];
    private stop: Stop | null = null;
    private startsStationary = false;
    private currentSpeed = new CurrentSpeed();
    private readonly odometer = new Odometer();
    private readonly jitterMeter = new JitterMeter();
    private readonly stepSpeedMeter = new StepSpeedMeter();

    /** `distanceM` never falls. */
    constructor(public distanceM: number) {}

    get speedMps(): number | null {
        return this.currentSpeed.speedMps;
    }

    /** The way to the next fix earns no distance. */
    startStretch({ isStationary }: { isStationary: boolean }): void {
        this.samples = [];
        this.startsStationary = isStationary;
        this.currentSpeed = new CurrentSpeed();
    }

    addFix(fix: AcceptedFix): FilterEvent | null {
        const sample = createSample(fix, this.samples.at(-1), this.jitterMeter.inferredAccuracyM);
        this.samples.push(sample);
        while ((this.samples[1]?.timeS ?? Infinity) <= sample.timeS - HISTORY_S)
            this.samples.shift();

        if (this.samples.length === 1) return this.addFirstSample(sample);
        if (this.stop) return this.addStationarySample(sample, this.stop);
        if (isAfterSignalGap(sample)) return this.bridgeSignalGap(sample);
        return this.addMovingSample(sample);
    }

    private addFirstSample(sample: Sample): null {
        sample.odometerM = this.distanceM;
        this.odometer.restartAt(sample);
        this.stop = this.startsStationary
            ? { detector: new DepartureDetector([sample]), anchor: sample }
            : null;
        return null;
    }

    private bridgeSignalGap(sample: Sample): null {
        this.odometer.addSample(sample);
        this.currentSpeed = new CurrentSpeed();
        this.publishDistance(sample.odometerM);
        return null;
    }

    private addMovingSample(sample: Sample): FilterEvent {
        const previousOdometerM = sample.odometerM;
        this.odometer.addSample(sample);
        this.jitterMeter.addSample(sample);

        const { jitterMps } = this.jitterMeter;
        const { cruiseSpeedMps } = this.odometer;
        const interval = findSlowInterval(this.samples, cruiseSpeedMps);
        const anchor =
            interval && confirmStop({ samples: this.samples, interval, cruiseSpeedMps, jitterMps });
        if (anchor) {
            const detector = new DepartureDetector(
                this.samples.slice(this.samples.indexOf(anchor)),
            );
            this.stop = { detector, anchor };
            this.currentSpeed = new CurrentSpeed();
            return { kind: 'stopped', atMs: anchor.fix.t };
        }

        // Published distance cannot be taken back, so what may be a stop earns only a straight line.
        this.mayBeStopped =
            interval !== null && resemblesStop(interval, cruiseSpeedMps, getNoiseRadiusM(sample));
        const from = interval && this.mayBeStopped ? interval.start : sample;
        this.publishDistance(Math.min(sample.odometerM, from.odometerM + getChordM(from, sample)));

        const step = this.stepSpeedMeter.measureStep(sample, sample.odometerM - previousOdometerM);
        this.currentSpeed.addStep(step);
        return { kind: 'moved', step };
    }

    private addStationarySample(sample: Sample, stop: Stop): FilterEvent | null {
        const departure = stop.detector.findDeparture(this.samples);
        if (departure) {
            this.resumeOdometer(stop.anchor, departure);
            return { kind: 'departed', atMs: departure.fix.t };
        }
        // Someone creeping along below the stop speed still covers ground.
        if (getChordM(stop.anchor, sample) > 2 * getNoiseRadiusM(sample)) {
            sample.odometerM = stop.anchor.odometerM + getChordM(stop.anchor, sample);
            stop.anchor = sample;
            this.publishDistance(sample.odometerM);
        }
        return null;
    }

    /** Measures the way since the departure as if the stop had been cut out of the track. */
    private resumeOdometer(anchor: Sample, departure: Sample): void {
        const movingFixes = this.samples
            .slice(this.samples.indexOf(departure) + 1)
            .map(({ fix }) => fix);
        const start = {
            ...anchor,
            timeS: departure.timeS,
            fix: { ...anchor.fix, t: departure.fix.t },
        };
        this.stop = null;
        this.samples = [start];
        this.odometer.restartAt(start);
        for (const fix of movingFixes) {
            const sample = createSample(
                fix,
                this.samples.at(-1),
                this.jitterMeter.inferredAccuracyM,
            );
            this.odometer.addSample(sample);
            this.samples.push(sample);
        }
        this.publishDistance(this.samples.at(-1)!.odometerM);
    }

    private publishDistance(estimateM: number): void {
        // Until the start is left behind, movement cannot be told from noise.
        if (this.distanceM === 0 && getChordM(ORIGIN, this.samples.at(-1)!) < MIN_NOISE_RADIUS_M)
            return;
        this.distanceM = Math.max(this.distanceM, estimateM);
    }
}
