import {
    MAX_GAME_FRIEND_COUNT,
    type GameNetworkName,
    type GameNetworkProof,
    type Leaderboard,
    type LeaderboardQuery,
} from '@rubato/contract';
import type { GameNetwork } from '@/ports/game-network';
import type { SessionService } from './session';

function limitFriendCount(proof: GameNetworkProof): GameNetworkProof {
    if (proof.network !== 'gameCenter') return proof;
    return { ...proof, friendIds: proof.friendIds.slice(0, MAX_GAME_FRIEND_COUNT) };
}

export class LeaderboardService {
    /** The network of this phone, if the build links one. */
    readonly gameNetworkName: GameNetworkName | null;

    constructor(
        private readonly session: SessionService,
        private readonly gameNetwork: GameNetwork | null,
    ) {
        this.gameNetworkName = gameNetwork?.name ?? null;
    }

    fetchBoard(query: LeaderboardQuery): Promise<Leaderboard> {
        return this.session.callBackend((backend) => backend.fetchBoard(query));
    }

    /** Does nothing if the player cancels. */
    async connectGameNetwork(): Promise<void> {
        const proof = await this.gameNetwork?.requestProof();
        if (!proof) return;
        await this.session.updateAccount((backend) =>
            backend.connectGameNetwork(limitFriendCount(proof)),
        );
    }

    disconnectGameNetwork(network: GameNetworkName): Promise<void> {
        return this.session.updateAccount((backend) => backend.disconnectGameNetwork(network));
    }
}
