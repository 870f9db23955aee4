import { z } from 'zod';
import { gameNetworkNameSchema } from './game-network';

export const MAX_DISPLAY_NAME_LENGTH = 30;

export const displayNameSchema = z
    .string()
    .overwrite((name) => name.replace(/\s+/g, ' ').trim())
    .min(1)
    .max(MAX_DISPLAY_NAME_LENGTH)
    .regex(/[^\s\u200c-\u200f\u2060\u3164]/, 'Must contain a visible character')
    // Bidirectional overrides would reorder the rest of a leaderboard row.
    .regex(
        /^[^\u0000-\u001f\u007f-\u009f\u200b\u202a-\u202e\u2066-\u2069]*$/,
        'Must not contain control characters',
    );

export const accountSchema = z.object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    friendCode: z.string(),
    /** The networks that this account is connected to. */
    gameNetworks: z.array(gameNetworkNameSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z.object({ displayName: displayNameSchema });
