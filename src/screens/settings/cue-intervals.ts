import { t } from '@/locale';
import type { Profile } from '@/workout/profile';
import type { Units } from '@/workout/units';

type CueInterval = Pick<Profile, 'cueIntervalType' | 'cueIntervalValue'>;

export const CUE_INTERVALS: CueInterval[] = [
    { cueIntervalType: 'distance', cueIntervalValue: 0.5 },
    { cueIntervalType: 'distance', cueIntervalValue: 1 },
    { cueIntervalType: 'time', cueIntervalValue: 5 },
];

/** The member of `CUE_INTERVALS` that equals `current`, for comparison by identity. */
export function findCueInterval(current: CueInterval): CueInterval {
    const match = CUE_INTERVALS.find(
        ({ cueIntervalType, cueIntervalValue }) =>
            cueIntervalType === current.cueIntervalType &&
            cueIntervalValue === current.cueIntervalValue,
    );
    return match ?? current;
}

/** "0.5 km" or "5 min" */
export function formatCueInterval(interval: CueInterval, units: Units): string {
    return interval.cueIntervalType === 'time'
        ? t('settings.voice.minutes', { count: interval.cueIntervalValue })
        : `${interval.cueIntervalValue} ${units}`;
}
