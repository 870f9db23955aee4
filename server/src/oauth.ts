import {
    allowInsecureRequests,
    Configuration,
    ResponseBodyError,
    type ClientAuth,
    type ServerMetadata,
} from 'openid-client';
import { UPSTREAM_TIMEOUT_MS } from './upstream';

export function createOAuthClient(
    server: ServerMetadata,
    clientId: string,
    auth: ClientAuth,
    serviceUrl: string,
) {
    const client = new Configuration(server, clientId, undefined, auth);
    client.timeout = UPSTREAM_TIMEOUT_MS / 1000;
    // The settings accept an http: serviceUrl on loopback only.
    if (serviceUrl.startsWith('http:')) allowInsecureRequests(client);
    return client;
}

/** Resolves with null if the authorisation code or refresh token is expired, used or revoked. */
export async function ignoreInvalidGrant<Tokens>(request: Promise<Tokens>): Promise<Tokens | null> {
    try {
        return await request;
    } catch (error) {
        if (error instanceof ResponseBodyError && error.error === 'invalid_grant') return null;
        throw error;
    }
}
