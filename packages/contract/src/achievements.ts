import { z } from 'zod';
import { getLocalStartHour, type WorkoutSummary } from './workout';

export const ACHIEVEMENT_CODES = ['nightOwl', 'earlyBird', 'globetrotter', 'century'] as const;
export type AchievementCode = (typeof ACHIEVEMENT_CODES)[number];

export const GLOBETROTTER_COUNTRY_COUNT = 3;
export const CENTURY_DISTANCE_M = 100_000;

export const achievementSchema = z.object({
    code: z.enum(ACHIEVEMENT_CODES),
    /** The start of the workout that earned it, with that workout's UTC offset. */
    earnedAt: z.iso.datetime(),
    utcOffsetMin: z.int(),
    workoutId: z.uuid(),
});
export type Achievement = z.infer<typeof achievementSchema>;

export interface AchievementProgress {
    countryCount: number;
    totalDistanceM: number;
}

export function getAchievementProgress(
    workouts: Pick<WorkoutSummary, 'countryCode' | 'distanceM'>[],
): AchievementProgress {
    return {
        countryCount: new Set(workouts.flatMap((workout) => workout.countryCode ?? [])).size,
        totalDistanceM: workouts.reduce((total, workout) => total + workout.distanceM, 0),
    };
}

/** What saving `workout` earns. `progress` must already include it. */
export function findNewAchievements(
    workout: Pick<WorkoutSummary, 'id' | 'startedAt' | 'utcOffsetMin'>,
    progress: AchievementProgress,
    earnedCodes: AchievementCode[],
): Achievement[] {
    const startHour = getLocalStartHour(workout);
    const isRuleMet: Record<AchievementCode, boolean> = {
        nightOwl: startHour >= 22 || startHour < 4,
        earlyBird: startHour >= 4 && startHour < 7,
        globetrotter: progress.countryCount >= GLOBETROTTER_COUNTRY_COUNT,
        century: progress.totalDistanceM >= CENTURY_DISTANCE_M,
    };
    const { id: workoutId, startedAt: earnedAt, utcOffsetMin } = workout;
    return ACHIEVEMENT_CODES.filter((code) => isRuleMet[code] && !earnedCodes.includes(code)).map(
        (code) => ({ code, earnedAt, utcOffsetMin, workoutId }),
    );
}
