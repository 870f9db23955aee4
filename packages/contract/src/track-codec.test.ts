import fc from 'fast-check';
import {
    decodeTrack,
    encodeChunk,
    encodedTrackSchema,
    encodeTrack,
    POINTS_PER_CHUNK,
    trackChunkSchema,
} from './track-codec';

const POINT = { t: 0, lat: 52, lng: 13, accuracyM: 5, altitudeM: null, speedMps: 3, distanceM: 0 };

function roundTripTrack(track) {
    return decodeTrack(encodedTrackSchema.parse(JSON.parse(JSON.stringify(encodeTrack(track)))));
}

function createScaledArbitrary(min, max, scale) {
    return fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
}

test('round-trips values at the stored precision exactly', () => {
    const pointArbitrary = fc.record({
        t: fc.integer({ min: 0, max: 4e12 }),
        lat: createScaledArbitrary(-90, 90, 1e7),
        lng: createScaledArbitrary(-180, 180, 1e7),
        accuracyM: createScaledArbitrary(0, 30, 10),
        altitudeM: fc.option(createScaledArbitrary(-400, 9000, 10)),
        speedMps: fc.option(createScaledArbitrary(0, 25, 100)),
        distanceM: createScaledArbitrary(0, 200_000, 100),
    });
    const pauses = [{ kind: 'manual', startMs: 1, endMs: 2 }];
    fc.assert(
        fc.property(
            fc.array(pointArbitrary, { maxLength: 3 * POINTS_PER_CHUNK, size: 'max' }),
            (points) => {
                expect(roundTripTrack({ points, pauses })).toEqual({ points, pauses });
            },
        ),
    );
});

test('does not accumulate rounding errors', () => {
    const points = Array.from({ length: 51 }, (_, index) => ({
        ...POINT,
        distanceM: index * 1.004,
    }));
    expect(roundTripTrack({ points, pauses: [] }).points.at(-1).distanceM).toBe(50.2);
});

test.each([[undefined], [[]], [[1.5]], [[null]], ['1']])('rejects the lat column %j', (lat) => {
    expect(trackChunkSchema.safeParse({ ...encodeChunk([POINT]), lat }).success).toBe(false);
});
