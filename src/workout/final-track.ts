import {
    getMaxSpeedMps,
    splitTrackAtPauses,
    type Activity,
    type RecordedPoint,
    type Track,
} from '@rubato/contract';
import type { MovingClock } from './moving-clock';
import { splitAtRelocations } from './segments';

/**
 * The live filter holds distance back until it is sure of a departure, and then adds it at once.
 * Spreading it over the moving time in which it was earned keeps splits and best times true.
 */
function spreadHeldDistance(points: RecordedPoint[], clock: MovingClock): RecordedPoint[] {
    const spread = [...points];
    let holdIndex = 0;
    points.forEach((point, index) => {
        const hold = points[holdIndex]!;
        if (point.distanceM === hold.distanceM) return;
        for (let heldIndex = holdIndex + 1; heldIndex < index; heldIndex += 1) {
            const held = points[heldIndex]!;
            const holdTimeS = clock.getMovingTimeS(hold.t);
            const fraction =
                (clock.getMovingTimeS(held.t) - holdTimeS) /
                    (clock.getMovingTimeS(point.t) - holdTimeS) || 0;
            spread[heldIndex] = {
                ...held,
                distanceM: Math.min(
                    point.distanceM,
                    hold.distanceM + fraction * (point.distanceM - hold.distanceM),
                ),
            };
        }
        holdIndex = index;
    });
    return spread;
}

/** The track to keep for a workout that ended at `endMs`. */
export function createFinalTrack(
    activity: Activity,
    livePoints: RecordedPoint[],
    clock: MovingClock,
    endMs: number,
): Track {
    const pauses = clock.listPausesUntil(endMs);
    const points = splitTrackAtPauses({ points: livePoints.filter(({ t }) => t <= endMs), pauses })
        .flatMap((stretch) => splitAtRelocations(stretch, getMaxSpeedMps(activity)))
        .flatMap((stretch) => spreadHeldDistance(stretch, clock));
    return { points, pauses };
}
