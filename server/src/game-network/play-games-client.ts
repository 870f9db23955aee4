import { MAX_GAME_FRIEND_COUNT } from '@rubato/contract';
import { ClientSecretPost, genericGrantRequest, refreshTokenGrant } from 'openid-client';
import { z } from 'zod';
import { createOAuthClient, ignoreInvalidGrant } from '../oauth';
import { assertSuccess, fetchUpstream } from '../upstream';
import type { PlayerClient } from './player-client';
import type { PlayGamesSettings } from './settings';

const SERVICE_NAME = 'Play Games';

const verificationSchema = z.object({ player_id: z.string() });
const friendPageSchema = z.object({
    items: z.array(z.object({ playerId: z.string() })).default([]),
    nextPageToken: z.string().optional(),
});

interface PlayGamesClient extends Required<PlayerClient> {
    /** Returns null if the access token belongs to another application. */
    verifyPlayerId(): Promise<string | null>;
}

function createTokenClient(settings: PlayGamesSettings) {
    return createOAuthClient(
        { issuer: 'https://accounts.google.com', token_endpoint: settings.PLAY_GAMES_TOKEN_URL },
        settings.PLAY_GAMES_CLIENT_ID,
        ClientSecretPost(settings.PLAY_GAMES_CLIENT_SECRET),
        settings.PLAY_GAMES_TOKEN_URL,
    );
}

/** Returns null if the code is invalid or already used. */
export function exchangeServerAuthCode(settings: PlayGamesSettings, code: string) {
    // The code comes from the phone's SDK and not from a redirect, so redirect_uri is empty.
    const parameters = { code, redirect_uri: '' };
    return ignoreInvalidGrant(
        genericGrantRequest(createTokenClient(settings), 'authorization_code', parameters),
    );
}

/** Returns null if the player has revoked access. */
export function refreshPlayGamesTokens(settings: PlayGamesSettings, refreshToken: string) {
    return ignoreInvalidGrant(refreshTokenGrant(createTokenClient(settings), refreshToken));
}

export function createPlayGamesClient(
    settings: PlayGamesSettings,
    accessToken: string,
): PlayGamesClient {
    const resourceIds = settings.PLAY_GAMES_RESOURCE_IDS;
    const sendRequest = (method: string, path: string) =>
        fetchUpstream(`${settings.PLAY_GAMES_API_URL}${path}`, {
            method,
            headers: { Authorization: `Bearer ${accessToken}` },
        });

    return {
        async verifyPlayerId() {
            const path = `/applications/${settings.PLAY_GAMES_APPLICATION_ID}/verify`;
            const response = await sendRequest('GET', path);
            if (response.status === 401 || response.status === 403) return null;
            assertSuccess(response, SERVICE_NAME);
            return verificationSchema.parse(JSON.parse(response.body.toString())).player_id;
        },
        async submitScore(board, value) {
            // Time boards are in milliseconds.
            const score = board === 'totalDistance' ? value : value * 1000;
            const path = `/leaderboards/${resourceIds[board]}/scores?score=${score}`;
            assertSuccess(await sendRequest('POST', path), SERVICE_NAME);
        },
        async unlockAchievement(code) {
            const path = `/achievements/${resourceIds[code]}/unlock`;
            assertSuccess(await sendRequest('POST', path), SERVICE_NAME);
        },
        async listFriendIds() {
            const friendIds: string[] = [];
            let pageToken: string | undefined;
            do {
                const query = pageToken ? `?${new URLSearchParams({ pageToken })}` : '';
                const response = await sendRequest(
                    'GET',
                    `/players/me/players/FRIENDS_ALL${query}`,
                );
                // 403 means that the player has not consented to share the list.
                if (response.status === 403) return [];
                assertSuccess(response, SERVICE_NAME);
                const page = friendPageSchema.parse(JSON.parse(response.body.toString()));
                friendIds.push(...page.items.map((friend) => friend.playerId));
                pageToken = page.nextPageToken;
            } while (pageToken && friendIds.length < MAX_GAME_FRIEND_COUNT);
            return friendIds.slice(0, MAX_GAME_FRIEND_COUNT);
        },
    };
}
