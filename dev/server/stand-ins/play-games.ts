import { ACHIEVEMENT_CODES, BOARDS, type GameNetworkProof } from '@rubato/contract';
import express, { type Request } from 'express';
import { randomUUID } from 'node:crypto';
import { listenOnLoopback } from '../loopback';
import { getBearerToken } from './bearer-token';

const APPLICATION_ID = '123456789012';
const CLIENT_ID = 'stand-in-web-client';
const FRIEND_PAGE_SIZE = 2;
const RESOURCE_ID_PREFIX = 'Cgk-';

interface Player {
    id: string;
    /** Null until the player consents to share the list. */
    friendIds: string[] | null;
    scores: Record<string, number>;
    achievements: Set<string>;
    isRevoked: boolean;
}

function createApiRouter(accessTokens: Map<string, Player>) {
    const getPlayer = (request: Request) => accessTokens.get(getBearerToken(request))!;
    const router = express.Router();
    router.use((request, response, next) =>
        accessTokens.has(getBearerToken(request)) ? next() : response.sendStatus(401),
    );
    router.get(`/applications/${APPLICATION_ID}/verify`, (request, response) => {
        response.json({ player_id: getPlayer(request).id });
    });
    for (const board of BOARDS) {
        router.post(`/leaderboards/${RESOURCE_ID_PREFIX}${board}/scores`, (request, response) => {
            const score = Number(request.query.score);
            if (!Number.isInteger(score)) return response.sendStatus(400);
            const { scores } = getPlayer(request);
            const pickBetter = board === 'totalDistance' ? Math.max : Math.min;
            scores[board] = pickBetter(score, scores[board] ?? score);
            return response.json({ kind: 'games#playerScoreResponse' });
        });
    }
    for (const code of ACHIEVEMENT_CODES) {
        router.post(`/achievements/${RESOURCE_ID_PREFIX}${code}/unlock`, (request, response) => {
            getPlayer(request).achievements.add(code);
            response.json({ kind: 'games#achievementUnlockResponse' });
        });
    }
    router.get('/players/me/players/FRIENDS_ALL', (request, response) => {
        const { friendIds } = getPlayer(request);
        if (!friendIds) return response.sendStatus(403);
        const startIndex = Number(request.query.pageToken ?? 0);
        const endIndex = startIndex + FRIEND_PAGE_SIZE;
        const items = friendIds.slice(startIndex, endIndex).map((playerId) => ({ playerId }));
        return response.json({
            items: items.length > 0 ? items : undefined,
            nextPageToken: endIndex < friendIds.length ? String(endIndex) : undefined,
        });
    });
    return router;
}

/** Stands in for Google's token endpoint, the Play Games API, and the SDK on the phone. */
export async function startPlayGames() {
    const clientSecret = randomUUID();
    const players = new Map<string, Player>();
    const authCodes = new Map<string, Player>();
    const accessTokens = new Map<string, Player>();
    const refreshTokens = new Map<string, Player>();

    function issueToken(tokens: Map<string, Player>, player: Player): string {
        const token = randomUUID();
        tokens.set(token, player);
        return token;
    }

    const app = express();
    app.post('/token', express.urlencoded(), ({ body }, response) => {
        if (body.client_id !== CLIENT_ID || body.client_secret !== clientSecret) {
            return response.status(401).json({ error: 'invalid_client' });
        }
        const isRefresh = body.grant_type === 'refresh_token';
        const player = isRefresh ? refreshTokens.get(body.refresh_token) : authCodes.get(body.code);
        authCodes.delete(body.code);
        if (!player || player.isRevoked)
            return response.status(400).json({ error: 'invalid_grant' });
        return response.json({
            token_type: 'Bearer',
            expires_in: 3600,
            access_token: issueToken(accessTokens, player),
            refresh_token: isRefresh ? undefined : issueToken(refreshTokens, player),
        });
    });
    app.use('/games/v1', createApiRouter(accessTokens));
    const { url, stop } = await listenOnLoopback(app);

    function createProof(id: string, friendIds: string[] | null = []): GameNetworkProof {
        const player: Player = {
            id,
            friendIds,
            scores: {},
            achievements: new Set(),
            isRevoked: false,
        };
        players.set(id, player);
        return { network: 'playGames', serverAuthCode: issueToken(authCodes, player) };
    }

    const resourceIds = [...BOARDS, ...ACHIEVEMENT_CODES].map((name) => [
        name,
        RESOURCE_ID_PREFIX + name,
    ]);
    const env = {
        PLAY_GAMES_APPLICATION_ID: APPLICATION_ID,
        PLAY_GAMES_CLIENT_ID: CLIENT_ID,
        PLAY_GAMES_CLIENT_SECRET: clientSecret,
        PLAY_GAMES_RESOURCE_IDS: JSON.stringify(Object.fromEntries(resourceIds)),
        PLAY_GAMES_API_URL: `${url}/games/v1`,
        PLAY_GAMES_TOKEN_URL: `${url}/token`,
    };
    return { env, players, createProof, stop };
}
