import { z } from 'zod';
import { BOARDS } from '../score';

export const BOARD_SCOPES = ['friends', 'global'] as const;
export type BoardScope = (typeof BOARD_SCOPES)[number];

export const BOARD_TOP_COUNT = 50;

export const leaderboardQuerySchema = z.object({
    board: z.enum(BOARDS),
    scope: z.enum(BOARD_SCOPES),
});
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;

export const boardEntrySchema = z.object({
    /** Equal values share a rank: 1, 2, 2, 4. */
    rank: z.int(),
    displayName: z.string(),
    /** Metres on `totalDistance`, seconds on the other boards. */
    value: z.int(),
    isOwn: z.boolean(),
});
export type BoardEntry = z.infer<typeof boardEntrySchema>;

export const leaderboardSchema = z.object({
    entries: z.array(boardEntrySchema),
    /** Null until the caller has a score on this board. */
    ownEntry: boardEntrySchema.nullable(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
