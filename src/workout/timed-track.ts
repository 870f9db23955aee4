import type { RecordedPoint, Track, WorkoutSummary } from '@rubato/contract';
import { MovingClock } from './moving-clock';

export interface TimedPoint extends Pick<RecordedPoint, 't' | 'lat' | 'lng' | 'distanceM'> {
    movingTimeS: number;
}

/** The points recorded outside pauses, each with the moving time at which it was reached. */
export function getTimedPoints(
    workout: Pick<WorkoutSummary, 'startedAt'>,
    track: Track,
): TimedPoint[] {
    const clock = new MovingClock(Date.parse(workout.startedAt), track.pauses);
    return track.points
        .filter((point) => !clock.findPauseAt(point.t))
        .map(({ t, lat, lng, distanceM }) => ({
            t,
            lat,
            lng,
            distanceM,
            movingTimeS: clock.getMovingTimeS(t),
        }));
}

/** The moving time at which each of the ascending `distancesM` was reached. */
export function getTimesAtDistances(points: TimedPoint[], distancesM: number[]): number[] {
    let index = 0;
    return distancesM.map((distanceM) => {
        while (index < points.length && points[index]!.distanceM < distanceM) index += 1;
        const before = points[index - 1] ?? { distanceM: 0, movingTimeS: 0 };
        const after = points[index];
        if (!after || after.distanceM === before.distanceM) return before.movingTimeS;
        const fraction = (distanceM - before.distanceM) / (after.distanceM - before.distanceM);
        return before.movingTimeS + fraction * (after.movingTimeS - before.movingTimeS);
    });
}
