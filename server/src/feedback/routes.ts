import { feedbackRequestSchema } from '@rubato/contract';
import { defineRoute } from '../http/route';
import { storeFeedback } from './feedback';

export const feedbackRoutes = [
    defineRoute({
        method: 'post',
        path: '/feedback',
        summary: 'Send feedback to the operator; idempotent per id',
        auth: 'optional',
        body: feedbackRequestSchema,
        errors: ['rateLimited'],
        async handle({ session, body, clientNetwork }, { db, rateLimiter }) {
            await rateLimiter.limitByIp('sendFeedback', clientNetwork);
            await storeFeedback(db, session?.userId ?? null, body);
        },
    }),
];
