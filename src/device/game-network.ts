import type { GameNetwork } from '@/ports/game-network';
import { findGameCenter, findPlayGames } from '../../modules/game-network';
import { getBuildSettings } from './build-settings';

function createGameCenter(): GameNetwork | null {
    const gameCenter = findGameCenter();
    if (!gameCenter) return null;
    return {
        name: 'gameCenter',
        async requestProof() {
            if (!(await gameCenter.signIn())) return null;
            // A player who does not share their friends can still connect.
            const friendIds = await gameCenter.loadFriendIds().catch(() => []);
            // Fetched last: the signature could expire while the friends prompt is open.
            return { network: 'gameCenter', ...(await gameCenter.fetchIdentity()), friendIds };
        },
    };
}

function createPlayGames(): GameNetwork | null {
    const playGames = findPlayGames();
    const { playGamesServerClientId } = getBuildSettings();
    if (!playGames || !playGamesServerClientId) return null;
    return {
        name: 'playGames',
        async requestProof() {
            if (!(await playGames.signIn())) return null;
            const serverAuthCode = await playGames.requestServerAuthCode(playGamesServerClientId);
            return { network: 'playGames', serverAuthCode };
        },
    };
}

export function createGameNetwork(): GameNetwork | null {
    return createGameCenter() ?? createPlayGames();
}
