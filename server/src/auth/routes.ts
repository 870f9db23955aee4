import { codeRequestSchema, loginRequestSchema, loginResponseSchema } from '@rubato/contract';
import { findOrCreateUser, getAccount } from '../account/users';
import { ApiError } from '../http/api-error';
import { defineRoute } from '../http/route';
import { createSession, deleteSession } from './sessions';
import { redeemSignInCode, sendSignInCode } from './sign-in-codes';

export const authRoutes = [
    defineRoute({
        method: 'post',
        path: '/auth/code',
        summary: 'Mail a sign-in code',
        auth: 'none',
        body: codeRequestSchema,
        errors: ['rateLimited', 'upstreamUnavailable'],
        async handle({ body, clientNetwork }, context) {
            await context.rateLimiter.limitByIp('requestCode', clientNetwork);
            await context.rateLimiter.limitByEmail('requestCode', body.email);
            await sendSignInCode(context, body.email);
        },
    }),
    defineRoute({
        method: 'post',
        path: '/auth/login',
        summary: 'Exchange a sign-in code for a session token, creating the account if needed',
        auth: 'none',
        body: loginRequestSchema,
        response: loginResponseSchema,
        errors: ['invalidCode', 'rateLimited'],
        async handle({ body, clientNetwork }, context) {
            await context.rateLimiter.limitByIp('login', clientNetwork);
            if (!(await redeemSignInCode(context, body.email, body.code))) {
                throw new ApiError('invalidCode', 'The code is wrong or no longer valid');
            }
            const userId = await findOrCreateUser(context.db, body.email);
            return {
                token: await createSession(context, userId),
                account: await getAccount(context.db, userId),
            };
        },
    }),
    defineRoute({
        method: 'post',
        path: '/auth/logout',
        summary: 'Revoke this session',
        auth: 'required',
        handle: ({ session }, { db }) => deleteSession(db, session),
    }),
];
