import { leaderboardQuerySchema, leaderboardSchema, scoreSchema } from '@rubato/contract';
import { defineRoute } from '../http/route';
import { getFriendsBoard, getGlobalBoard } from './boards';
import { recordScore } from './scores';

export const leaderboardRoutes = [
    defineRoute({
        method: 'post',
        path: '/leaderboard/scores',
        summary: "Add a workout's score to the boards; idempotent per workout",
        auth: 'required',
        body: scoreSchema,
        errors: ['impossibleScore'],
        handle: ({ session, body }, { db }) => recordScore(db, session.userId, body),
    }),
    defineRoute({
        method: 'get',
        path: '/leaderboard',
        summary: "Get the top of a board and the caller's own rank",
        auth: 'required',
        query: leaderboardQuerySchema,
        response: leaderboardSchema,
        handle({ session, query }, { db }) {
            const getBoard = query.scope === 'global' ? getGlobalBoard : getFriendsBoard;
            return getBoard(db, session.userId, query.board);
        },
    }),
];
