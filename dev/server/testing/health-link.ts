import {
    APP_REDIRECT_URL,
    healthLinkFinishResponseSchema,
    healthLinkStartResponseSchema,
} from '@rubato/contract';
import type { SignedInClient } from '../api-client';

/** Submits the consent page as a browser does. Returns the callback URL. */
export async function submitConsentPage(
    authorizationUrl: string,
    decision: string,
): Promise<string | null> {
    const page = await (await fetch(authorizationUrl)).text();
    const action = page.match(/action="([^"]+)"/)?.[1];
    if (!action) throw new Error(`The consent page has no form: ${page}`);
    const response = await fetch(new URL(action, authorizationUrl), {
        method: 'POST',
        body: new URLSearchParams({ decision }),
        redirect: 'manual',
    });
    return response.headers.get('location');
}

/** Starts a link and submits its consent page. Returns the callback URL. */
export async function authorizeHealthLink(
    client: SignedInClient,
    { decision = 'allow', redirectUrl = APP_REDIRECT_URL } = {},
): Promise<string | null> {
    const { body } = await client.post('/health/link/start', { redirectUrl });
    const { authorizationUrl } = healthLinkStartResponseSchema.parse(body);
    return submitConsentPage(authorizationUrl, decision);
}

/** Returns the healthToken. */
export async function linkHealthService(client: SignedInClient): Promise<string> {
    const callbackUrl = await authorizeHealthLink(client);
    const { body } = await client.post('/health/link/finish', { callbackUrl });
    return healthLinkFinishResponseSchema.parse(body).healthToken;
}
