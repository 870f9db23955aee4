import { z } from 'zod';

/** An accepted fix, with the workout's total distance at that fix. */
export interface RecordedPoint {
    /** Epoch milliseconds. */
    t: number;
    lat: number;
    lng: number;
    accuracyM: number;
    altitudeM: number | null;
    /** The receiver's own speed; null when it reported none. */
    speedMps: number | null;
    distanceM: number;
}

export const pauseSchema = z.object({
    /** `interruption` is the time for which the app was not running. */
    kind: z.enum(['manual', 'auto', 'interruption']),
    startMs: z.number(),
    endMs: z.number(),
});
export type Pause = z.infer<typeof pauseSchema>;

/** Points and pauses are each sorted by time. Pauses do not overlap. */
export interface Track {
    points: RecordedPoint[];
    pauses: Pause[];
}

/** Splits the points at each pause during which the ground covered was not credited. */
export function splitTrackAtPauses<Point extends Pick<RecordedPoint, 't'>>(track: {
    points: Point[];
    pauses: Pause[];
}): Point[][] {
    const breaks = track.pauses.filter((pause) => pause.kind !== 'auto');
    const stretches: Point[][] = [];
    let stretch: Point[] = [];
    let breakIndex = 0;
    for (const point of track.points) {
        while (point.t > (breaks[breakIndex]?.startMs ?? Infinity)) {
            breakIndex += 1;
            stretch = [];
        }
        if (stretch.length === 0) stretches.push(stretch);
        stretch.push(point);
    }
    return stretches;
}
