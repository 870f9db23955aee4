import type { Activity, Goal } from '@rubato/contract';
import { roundTo } from '@/utils/math';
import {
    convertToPace,
    getPaceKind,
    METERS_PER_UNIT,
    splitDuration,
    type Units,
} from '@/workout/units';
import { t } from '.';

/** "9:03" or "1:09:03" */
export function formatDuration(durationS: number): string {
    const { hours, minutes, seconds } = splitDuration(durationS);
    const padTwoDigits = (value: number) => String(value).padStart(2, '0');
    return hours > 0
        ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
        : `${minutes}:${padTwoDigits(seconds)}`;
}

/** "54 s" or "12:34", without a sign. */
export function formatGap(gapS: number): string {
    const count = Math.abs(Math.round(gapS));
    return count < 60 ? t('common.seconds', { count }) : formatDuration(count);
}

/** "5.00" */
export function formatDistanceValue(distanceM: number, units: Units): string {
    return (distanceM / METERS_PER_UNIT[units]).toFixed(2);
}

/** "5 km" or "3.11 mi" */
export function formatDistance(distanceM: number, units: Units): string {
    return `${roundTo(distanceM / METERS_PER_UNIT[units], 2)} ${units}`;
}

/** "2.35 of 5 km" */
export function formatDistanceOfTarget(distanceM: number, goal: Goal, units: Units): string {
    return t('workout.distanceOfTarget', {
        distance: formatDistanceValue(distanceM, units),
        target: formatDistance(goal.targetDistanceM, units),
    });
}

/** "6:00", or "20.0" for cycling, or a dash when unknown. */
export function formatPaceValue(speedMps: number | null, activity: Activity, units: Units): string {
    const pace = convertToPace(speedMps, activity, units);
    if (!pace) return t('common.unknownValue');
    return pace.kind === 'pace'
        ? formatDuration(pace.secondsPerUnit)
        : pace.unitsPerHour.toFixed(1);
}

/** "/km" or "km/h" */
export function formatPaceUnit(activity: Activity, units: Units): string {
    return t(`common.paceUnits.${getPaceKind(activity)}.${units}`);
}

/** "6:00 /km" or "20.0 km/h" */
export function formatPace(speedMps: number | null, activity: Activity, units: Units): string {
    return `${formatPaceValue(speedMps, activity, units)} ${formatPaceUnit(activity, units)}`;
}

/** "Pace /km" or "Speed km/h" */
export function formatPaceLabel(activity: Activity, units: Units): string {
    return t(`common.paceLabels.${getPaceKind(activity)}`, {
        unit: formatPaceUnit(activity, units),
    });
}

/** "5 km in 30:00" */
export function formatGoal(goal: Goal, units: Units): string {
    return t('workout.goal', {
        distance: formatDistance(goal.targetDistanceM, units),
        time: formatDuration(goal.targetTimeS),
    });
}

/** "0.94×" */
export function formatRate(rate: number): string {
    return `${rate.toFixed(2)}×`;
}
