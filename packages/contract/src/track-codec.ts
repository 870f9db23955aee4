import { z } from 'zod';
import { pauseSchema, type RecordedPoint, type Track } from './track';

export const POINTS_PER_CHUNK = 60;

/** Stored integer = value × scale. Changing a scale changes the stored format. */
const SCALES = {
    t: 1,
    lat: 1e7,
    lng: 1e7,
    accuracyM: 10,
    altitudeM: 10,
    speedMps: 100,
    distanceM: 100,
} as const;

// One check per column: a schema per value would take seconds for a 24-hour track on a phone.
const columnSchema = z.custom<number[]>(
    (column) => Array.isArray(column) && column.every(Number.isSafeInteger),
    'Expected an array of integers',
);
const nullableColumnSchema = z.custom<(number | null)[]>(
    (column) =>
        Array.isArray(column) &&
        column.every((value) => value === null || Number.isSafeInteger(value)),
    'Expected an array of integers or nulls',
);

/** Each column holds scaled integers: the first value, then differences from the previous one. */
export const trackChunkSchema = z
    .object({
        t: columnSchema,
        lat: columnSchema,
        lng: columnSchema,
        accuracyM: columnSchema,
        altitudeM: nullableColumnSchema,
        speedMps: nullableColumnSchema,
        distanceM: columnSchema,
    })
    .refine(
        (chunk) => Object.values(chunk).every((column) => column.length === chunk.t.length),
        'All columns of a chunk must have the same length',
    );
export type TrackChunk = z.infer<typeof trackChunkSchema>;

export const encodedTrackSchema = z.object({
    chunks: z.array(trackChunkSchema),
    pauses: z.array(pauseSchema),
});
export type EncodedTrack = z.infer<typeof encodedTrackSchema>;

function encodeColumn<Field extends keyof RecordedPoint>(points: RecordedPoint[], field: Field) {
    let previous = 0;
    return points.map((point) => {
        const value = point[field];
        if (value === null) return null;
        const delta = Math.round(value * SCALES[field]) - previous;
        previous += delta;
        return delta;
    }) as RecordedPoint[Field][];
}

function decodeColumn<Value extends number | null>(deltas: Value[], scale: number) {
    let total = 0;
    return deltas.map((delta) => {
        if (delta === null) return null;
        total += delta;
        return total / scale;
    }) as Value[];
}

export function encodeChunk(points: RecordedPoint[]): TrackChunk {
    return {
        t: encodeColumn(points, 't'),
        lat: encodeColumn(points, 'lat'),
        lng: encodeColumn(points, 'lng'),
        accuracyM: encodeColumn(points, 'accuracyM'),
        altitudeM: encodeColumn(points, 'altitudeM'),
        speedMps: encodeColumn(points, 'speedMps'),
        distanceM: encodeColumn(points, 'distanceM'),
    };
}

export function decodeChunk(chunk: TrackChunk): RecordedPoint[] {
    const lat = decodeColumn(chunk.lat, SCALES.lat);
    const lng = decodeColumn(chunk.lng, SCALES.lng);
    const accuracyM = decodeColumn(chunk.accuracyM, SCALES.accuracyM);
    const altitudeM = decodeColumn(chunk.altitudeM, SCALES.altitudeM);
    const speedMps = decodeColumn(chunk.speedMps, SCALES.speedMps);
    const distanceM = decodeColumn(chunk.distanceM, SCALES.distanceM);
    return decodeColumn(chunk.t, SCALES.t).map((t, index) => ({
        t,
        lat: lat[index]!,
        lng: lng[index]!,
        accuracyM: accuracyM[index]!,
        altitudeM: altitudeM[index] ?? null,
        speedMps: speedMps[index] ?? null,
        distanceM: distanceM[index]!,
    }));
}

export function encodeTrack({ points, pauses }: Track): EncodedTrack {
    const chunks: TrackChunk[] = [];
    for (let index = 0; index < points.length; index += POINTS_PER_CHUNK) {
        chunks.push(encodeChunk(points.slice(index, index + POINTS_PER_CHUNK)));
    }
    return { chunks, pauses };
}

export function decodeTrack({ chunks, pauses }: EncodedTrack): Track {
    return { points: chunks.flatMap(decodeChunk), pauses };
}
