import { formatDuration, formatRate } from '@/locale/format';
import { formatGapHeadline } from '@/locale/live-text';
import { roundTo } from '@/utils/math';
import type { ReplayEvent, ReplayResult } from './replay-recording';

/** Smaller changes of rate are left out of the timeline to keep it short. */
const MIN_LISTED_RATE_CHANGE = 0.045;

/** Scripts depend on these fields: add to them, and change none. */
export function formatJson(
    file: string,
    { workout, behindS, colors, events }: ReplayResult,
): string {
    return JSON.stringify({
        file,
        distanceM: roundTo(workout.distanceM, 1),
        movingTimeS: roundTo(workout.movingTimeS, 1),
        calories: roundTo(workout.calories, 1),
        reachedTarget: workout.reachedTarget,
        behindS,
        colors,
        events,
    });
}

function selectNotableEvents(events: ReplayEvent[]): ReplayEvent[] {
    let listedRate = 1;
    return events.filter((event) => {
        if (event.kind !== 'rate') return event.kind === 'speech';
        if (Math.abs(event.value - listedRate) < MIN_LISTED_RATE_CHANGE) return false;
        listedRate = event.value;
        return true;
    });
}

export function formatTimeline(file: string, { workout, behindS, events }: ReplayResult): string {
    const lines = selectNotableEvents(events).map((event) => {
        const text =
            event.kind === 'rate' ? `music ${formatRate(event.value)}` : `“${event.value}”`;
        return `${formatDuration(event.t).padStart(9)}  ${text}`;
    });
    const totals = [
        `${Math.round(workout.distanceM)} m in ${formatDuration(workout.movingTimeS)}`,
        `${Math.round(workout.calories)} kcal`,
        formatGapHeadline(behindS),
        workout.reachedTarget ? 'target reached' : 'target not reached',
    ];
    return [file, ...lines, totals.join(' · '), ''].join('\n');
}
