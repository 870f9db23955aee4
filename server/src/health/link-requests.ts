import type { Context } from '../context';
import { ApiError, awaitUpstream, requireService } from '../http/api-error';
import { generateToken } from '../secrets';
import { createHealthLink } from './links';
import { createAuthorizationUrl, exchangeAuthorizationCode } from './smart-client';

const SERVICE_NAME = 'The health service';
const REQUEST_LIFETIME_MS = 30 * 60_000;

/** Returns the provider's authorisation URL. It replaces the user's unfinished request. */
export async function startLink(
    { config, db, secrets }: Context,
    userId: string,
    requestedUrl: string,
): Promise<string> {
    const settings = requireService(config.health, SERVICE_NAME);
    const redirectUrl = new URL(requestedUrl).href;
    if (!settings.HEALTH_REDIRECT_URLS.includes(redirectUrl)) {
        throw new ApiError('invalidRequest', 'body.redirectUrl: Must be in HEALTH_REDIRECT_URLS');
    }

    const request = { redirectUrl, state: generateToken(), codeVerifier: generateToken() };
    const authorizationUrl = await awaitUpstream(
        SERVICE_NAME,
        createAuthorizationUrl(settings, request),
    );
    await db('health_link_requests')
        .insert({
            user_id: userId,
            state_hash: secrets.hashText(request.state),
            encrypted_code_verifier: await secrets.encryptText(request.codeVerifier),
            redirect_url: redirectUrl,
            expires_at: new Date(Date.now() + REQUEST_LIFETIME_MS),
        })
        .onConflict('user_id')
        .merge();
    return authorizationUrl;
}

/** Returns the healthToken. Only the account that started a request can finish it, and only once. */
export async function finishLink(
    context: Context,
    userId: string,
    callbackUrl: string,
): Promise<string> {
    const { config, db, secrets } = context;
    const settings = requireService(config.health, SERVICE_NAME);
    const { state = '', code } = Object.fromEntries(new URL(callbackUrl).searchParams);
    const [row] = await db('health_link_requests')
        .where({ user_id: userId, state_hash: secrets.hashText(state) })
        .where('expires_at', '>', new Date())
        .delete(['encrypted_code_verifier', 'redirect_url']);
    if (!row)
        throw new ApiError('healthLinkFailed', 'state matches no pending link of this account');
    if (!code) throw new ApiError('healthLinkFailed', 'The provider did not grant access');

    const codeVerifier = await secrets.decryptText(row.encrypted_code_verifier);
    const request = { redirectUrl: row.redirect_url, state, codeVerifier };
    const grant = await awaitUpstream(
        SERVICE_NAME,
        exchangeAuthorizationCode(settings, request, code),
    );
    return createHealthLink(context, userId, grant);
}
