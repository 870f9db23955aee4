import {
    BOARD_TOP_COUNT,
    FRIEND_CODE_LENGTH,
    type Account,
    type Board,
    type Leaderboard,
    type Score,
} from '@rubato/contract';
import { sumBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { MemoryCloud } from './memory-cloud';

export class MemoryUser {
    readonly account: Account;
    readonly cloud = new MemoryCloud();
    readonly sessionTokens = new Set<string>();
    readonly healthTokens = new Set<string>();
    readonly friends = new Set<MemoryUser>();
    readonly scoresByWorkoutId = new Map<string, Score>();

    constructor(email: string) {
        const id = randomUUID();
        const friendCode = id.slice(0, FRIEND_CODE_LENGTH).toUpperCase();
        this.account = { id, email, friendCode, displayName: 'Runner 1000', gameNetworks: [] };
    }

    /** The board of `users`, as this user sees it. */
    rankUsers(users: MemoryUser[], board: Board): Leaderboard {
        const direction = board === 'totalDistance' ? -1 : 1;
        const rows = users
            .flatMap((user) => {
                const value = user.findBoardValue(board);
                return value === null
                    ? []
                    : { displayName: user.account.displayName, value, isOwn: user === this };
            })
            .sort((a, b) => direction * (a.value - b.value));
        const entries = rows.map((row) => ({
            ...row,
            rank: 1 + rows.findIndex(({ value }) => value === row.value),
        }));
        return {
            entries: entries.slice(0, BOARD_TOP_COUNT),
            ownEntry: entries.find(({ isOwn }) => isOwn) ?? null,
        };
    }

    private findBoardValue(board: Board): number | null {
        const scores = [...this.scoresByWorkoutId.values()];
        if (scores.length === 0) return null;
        if (board === 'totalDistance')
            return sumBy(scores, ({ distanceM }) => Math.round(distanceM));
        const timesS = scores.flatMap((score) => score[`${board}S`] ?? []);
        return timesS.length > 0 ? Math.min(...timesS) : null;
    }
}
