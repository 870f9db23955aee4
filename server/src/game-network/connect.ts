import type { GameCenterProof } from '@rubato/contract';
import { runWithUserLock } from '../account/users';
import type { Context } from '../context';
import { ApiError, awaitUpstream, requireService } from '../http/api-error';
import { bindGamePlayerId, verifyGameCenterProof } from './game-center-identity';
import { createPlayGamesClient, exchangeServerAuthCode } from './play-games-client';
import { storePlayer } from './players';
import type { PlayGamesSettings } from './settings';

export async function connectGameCenter(
    { config, db }: Context,
    userId: string,
    proof: GameCenterProof,
): Promise<void> {
    const settings = requireService(config.gameCenter, 'Game Center');
    await awaitUpstream('Game Center', verifyGameCenterProof(settings, proof));
    await runWithUserLock(db, userId, async (trx) => {
        await bindGamePlayerId(trx, userId, proof);
        await storePlayer(trx, {
            user_id: userId,
            network: 'gameCenter',
            player_id: proof.gamePlayerId,
            encrypted_refresh_token: null,
            friend_ids: proof.friendIds,
        });
    });
}

async function fetchPlayGamesPlayer(settings: PlayGamesSettings, serverAuthCode: string) {
    const tokens = await exchangeServerAuthCode(settings, serverAuthCode);
    if (!tokens) throw new ApiError('invalidProof', 'serverAuthCode is invalid or already used');
    if (!tokens.refresh_token) {
        throw new ApiError(
            'invalidProof',
            'serverAuthCode must be requested with forceRefreshToken',
        );
    }
    const client = createPlayGamesClient(settings, tokens.access_token);
    const playerId = await client.verifyPlayerId();
    if (!playerId) throw new ApiError('invalidProof', 'serverAuthCode is for another application');
    return {
        playerId,
        refreshToken: tokens.refresh_token,
        friendIds: await client.listFriendIds(),
    };
}

export async function connectPlayGames(
    { config, db, secrets }: Context,
    userId: string,
    serverAuthCode: string,
): Promise<void> {
    const settings = requireService(config.playGames, 'Play Games');
    const player = await awaitUpstream(
        'Play Games',
        fetchPlayGamesPlayer(settings, serverAuthCode),
    );
    const encryptedRefreshToken = await secrets.encryptText(player.refreshToken);
    await runWithUserLock(db, userId, (trx) =>
        storePlayer(trx, {
            user_id: userId,
            network: 'playGames',
            player_id: player.playerId,
            encrypted_refresh_token: encryptedRefreshToken,
            friend_ids: player.friendIds,
        }),
    );
}
