import express, { type RequestHandler } from 'express';
import { createHash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { renderConsentPage } from './consent-page';

const CLIENT_ID = 'rubato';

const authorizationRequestSchema = z.object({
    response_type: z.literal('code'),
    client_id: z.literal(CLIENT_ID),
    redirect_uri: z.url(),
    scope: z.literal('launch/patient offline_access patient/Observation.crus'),
    state: z.string().min(22),
    aud: z.url(),
    code_challenge: z.string().length(43),
    code_challenge_method: z.literal('S256'),
});
type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

interface IssuedGrant {
    patientId: string;
    /** Null once expired or revoked. */
    accessToken: string | null;
    /** Null once revoked. */
    refreshToken: string | null;
}

/** The authorisation server of SMART App Launch. Codes and refresh tokens are single-use. */
export function createSmartAuthorization(fhirUrl: string) {
    const clientSecret = randomUUID();
    const pendingRequests = new Map<string, AuthorizationRequest>();
    const requestsByCode = new Map<string | undefined, AuthorizationRequest>();
    const grants: IssuedGrant[] = [];

    function redeemCode({ code, redirect_uri, code_verifier = '' }: Record<string, string>) {
        const request = requestsByCode.get(code);
        requestsByCode.delete(code);
        const challenge = createHash('sha256').update(code_verifier).digest('base64url');
        if (request?.code_challenge !== challenge || request.redirect_uri !== redirect_uri)
            return undefined;
        const grant: IssuedGrant = {
            patientId: randomUUID(),
            accessToken: null,
            refreshToken: null,
        };
        grants.push(grant);
        return grant;
    }

    const findGrant = (refreshToken: string) =>
        grants.find((grant) => grant.refreshToken === refreshToken);

    const authenticateClient: RequestHandler = (request, response, next) => {
        const credentials = request.headers.authorization?.replace('Basic ', '') ?? '';
        const decoded = decodeURIComponent(Buffer.from(credentials, 'base64').toString());
        if (decoded === `${CLIENT_ID}:${clientSecret}`) return next();
        return response.status(401).json({ error: 'invalid_client' });
    };

    const router = express.Router().use(express.urlencoded());
    router.get('/authorize', ({ query }, response) => {
        const request = authorizationRequestSchema.safeParse(query).data;
        if (request?.aud !== fhirUrl)
            return response.status(400).json({ error: 'invalid_request' });
        const requestId = randomUUID();
        pendingRequests.set(requestId, request);
        return response.send(renderConsentPage(requestId));
    });
    router.post('/consent/:requestId', ({ params, body }, response) => {
        const request = pendingRequests.get(params.requestId);
        if (!request) return response.sendStatus(404);
        pendingRequests.delete(params.requestId);
        const callbackUrl = new URL(request.redirect_uri);
        callbackUrl.searchParams.set('state', request.state);
        if (body.decision === 'allow') {
            const code = randomUUID();
            requestsByCode.set(code, request);
            callbackUrl.searchParams.set('code', code);
        } else {
            callbackUrl.searchParams.set('error', 'access_denied');
        }
        return response.redirect(303, callbackUrl.href);
    });
    router.post('/token', authenticateClient, ({ body }, response) => {
        const grant =
            body.grant_type === 'refresh_token' ? findGrant(body.refresh_token) : redeemCode(body);
        if (!grant) return response.status(400).json({ error: 'invalid_grant' });
        grant.accessToken = randomUUID();
        grant.refreshToken = randomUUID();
        return response.json({
            token_type: 'Bearer',
            expires_in: 3600,
            access_token: grant.accessToken,
            refresh_token: grant.refreshToken,
            patient: grant.patientId,
        });
    });
    router.post('/revoke', authenticateClient, ({ body }, response) => {
        const grant = findGrant(body.token);
        if (grant) Object.assign(grant, { accessToken: null, refreshToken: null });
        response.sendStatus(200);
    });

    return { router, grants, clientId: CLIENT_ID, clientSecret };
}
