import { configuredServicesSchema, GAME_NETWORK_NAMES } from '@rubato/contract';
import { z } from 'zod';
import { awaitUpstream } from '../http/api-error';
import { defineRoute } from '../http/route';

export const statusRoutes = [
    defineRoute({
        method: 'get',
        path: '/healthz',
        summary: 'Check that the server can reach its database',
        auth: 'none',
        response: z.object({ status: z.literal('ok') }),
        errors: ['upstreamUnavailable'],
        async handle(_request, { db }) {
            await awaitUpstream('The database', db.raw('select 1'));
            return { status: 'ok' as const };
        },
    }),
    defineRoute({
        method: 'get',
        path: '/services',
        summary: 'List the configured outside services',
        auth: 'none',
        response: configuredServicesSchema,
        handle: async (_request, { config }) => ({
            gameNetworks: GAME_NETWORK_NAMES.filter((network) => config[network]),
            health: config.health && { name: config.health.HEALTH_SERVICE_NAME },
        }),
    }),
];
