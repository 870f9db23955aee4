import { useState } from 'react';
import { useServices } from '@/hooks/use-services';
import { createRouteLines, type ColoredLine } from '@/workout/route-lines';
import { createSegments } from '@/workout/segments';
import { getTimedPoints, type TimedPoint } from '@/workout/timed-track';
import type { Workout } from '@/workout/workout';

/** Reads the track once per mount: an edit replaces `workout`, but never changes its track. */
export function useWorkoutTrack(workout: Workout): { points: TimedPoint[]; lines: ColoredLine[] } {
    const { history } = useServices();
    const [workoutTrack] = useState(() => {
        const track = history.readTrack(workout);
        const points = getTimedPoints(workout, track);
        return { points, lines: createRouteLines(createSegments(workout, points, track.pauses)) };
    });
    return workoutTrack;
}
