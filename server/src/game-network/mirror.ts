import type { AchievementCode, Board, GameNetworkName } from '@rubato/contract';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { listBoardValues } from '../leaderboard/scores';
import { listAchievements } from '../workouts/achievements';
import { createGameCenterClient } from './game-center-client';
import { createPlayGamesClient, refreshPlayGamesTokens } from './play-games-client';
import type { PlayerClient } from './player-client';
import type { PlayerRow } from './players';

type MirroredValues = Partial<Record<Board, number> & Record<AchievementCode, true>>;

/** Matches no row if the user connects again while the job runs. */
function selectPlayer(
    db: Knex,
    { user_id, network, player_id, encrypted_refresh_token }: PlayerRow,
) {
    return db('game_players').where({ user_id, network, player_id, encrypted_refresh_token });
}

/** Returns null if the network is no longer configured, or the player has revoked access. */
async function createPlayerClient(
    { config, db, secrets }: Context,
    player: PlayerRow,
): Promise<PlayerClient | null> {
    if (player.network === 'gameCenter') {
        return config.gameCenter && createGameCenterClient(config.gameCenter, player.player_id);
    }
    if (!config.playGames || !player.encrypted_refresh_token) return null;
    const refreshToken = await secrets.decryptText(player.encrypted_refresh_token);
    const tokens = await refreshPlayGamesTokens(config.playGames, refreshToken);
    if (tokens) return createPlayGamesClient(config.playGames, tokens.access_token);
    await selectPlayer(db, player).delete();
    return null;
}

/** Sends the current scores and achievements, skipping unchanged ones to save the API quota. */
export async function mirrorPlayer(
    context: Context,
    userId: string,
    network: GameNetworkName,
): Promise<void> {
    const { db } = context;
    const player = await db<PlayerRow & { mirrored_values: MirroredValues }>('game_players')
        .where({ user_id: userId, network })
        .first();
    if (!player) return;
    const client = await createPlayerClient(context, player);
    if (!client) return;

    const markMirrored = (values: MirroredValues) =>
        selectPlayer(db, player).update({
            mirrored_values: db.raw('mirrored_values || ?', [JSON.stringify(values)]),
        });
    for (const { board, value } of await listBoardValues(db, userId)) {
        if (player.mirrored_values[board] === value) continue;
        await client.submitScore(board, value);
        await markMirrored({ [board]: value });
    }
    for (const { code } of await listAchievements(db, userId)) {
        if (player.mirrored_values[code]) continue;
        await client.unlockAchievement(code);
        await markMirrored({ [code]: true });
    }

    const friendIds = await client.listFriendIds?.();
    if (friendIds) {
        await selectPlayer(db, player).update({
            friend_ids: friendIds,
            friends_updated_at: db.fn.now(),
        });
    }
}
