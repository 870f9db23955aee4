import { accountSchema, gameNetworkNameSchema, gameNetworkProofSchema } from '@rubato/contract';
import { z } from 'zod';
import { getAccount } from '../account/users';
import { defineRoute } from '../http/route';
import { connectGameCenter, connectPlayGames } from './connect';
import { deletePlayer } from './players';

export const gameNetworkRoutes = [
    defineRoute({
        method: 'post',
        path: '/game-networks',
        summary: "Connect a game network, or refresh the player's friends",
        auth: 'required',
        body: gameNetworkProofSchema,
        response: accountSchema,
        errors: [
            'invalidProof',
            'playerAlreadyConnected',
            'serviceNotConfigured',
            'rateLimited',
            'upstreamUnavailable',
        ],
        async handle({ session: { userId }, body: proof }, context) {
            await context.rateLimiter.limitByAccount('connectGameNetwork', userId);
            if (proof.network === 'gameCenter') await connectGameCenter(context, userId, proof);
            else await connectPlayGames(context, userId, proof.serverAuthCode);
            return getAccount(context.db, userId);
        },
    }),
    defineRoute({
        method: 'delete',
        path: '/game-networks/:network',
        summary: 'Disconnect a game network',
        auth: 'required',
        params: z.object({ network: gameNetworkNameSchema }),
        response: accountSchema,
        async handle({ session, params }, { db }) {
            await deletePlayer(db, session.userId, params.network);
            return getAccount(db, session.userId);
        },
    }),
];
