import {
    WORKOUT_PAGE_SIZE,
    type CloudWorkout,
    type WorkoutChange,
    type WorkoutPage,
    type WorkoutSummary,
} from '@rubato/contract';
import type { Knex } from 'knex';
import { ApiError } from '../http/api-error';
import { listAchievements } from './achievements';
import { decompressTrack } from './track-compression';

interface WorkoutRow {
    id: string;
    summary: WorkoutSummary | null;
}

export function createChange({ id, summary }: WorkoutRow): WorkoutChange {
    return summary ? { state: 'stored', id, summary } : { state: 'deleted', id };
}

/** The cursor is the last revision that the caller has seen. */
export async function getWorkoutPage(db: Knex, userId: string, cursor = '0'): Promise<WorkoutPage> {
    const rows: (WorkoutRow & { revision: number })[] = await db('workouts')
        .where({ user_id: userId })
        .where('revision', '>', cursor)
        .orderBy('revision')
        .limit(WORKOUT_PAGE_SIZE + 1)
        .select('id', 'summary', 'revision');
    const pageRows = rows.slice(0, WORKOUT_PAGE_SIZE);
    return {
        changes: pageRows.map(createChange),
        achievements: await listAchievements(db, userId),
        cursor: String(pageRows.at(-1)?.revision ?? cursor),
        hasMore: rows.length > pageRows.length,
    };
}

export async function getWorkout(db: Knex, userId: string, id: string): Promise<CloudWorkout> {
    const row = await db('workouts')
        .where({ user_id: userId, id })
        .whereNotNull('summary')
        .first('format_version', 'summary', 'compressed_track');
    if (!row) throw new ApiError('notFound', `Workout ${id} does not exist`);
    const track = await decompressTrack(row.compressed_track);
    return { formatVersion: row.format_version, summary: row.summary, track };
}
