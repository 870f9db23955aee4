import type { GameCenterProof } from '@rubato/contract';
import express from 'express';
import { jwtVerify } from 'jose';
import {
    generateKeyPairSync,
    randomBytes,
    sign,
    X509Certificate,
    type KeyObject,
} from 'node:crypto';
import { z } from 'zod';
import { listenOnLoopback } from '../loopback';
import { getBearerToken } from './bearer-token';
import { generateRsaKeys, issueCertificate } from './certificates';

const BUNDLE_ID = 'app.rubato';
const ISSUER_ID = 'stand-in-issuer';
const KEY_ID = 'STANDINKEY';
const MAX_TOKEN_LIFETIME_S = 20 * 60;

const commonAttributesSchema = z.strictObject({
    bundleId: z.literal(BUNDLE_ID),
    vendorIdentifier: z.string(),
    scopedPlayerId: z.string(),
});
const submissionSchema = z.discriminatedUnion('type', [
    z.strictObject({
        type: z.literal('gameCenterLeaderboardEntrySubmissions'),
        attributes: commonAttributesSchema.extend({ score: z.string().regex(/^\d+$/) }),
    }),
    z.strictObject({
        type: z.literal('gameCenterPlayerAchievementSubmissions'),
        attributes: commonAttributesSchema.extend({ percentageAchieved: z.int().min(0).max(100) }),
    }),
]);

async function isApiTokenValid(token: string, publicKey: KeyObject): Promise<boolean> {
    const jwt = await jwtVerify<{ iat: number; exp: number }>(token, publicKey, {
        algorithms: ['ES256'],
        issuer: ISSUER_ID,
        audience: 'appstoreconnect-v1',
        requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    if (jwt?.protectedHeader.kid !== KEY_ID) return false;
    return jwt.payload.exp - jwt.payload.iat <= MAX_TOKEN_LIFETIME_S;
}

/** Stands in for the App Store Connect API, Apple's certificate host, and GameKit on the phone. */
export async function startGameCenter() {
    const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const [authorityKeys, identityKeys] = await Promise.all([generateRsaKeys(), generateRsaKeys()]);
    const certificateFactories = new Map([
        ['valid.cer', () => issueCertificate(identityKeys, authorityKeys)],
        [
            'expired.cer',
            () => issueCertificate(identityKeys, authorityKeys, new Date(Date.now() - 60_000)),
        ],
        ['self-signed.cer', () => issueCertificate(identityKeys, identityKeys)],
    ]);
    const submissions: z.infer<typeof submissionSchema>['attributes'][] = [];
    const behavior = { forcedStatus: null as number | null };

    const app = express();
    app.use((_request, response, next) =>
        behavior.forcedStatus ? response.sendStatus(behavior.forcedStatus) : next(),
    );
    app.get('/public-key/redirect.cer', (_request, response) => response.redirect('valid.cer'));
    app.get('/public-key/:fileName', (request, response) => {
        const pem = certificateFactories.get(request.params.fileName)?.();
        return pem ? response.send(new X509Certificate(pem).raw) : response.sendStatus(404);
    });
    app.post('/v1/:type', express.json(), async (request, response) => {
        if (!(await isApiTokenValid(getBearerToken(request), apiKeys.publicKey))) {
            return response.sendStatus(401);
        }
        const submission = submissionSchema.safeParse(request.body?.data).data;
        if (submission?.type !== request.params.type) return response.sendStatus(409);
        submissions.push(submission.attributes);
        return response.status(201).json({ data: submission });
    });
    const { url, stop } = await listenOnLoopback(app);

    function createProof(
        playerName: string,
        friendNames: string[] = [],
        timestampMs = Date.now(),
    ): GameCenterProof {
        const teamPlayerId = `T:${playerName}`;
        const salt = randomBytes(4);
        const timestamp = Buffer.from(timestampMs.toString(16).padStart(16, '0'), 'hex');
        const payload = Buffer.concat([Buffer.from(teamPlayerId + BUNDLE_ID), timestamp, salt]);
        return {
            network: 'gameCenter',
            teamPlayerId,
            gamePlayerId: `A:${playerName}`,
            publicKeyUrl: `${url}/public-key/valid.cer`,
            signature: sign('sha256', payload, identityKeys.privateKey).toString('base64'),
            salt: salt.toString('base64'),
            timestampMs,
            friendIds: friendNames.map((name) => `A:${name}`),
        };
    }

    const env = {
        GAME_CENTER_BUNDLE_ID: BUNDLE_ID,
        GAME_CENTER_ISSUER_ID: ISSUER_ID,
        GAME_CENTER_KEY_ID: KEY_ID,
        GAME_CENTER_PRIVATE_KEY: apiKeys.privateKey
            .export({ type: 'pkcs8', format: 'pem' })
            .toString(),
        GAME_CENTER_CA_CERTIFICATES: issueCertificate(authorityKeys, authorityKeys),
        GAME_CENTER_API_URL: url,
        GAME_CENTER_PUBLIC_KEY_URL: `${url}/public-key`,
    };
    return { env, behavior, submissions, createProof, stop };
}
