import {
    findNewAchievements,
    type Achievement,
    type AchievementCode,
    type AchievementProgress,
    type WorkoutSummary,
} from '@rubato/contract';
import type { Knex } from 'knex';
import { enqueueMirrorJobs } from '../game-network/players';

type AchievementRow = Omit<Achievement, 'earnedAt'> & { earnedAt: Date };

export async function listAchievements(db: Knex, userId: string): Promise<Achievement[]> {
    const rows: AchievementRow[] = await db('achievements')
        .where({ user_id: userId })
        .orderBy(['earned_at', 'code'])
        .select(
            'code',
            'earned_at as earnedAt',
            'utc_offset_min as utcOffsetMin',
            'workout_id as workoutId',
        );
    return rows.map((row) => ({ ...row, earnedAt: row.earnedAt.toISOString() }));
}

/** For each code, the earliest `earnedAt` is kept. */
export async function storeAchievements(
    trx: Knex.Transaction,
    userId: string,
    achievements: Achievement[],
): Promise<void> {
    let changeCount = 0;
    for (const { code, earnedAt, utcOffsetMin, workoutId } of achievements) {
        const changedRows = await trx('achievements')
            .insert({
                user_id: userId,
                code,
                earned_at: new Date(earnedAt),
                utc_offset_min: utcOffsetMin,
                workout_id: workoutId,
            })
            .onConflict(['user_id', 'code'])
            .merge()
            .whereRaw('excluded.earned_at < achievements.earned_at')
            .returning('code');
        changeCount += changedRows.length;
    }
    if (changeCount > 0) await enqueueMirrorJobs(trx, userId);
}

/** Stores what `workout` earns. It must already be in `workouts`. */
export async function awardAchievements(
    trx: Knex.Transaction,
    userId: string,
    workout: WorkoutSummary,
): Promise<void> {
    const { earnedCodes, ...progress } = await trx('workouts')
        .where({ user_id: userId })
        .first<AchievementProgress & { earnedCodes: AchievementCode[] }>(
            trx.raw('array(select code from achievements where user_id = ?) as "earnedCodes"', [
                userId,
            ]),
            trx.raw(`count(distinct summary->>'countryCode')::integer as "countryCount"`),
            trx.raw(`sum((summary->'distanceM')::float8) as "totalDistanceM"`),
        );
    await storeAchievements(trx, userId, findNewAchievements(workout, progress, earnedCodes));
}
