import { SignJWT } from 'jose';
import { assertSuccess, fetchUpstream } from '../upstream';
import type { PlayerClient } from './player-client';
import type { GameCenterSettings } from './settings';

function signApiToken(settings: GameCenterSettings): Promise<string> {
    return new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: settings.GAME_CENTER_KEY_ID, typ: 'JWT' })
        .setIssuer(settings.GAME_CENTER_ISSUER_ID)
        .setAudience('appstoreconnect-v1')
        .setIssuedAt()
        .setExpirationTime('10m')
        .sign(settings.GAME_CENTER_PRIVATE_KEY);
}

export function createGameCenterClient(
    settings: GameCenterSettings,
    gamePlayerId: string,
): PlayerClient {
    const bundleId = settings.GAME_CENTER_BUNDLE_ID;

    async function postSubmission(type: string, resourceName: string, values: object) {
        const attributes = {
            bundleId,
            vendorIdentifier: `${bundleId}.${resourceName}`,
            scopedPlayerId: gamePlayerId,
            ...values,
        };
        const response = await fetchUpstream(`${settings.GAME_CENTER_API_URL}/v1/${type}`, {
            method: 'POST',
            headers: {
                Authorization: `Bearer ${await signApiToken(settings)}`,
                'Content-Type': 'application/json',
            },
            body: JSON.stringify({ data: { type, attributes } }),
        });
        assertSuccess(response, 'Game Center');
    }

    return {
        submitScore: (board, value) =>
            postSubmission('gameCenterLeaderboardEntrySubmissions', board, {
                score: String(value),
            }),
        unlockAchievement: (code) =>
            postSubmission('gameCenterPlayerAchievementSubmissions', code, {
                percentageAchieved: 100,
            }),
    };
}
