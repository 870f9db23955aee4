import { BOARD_TOP_COUNT, type Board, type BoardEntry, type Leaderboard } from '@rubato/contract';
import type { Knex } from 'knex';
import { selectFriendIds } from '../friends/friendships';
import { selectGameFriendIds } from '../game-network/players';
import { convertSortKeyToValue } from './scores';

interface RankedRow {
    user_id: string;
    display_name: string;
    sort_key: string;
    rank: string;
}

// The own rank adds the counts of the better buckets to a scan of the caller's bucket alone.
const GLOBAL_RANKING_SQL = `
    select user_id, sort_key, rank() over (order by sort_key)
    from (
        select user_id, sort_key from board_entries
        where board = :board
        order by bucket, sort_key, user_id
        limit :topCount
    ) top
    union
    select user_id, sort_key, 1 + (
        select coalesce(sum(entry_count), 0) from board_buckets
        where board = own.board and bucket < own.bucket
    ) + (
        select count(*) from board_entries
        where board = own.board and bucket = own.bucket and sort_key < own.sort_key
    )
    from board_entries own
    where user_id = :userId and board = :board`;

const FRIENDS_RANKING_SQL = `
    select user_id, sort_key, rank() over (order by sort_key)
    from board_entries
    where board = :board
        and user_id = any(array(select cast(:userId as uuid) union :friendIds union :gameFriendIds))`;

/** `ranking` must select at least the top entries and the caller's. */
async function queryBoard(db: Knex, userId: string, ranking: Knex.Raw): Promise<Leaderboard> {
    // A subquery always uses the index; for a join, the planner may scan all users.
    const displayName = db('users').whereRaw('id = ranking.user_id').select('display_name');
    const rows: RankedRow[] = await db
        .with('ranking', ranking)
        .from('ranking')
        .orderBy(['sort_key', 'user_id'])
        .select('user_id', 'sort_key', 'rank', displayName.as('display_name'));
    const entries = rows.map((row): BoardEntry => ({
        rank: Number(row.rank),
        displayName: row.display_name,
        value: convertSortKeyToValue(row.sort_key),
        isOwn: row.user_id === userId,
    }));
    return {
        entries: entries.slice(0, BOARD_TOP_COUNT),
        ownEntry: entries.find((entry) => entry.isOwn) ?? null,
    };
}

export function getGlobalBoard(db: Knex, userId: string, board: Board): Promise<Leaderboard> {
    const ranking = db.raw(GLOBAL_RANKING_SQL, { board, userId, topCount: BOARD_TOP_COUNT });
    return queryBoard(db, userId, ranking);
}

export function getFriendsBoard(db: Knex, userId: string, board: Board): Promise<Leaderboard> {
    const ranking = db.raw(FRIENDS_RANKING_SQL, {
        board,
        userId,
        friendIds: selectFriendIds(db, userId),
        gameFriendIds: selectGameFriendIds(db, userId),
    });
    return queryBoard(db, userId, ranking);
}
