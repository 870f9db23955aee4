import {
    healthLinkFinishRequestSchema,
    healthLinkFinishResponseSchema,
    healthLinkStartRequestSchema,
    healthLinkStartResponseSchema,
    healthSendRequestSchema,
    healthSendResponseSchema,
} from '@rubato/contract';
import { defineRoute } from '../http/route';
import { finishLink, startLink } from './link-requests';
import { deleteHealthLinks } from './links';
import { sendWorkout } from './send-workout';

export const healthRoutes = [
    defineRoute({
        method: 'post',
        path: '/health/link/start',
        summary: 'Get the URL at which the user authorises a health link',
        auth: 'required',
        body: healthLinkStartRequestSchema,
        response: healthLinkStartResponseSchema,
        errors: ['serviceNotConfigured', 'rateLimited', 'upstreamUnavailable'],
        async handle({ session, body }, context) {
            await context.rateLimiter.limitByAccount('startHealthLink', session.userId);
            return { authorizationUrl: await startLink(context, session.userId, body.redirectUrl) };
        },
    }),
    defineRoute({
        method: 'post',
        path: '/health/link/finish',
        summary: "Exchange the provider's redirect for a healthToken",
        auth: 'required',
        body: healthLinkFinishRequestSchema,
        response: healthLinkFinishResponseSchema,
        errors: ['serviceNotConfigured', 'healthLinkFailed', 'upstreamUnavailable'],
        async handle({ session, body }, context) {
            return { healthToken: await finishLink(context, session.userId, body.callbackUrl) };
        },
    }),
    defineRoute({
        method: 'delete',
        path: '/health/link',
        summary: "Unlink the health service on all of the account's phones",
        auth: 'required',
        handle: ({ session }, { db }) =>
            db.transaction((trx) => deleteHealthLinks(trx, session.userId)),
    }),
    defineRoute({
        method: 'post',
        path: '/health/workouts',
        summary: 'Send a workout to the health service; idempotent per workout',
        auth: 'required',
        body: healthSendRequestSchema,
        response: healthSendResponseSchema,
        errors: ['serviceNotConfigured'],
        async handle({ session, body }, context) {
            return { result: await sendWorkout(context, session.userId, body) };
        },
    }),
];
