import {
    CENTURY_DISTANCE_M,
    GLOBETROTTER_COUNTRY_COUNT,
    type AchievementCode,
    type AchievementProgress,
} from '@rubato/contract';
import { METERS_PER_UNIT, type Units } from '@/workout/units';
import { t } from '.';
import { formatDistance } from './format';

export function describeAchievementRule(code: AchievementCode, units: Units): string {
    return t(`achievements.rules.${code}`, {
        countryCount: GLOBETROTTER_COUNTRY_COUNT,
        distance: formatDistance(CENTURY_DISTANCE_M, units),
    });
}

/** Null for an achievement that a single workout earns. */
export function describeAchievementProgress(
    code: AchievementCode,
    { countryCount, totalDistanceM }: AchievementProgress,
    units: Units,
): { text: string; fraction: number } | null {
    if (code === 'globetrotter')
        return {
            text: t('achievements.countryProgress', {
                current: countryCount,
                target: GLOBETROTTER_COUNTRY_COUNT,
            }),
            fraction: countryCount / GLOBETROTTER_COUNTRY_COUNT,
        };
    if (code === 'century')
        return {
            text: t('achievements.distanceProgress', {
                // Rounded down, so that a locked achievement never reads as complete.
                current: Math.floor((10 * totalDistanceM) / METERS_PER_UNIT[units]) / 10,
                target: formatDistance(CENTURY_DISTANCE_M, units),
            }),
            fraction: totalDistanceM / CENTURY_DISTANCE_M,
        };
    return null;
}
