import { friendListSchema, friendRequestSchema, friendSchema } from '@rubato/contract';
import { defineRoute } from '../http/route';
import { addFriend, listFriends, removeFriend } from './friendships';

export const friendRoutes = [
    defineRoute({
        method: 'get',
        path: '/friends',
        summary: 'List the friends added by code',
        auth: 'required',
        response: friendListSchema,
        handle: async ({ session }, { db }) => ({ friends: await listFriends(db, session.userId) }),
    }),
    defineRoute({
        method: 'post',
        path: '/friends',
        summary: 'Add a friend by code, for both accounts',
        auth: 'required',
        body: friendRequestSchema,
        response: friendSchema,
        errors: ['unknownFriendCode', 'ownFriendCode', 'friendLimitReached', 'rateLimited'],
        async handle({ session, body }, { db, rateLimiter }) {
            await rateLimiter.limitByAccount('addFriend', session.userId);
            return addFriend(db, session.userId, body.friendCode);
        },
    }),
    defineRoute({
        method: 'delete',
        path: '/friends/:id',
        summary: 'Remove a friend, for both accounts',
        auth: 'required',
        params: friendSchema.pick({ id: true }),
        handle: ({ session, params }, { db }) => removeFriend(db, session.userId, params.id),
    }),
];
