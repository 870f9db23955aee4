import { MAX_FRIEND_COUNT, type Friend } from '@rubato/contract';
import type { Knex } from 'knex';
import { ApiError } from '../http/api-error';

const FRIEND_COLUMNS = ['id', 'display_name as displayName'];

export function selectFriendIds(db: Knex, userId: string): Knex.QueryBuilder {
    return db('friendships').where({ user_id: userId }).select('friend_id');
}

export function listFriends(db: Knex, userId: string): Promise<Friend[]> {
    return db('users')
        .whereIn('id', selectFriendIds(db, userId))
        .orderByRaw('lower(display_name), id')
        .select(FRIEND_COLUMNS);
}

/** Friendship is mutual: giving out a code is the consent. */
export function addFriend(db: Knex, userId: string, friendCode: string): Promise<Friend> {
    return db.transaction(async (trx) => {
        // Locking in id order lets two users add each other concurrently without a deadlock.
        const users: Friend[] = await trx('users')
            .where({ id: userId })
            .orWhere({ friend_code: friendCode })
            .orderBy('id')
            .forNoKeyUpdate()
            .select(FRIEND_COLUMNS);
        const friend = users.find(({ id }) => id !== userId);
        if (!friend) {
            const isOwnCode = await trx('users').where({ friend_code: friendCode }).first('id');
            throw isOwnCode
                ? new ApiError('ownFriendCode', "friendCode is the caller's own")
                : new ApiError('unknownFriendCode', 'No account has this friendCode');
        }

        await trx('friendships')
            .insert([
                { user_id: userId, friend_id: friend.id },
                { user_id: friend.id, friend_id: userId },
            ])
            .onConflict()
            .ignore();
        const userOverLimit = await trx('friendships')
            .whereIn('user_id', [userId, friend.id])
            .groupBy('user_id')
            .havingRaw('count(*) > ?', [MAX_FRIEND_COUNT])
            .first('user_id');
        if (userOverLimit) {
            throw new ApiError(
                'friendLimitReached',
                `An account has at most ${MAX_FRIEND_COUNT} friends`,
            );
        }
        return friend;
    });
}

export async function removeFriend(db: Knex, userId: string, friendId: string): Promise<void> {
    await db('friendships')
        .where({ user_id: userId, friend_id: friendId })
        .orWhere({ user_id: friendId, friend_id: userId })
        .delete();
}
