import {
    getLocalStartHour,
    type Activity,
    type WorkoutStart,
    type WorkoutSummary,
} from '@rubato/contract';
import { getMarginS, getOutcome } from '@/workout/pace';
import type { Units } from '@/workout/units';
import { t } from '.';
import { formatDistance, formatDistanceOfTarget, formatGap } from './format';

function getPeriodOfDay(hour: number) {
    if (hour < 4 || hour >= 22) return 'night';
    if (hour < 12) return 'morning';
    return hour < 17 ? 'afternoon' : 'evening';
}

/** "Morning run" */
export function getDefaultTitle(activity: Activity, start: WorkoutStart): string {
    return t('workout.defaultTitle', {
        period: t(`workout.periods.${getPeriodOfDay(getLocalStartHour(start))}`),
        activity: t(`workout.activityNouns.${activity}`),
    });
}

/** "5 km · 12 s inside your goal" */
export function describeResult(workout: WorkoutSummary, units: Units): string {
    if (getOutcome(workout) === 'unfinished')
        return formatDistanceOfTarget(workout.distanceM, workout, units);
    const marginS = getMarginS(workout, workout.movingTimeS);
    const values = {
        distance: formatDistance(workout.targetDistanceM, units),
        gap: formatGap(marginS),
    };
    if (marginS === 0) return t('workout.results.exact', values);
    return t(marginS > 0 ? 'workout.results.inside' : 'workout.results.over', values);
}
