import { isScorePossible, type Board, type Score } from '@rubato/contract';
import type { Knex } from 'knex';
import { runWithUserLock } from '../account/users';
import { enqueueMirrorJobs } from '../game-network/players';
import { ApiError } from '../http/api-error';

/** `sort_key` is a time or a negated distance, and pg returns a bigint as a string. */
export function convertSortKeyToValue(sortKey: string): number {
    return Math.abs(Number(sortKey));
}

async function updateBoardEntries(
    trx: Knex.Transaction,
    userId: string,
    sortKeys: Record<Board, number | null>,
): Promise<void> {
    const entries = Object.entries(sortKeys)
        .filter(([, sortKey]) => sortKey !== null)
        .map(([board, sortKey]) => ({ user_id: userId, board, sort_key: sortKey }));
    await trx('board_entries')
        .insert(entries)
        .onConflict(['user_id', 'board'])
        .merge({
            sort_key: trx.raw(`case excluded.board
                when 'totalDistance' then board_entries.sort_key + excluded.sort_key
                else least(board_entries.sort_key, excluded.sort_key)
            end`),
        });
}

/** Only the first score of a workout counts, so a repeat changes nothing. */
export async function recordScore(db: Knex, userId: string, score: Score): Promise<void> {
    if (!isScorePossible(score)) {
        throw new ApiError(
            'impossibleScore',
            `The distance and times are impossible for activity ${score.activity}`,
        );
    }
    const { workoutId, best5kS, best10kS } = score;
    const distanceM = Math.round(score.distanceM);
    await runWithUserLock(db, userId, async (trx) => {
        const insertedRows = await trx('scores')
            .insert({
                user_id: userId,
                workout_id: workoutId,
                distance_m: distanceM,
                best_5k_s: best5kS,
                best_10k_s: best10kS,
            })
            .onConflict()
            .ignore()
            .returning('workout_id');
        if (insertedRows.length === 0) return;
        await enqueueMirrorJobs(trx, userId);
        // Last, because its trigger takes a global lock that is held until the commit.
        await updateBoardEntries(trx, userId, {
            totalDistance: -distanceM,
            best5k: best5kS,
            best10k: best10kS,
        });
    });
}

export async function listBoardValues(
    db: Knex,
    userId: string,
): Promise<{ board: Board; value: number }[]> {
    const rows = await db('board_entries').where({ user_id: userId }).select('board', 'sort_key');
    return rows.map((row) => ({ board: row.board, value: convertSortKeyToValue(row.sort_key) }));
}
