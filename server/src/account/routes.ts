import { accountSchema, accountUpdateSchema } from '@rubato/contract';
import { deleteHealthLinks } from '../health/links';
import { defineRoute } from '../http/route';
import { getAccount, runWithUserLock, setDisplayName } from './users';

export const accountRoutes = [
    defineRoute({
        method: 'get',
        path: '/account',
        summary: "Get the caller's account",
        auth: 'required',
        response: accountSchema,
        handle: ({ session }, { db }) => getAccount(db, session.userId),
    }),
    defineRoute({
        method: 'patch',
        path: '/account',
        summary: 'Change the display name',
        auth: 'required',
        body: accountUpdateSchema,
        response: accountSchema,
        async handle({ session, body }, { db }) {
            await setDisplayName(db, session.userId, body.displayName);
            return getAccount(db, session.userId);
        },
    }),
    defineRoute({
        method: 'delete',
        path: '/account',
        summary: 'Delete the account and all its data',
        auth: 'required',
        handle: ({ session: { userId } }, { db }) =>
            runWithUserLock(db, userId, async (trx) => {
                await deleteHealthLinks(trx, userId);
                // Every other table cascades from `users`.
                await trx('users').where({ id: userId }).delete();
            }),
    }),
];
