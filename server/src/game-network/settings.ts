import { ACHIEVEMENT_CODES, BOARDS } from '@rubato/contract';
import assert from 'node:assert';
import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { createParsedSchema, serviceUrlSchema } from '../config/settings';

/** Many hosts cannot put a line break into a variable, so `\n` may stand for one. */
function unescapeLineBreaks(text: string): string {
    return text.replaceAll('\\n', '\n');
}

function parseSigningKey(pem: string): KeyObject {
    const key = createPrivateKey(unescapeLineBreaks(pem));
    assert.equal(key.asymmetricKeyDetails?.namedCurve, 'prime256v1');
    return key;
}

function parseCertificates(bundle: string): X509Certificate[] {
    return unescapeLineBreaks(bundle)
        .split(/(?=-----BEGIN CERTIFICATE-----)/)
        .map((pem) => new X509Certificate(pem));
}

const RESOURCE_NAMES = [...BOARDS, ...ACHIEVEMENT_CODES] as const;
const resourceIdsSchema = z.record(z.enum(RESOURCE_NAMES), z.string().min(1));

export const gameCenterSettingsSchema = z.object({
    GAME_CENTER_BUNDLE_ID: z.string(),
    GAME_CENTER_ISSUER_ID: z.string(),
    GAME_CENTER_KEY_ID: z.string(),
    GAME_CENTER_PRIVATE_KEY: createParsedSchema(parseSigningKey, 'must be a PEM P-256 private key'),
    GAME_CENTER_CA_CERTIFICATES: createParsedSchema(parseCertificates, 'must be PEM certificates'),
    GAME_CENTER_API_URL: serviceUrlSchema.default('https://api.appstoreconnect.apple.com'),
    GAME_CENTER_PUBLIC_KEY_URL: serviceUrlSchema.default('https://static.gc.apple.com/public-key'),
});
export type GameCenterSettings = z.infer<typeof gameCenterSettingsSchema>;

export const playGamesSettingsSchema = z.object({
    PLAY_GAMES_APPLICATION_ID: z.string(),
    PLAY_GAMES_CLIENT_ID: z.string(),
    PLAY_GAMES_CLIENT_SECRET: z.string(),
    PLAY_GAMES_RESOURCE_IDS: createParsedSchema(
        (json) => resourceIdsSchema.parse(JSON.parse(json)),
        `must be a JSON object with the keys ${RESOURCE_NAMES.join(', ')}`,
    ),
    PLAY_GAMES_API_URL: serviceUrlSchema.default('https://games.googleapis.com/games/v1'),
    PLAY_GAMES_TOKEN_URL: serviceUrlSchema.default('https://oauth2.googleapis.com/token'),
});
export type PlayGamesSettings = z.infer<typeof playGamesSettingsSchema>;
