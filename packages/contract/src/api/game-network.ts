import { z } from 'zod';

export const GAME_NETWORK_NAMES = ['gameCenter', 'playGames'] as const;
export const gameNetworkNameSchema = z.enum(GAME_NETWORK_NAMES);
export type GameNetworkName = z.infer<typeof gameNetworkNameSchema>;

export const MAX_GAME_FRIEND_COUNT = 1000;

const printableAsciiSchema = z.string().regex(/^[ -~]+$/, 'Must be printable ASCII');
const playerIdSchema = printableAsciiSchema.max(128);

export const gameCenterProofSchema = z.object({
    network: z.literal('gameCenter'),
    teamPlayerId: playerIdSchema,
    gamePlayerId: playerIdSchema,
    publicKeyUrl: z.url().max(512),
    signature: z.base64().max(2048),
    salt: z.base64().max(256),
    timestampMs: z.int().nonnegative(),
    friendIds: z.array(playerIdSchema).max(MAX_GAME_FRIEND_COUNT),
});
export type GameCenterProof = z.infer<typeof gameCenterProofSchema>;

export const gameNetworkProofSchema = z.discriminatedUnion('network', [
    gameCenterProofSchema,
    z.object({ network: z.literal('playGames'), serverAuthCode: printableAsciiSchema.max(2048) }),
]);
export type GameNetworkProof = z.infer<typeof gameNetworkProofSchema>;
