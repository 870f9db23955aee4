import {
    encodeTrack,
    WORKOUT_FORMAT_VERSION,
    type CloudWorkout,
    type Score,
    type Track,
    type WorkoutSummary,
} from '@rubato/contract';
import { randomUUID } from 'node:crypto';

const SPEED_MPS = 2.3;
const METRES_PER_DEGREE = 111_195;

/** One point a second. The noise makes it as large and as hard to compress as a recording. */
function createTrack(startMs: number, durationS: number): Track {
    const points = Array.from({ length: durationS + 1 }, (_, second) => ({
        t: startMs + second * 1000,
        lat: 52 + (second * SPEED_MPS + Math.random()) / METRES_PER_DEGREE,
        lng: 13 + (Math.random() * 5) / METRES_PER_DEGREE,
        accuracyM: 4 + Math.random() * 8,
        altitudeM: 40 + Math.random() * 3,
        speedMps: SPEED_MPS + Math.random() - 0.5,
        distanceM: second * SPEED_MPS + Math.random(),
    }));
    return { points, pauses: [] };
}

export function createUpload(overrides: Partial<WorkoutSummary> = {}): CloudWorkout {
    const { startedAt = '2026-05-01T12:00:00.000Z', movingTimeS = 120 } = overrides;
    const endedAt = new Date(Date.parse(startedAt) + movingTimeS * 1000).toISOString();
    return {
        formatVersion: WORKOUT_FORMAT_VERSION,
        summary: {
            id: randomUUID(),
            activity: 'run',
            targetDistanceM: 5000,
            targetTimeS: 1800,
            startedAt,
            endedAt,
            utcOffsetMin: 0,
            movingTimeS,
            distanceM: movingTimeS * SPEED_MPS,
            calories: movingTimeS / 5,
            reachedTarget: false,
            title: 'Lunch run',
            notes: '',
            countryCode: 'DE',
            titleUpdatedAt: endedAt,
            notesUpdatedAt: endedAt,
            ...overrides,
        },
        track: encodeTrack(createTrack(Date.parse(startedAt), movingTimeS)),
    };
}

export function createScore(overrides: Partial<Score> = {}): Score {
    return {
        workoutId: randomUUID(),
        activity: 'run',
        distanceM: 5000,
        movingTimeS: 7200,
        best5kS: null,
        best10kS: null,
        ...overrides,
    };
}
