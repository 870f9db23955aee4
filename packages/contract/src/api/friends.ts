import { z } from 'zod';

export const MAX_FRIEND_COUNT = 500;
export const FRIEND_CODE_LENGTH = 8;
/** Has no 0, 1, I, L or O, which are misread as each other. */
export const FRIEND_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const friendCodeSchema = z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .length(FRIEND_CODE_LENGTH)
    .regex(/^[0-9A-Z]*$/, 'Must contain only letters and digits');

export const friendRequestSchema = z.object({ friendCode: friendCodeSchema });

export const friendSchema = z.object({ id: z.uuid(), displayName: z.string() });
export type Friend = z.infer<typeof friendSchema>;

export const friendListSchema = z.object({ friends: z.array(friendSchema) });
