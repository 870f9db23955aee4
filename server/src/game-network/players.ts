import type { GameNetworkName } from '@rubato/contract';
import type { Knex } from 'knex';
import { ApiError } from '../http/api-error';
import { enqueueJob } from '../jobs/queue';

/** Play Games requires a friend list to be refreshed or deleted within 30 days. */
const FRIEND_LIST_LIFETIME_MS = 29 * 24 * 3600 * 1000;

export interface PlayerRow {
    user_id: string;
    network: GameNetworkName;
    player_id: string;
    encrypted_refresh_token: string | null;
    friend_ids: string[];
}

export async function enqueueMirrorJobs(trx: Knex.Transaction, userId: string): Promise<void> {
    const networks = await trx<PlayerRow>('game_players')
        .where({ user_id: userId })
        .pluck('network');
    for (const network of networks) {
        // A Game Center submission overwrites, so an older job must not overtake a newer one.
        const options = { jobKey: `${network}:${userId}`, queueName: network };
        await enqueueJob(trx, 'mirrorPlayer', { userId, network }, options);
    }
}

export async function deletePlayer(
    db: Knex,
    userId: string,
    network: GameNetworkName,
): Promise<void> {
    await db('game_players').where({ user_id: userId, network }).delete();
}

/** Replaces the user's connection to that network. */
export async function storePlayer(trx: Knex.Transaction, player: PlayerRow): Promise<void> {
    await deletePlayer(trx, player.user_id, player.network);
    const insertedRows = await trx('game_players')
        .insert(player)
        .onConflict()
        .ignore()
        .returning('user_id');
    if (insertedRows.length === 0) {
        throw new ApiError('playerAlreadyConnected', 'This player is connected to another account');
    }
    await enqueueMirrorJobs(trx, player.user_id);
}

export function selectGameFriendIds(db: Knex, userId: string): Knex.QueryBuilder {
    return db('game_players as own')
        .join('game_players as friend', 'friend.network', 'own.network')
        .where('own.user_id', userId)
        .whereRaw('friend.player_id = any(own.friend_ids)')
        .select('friend.user_id');
}

export async function clearExpiredGameFriends(db: Knex): Promise<void> {
    await db('game_players')
        .where({ network: 'playGames' })
        .where('friends_updated_at', '<', new Date(Date.now() - FRIEND_LIST_LIFETIME_MS))
        .update({ friend_ids: [], friends_updated_at: db.fn.now() });
}
