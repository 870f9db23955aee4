import {
    authorizationCodeGrant,
    buildAuthorizationUrl,
    calculatePKCECodeChallenge,
    ClientSecretBasic,
    None,
    refreshTokenGrant,
    tokenRevocation,
} from 'openid-client';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import { createOAuthClient, ignoreInvalidGrant } from '../oauth';
import { assertSuccess, fetchUpstream } from '../upstream';
import type { HealthSettings } from './settings';

const SCOPE = 'launch/patient offline_access patient/Observation.crus';

const smartConfigurationSchema = z.object({
    issuer: z.string().optional(),
    authorization_endpoint: z.url(),
    token_endpoint: z.url(),
    revocation_endpoint: z.url().optional(),
});

/** The provider's authorisation for one link. */
export interface Grant {
    patientId: string;
    accessToken: string;
    refreshToken?: string;
}

export interface AuthorizationRequest {
    redirectUrl: string;
    state: string;
    codeVerifier: string;
}

async function discoverProvider({
    HEALTH_FHIR_URL,
    HEALTH_CLIENT_ID,
    HEALTH_CLIENT_SECRET,
}: HealthSettings) {
    const response = await fetchUpstream(`${HEALTH_FHIR_URL}/.well-known/smart-configuration`, {
        headers: { Accept: 'application/json' },
    });
    assertSuccess(response, 'SMART discovery');
    // SMART requires an issuer only of providers that support OpenID Connect.
    const { issuer = HEALTH_FHIR_URL, ...endpoints } = smartConfigurationSchema.parse(
        JSON.parse(response.body.toString()),
    );
    const auth = HEALTH_CLIENT_SECRET ? ClientSecretBasic(HEALTH_CLIENT_SECRET) : None();
    return createOAuthClient({ issuer, ...endpoints }, HEALTH_CLIENT_ID, auth, HEALTH_FHIR_URL);
}

export async function createAuthorizationUrl(
    settings: HealthSettings,
    request: AuthorizationRequest,
): Promise<string> {
    return buildAuthorizationUrl(await discoverProvider(settings), {
        redirect_uri: request.redirectUrl,
        scope: SCOPE,
        state: request.state,
        aud: settings.HEALTH_FHIR_URL,
        code_challenge: await calculatePKCECodeChallenge(request.codeVerifier),
        code_challenge_method: 'S256',
    }).href;
}

export async function exchangeAuthorizationCode(
    settings: HealthSettings,
    { redirectUrl, state, codeVerifier }: AuthorizationRequest,
    code: string,
): Promise<Grant> {
    const callbackUrl = new URL(redirectUrl);
    callbackUrl.search = new URLSearchParams({ code, state }).toString();
    const checks = { expectedState: state, pkceCodeVerifier: codeVerifier };
    const provider = await discoverProvider(settings);
    const tokens = await ignoreInvalidGrant(authorizationCodeGrant(provider, callbackUrl, checks));
    if (!tokens) throw new ApiError('healthLinkFailed', 'The provider rejected the code');
    if (typeof tokens.patient !== 'string') {
        throw new ApiError('healthLinkFailed', "The provider's token response has no patient");
    }
    return {
        patientId: tokens.patient,
        accessToken: tokens.access_token,
        refreshToken: tokens.refresh_token,
    };
}

/** Returns null if the grant cannot be refreshed any more. */
export async function refreshGrant(
    settings: HealthSettings,
    { patientId, refreshToken }: Grant,
): Promise<Grant | null> {
    if (!refreshToken) return null;
    const provider = await discoverProvider(settings);
    const tokens = await ignoreInvalidGrant(refreshTokenGrant(provider, refreshToken));
    if (!tokens) return null;
    return {
        patientId,
        accessToken: tokens.access_token,
        refreshToken: tokens.refresh_token ?? refreshToken,
    };
}

export async function revokeGrant(settings: HealthSettings, grant: Grant): Promise<void> {
    const provider = await discoverProvider(settings);
    if (!provider.serverMetadata().revocation_endpoint) return;
    await tokenRevocation(provider, grant.refreshToken ?? grant.accessToken);
}
