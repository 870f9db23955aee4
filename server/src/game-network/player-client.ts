import type { AchievementCode, Board } from '@rubato/contract';

/** A game network's API, on behalf of one player. */
export interface PlayerClient {
    /** `value` is the current total in metres, or the current best in seconds. */
    submitScore(board: Board, value: number): Promise<void>;
    unlockAchievement(code: AchievementCode): Promise<void>;
    /** Absent where the network tells no server about friends. */
    listFriendIds?(): Promise<string[]>;
}
