import { z } from 'zod';
import { accountSchema } from './account';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const MAX_SIGN_IN_ATTEMPTS = 5;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const signInCodeSchema = z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .length(SIGN_IN_CODE_LENGTH)
    .regex(/^\d*$/, 'Must contain only digits');

export const codeRequestSchema = z.object({ email: emailSchema });

export const loginRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const loginResponseSchema = z.object({ token: z.string(), account: accountSchema });
export type LoginResponse = z.infer<typeof loginResponseSchema>;
