import express from 'express';
import { listenOnLoopback } from '../loopback';
import { getBearerToken } from './bearer-token';
import { createFhirStore, loadFhirDefinitions } from './fhir-store';
import { createSmartAuthorization } from './smart-authorization';

/** Stands in for a FHIR R4 server with SMART App Launch. */
export async function startHealthService() {
    const app = express();
    const { url, stop } = await listenOnLoopback(app);
    const fhirUrl = `${url}/fhir`;
    const { router, grants, clientId, clientSecret } = createSmartAuthorization(fhirUrl);
    const { putResource, listObservations } = createFhirStore();
    /** Applies to Observation requests only, so linking still works. */
    const behavior = { forcedStatus: null as number | null, isDroppingConnections: false };

    // The consent page precedes every send, and unlike a send it has no timeout.
    app.get('/oauth/authorize', (_request, _response, next) => {
        loadFhirDefinitions();
        next();
    });
    app.use('/oauth', router);
    app.get('/fhir/.well-known/smart-configuration', (_request, response) => {
        response.json({
            authorization_endpoint: `${url}/oauth/authorize`,
            token_endpoint: `${url}/oauth/token`,
            revocation_endpoint: `${url}/oauth/revoke`,
            grant_types_supported: ['authorization_code'],
            code_challenge_methods_supported: ['S256'],
            capabilities: ['launch-standalone', 'context-standalone-patient', 'permission-offline'],
        });
    });
    app.put(
        '/fhir/Observation',
        express.json({ type: 'application/fhir+json' }),
        async (request, response) => {
            if (behavior.isDroppingConnections) return response.destroy();
            if (behavior.forcedStatus) return response.sendStatus(behavior.forcedStatus);
            const grant = grants.find(({ accessToken }) => accessToken === getBearerToken(request));
            if (!grant) return response.sendStatus(401);
            if (!request.body) return response.sendStatus(415);
            if (request.body.subject?.reference !== `Patient/${grant.patientId}`)
                return response.sendStatus(403);
            const { status, body } = await putResource(
                request.url.slice('/fhir'.length),
                request.body,
            );
            return response.status(status).type('application/fhir+json').json(body);
        },
    );

    const env = {
        HEALTH_FHIR_URL: fhirUrl,
        HEALTH_CLIENT_ID: clientId,
        HEALTH_CLIENT_SECRET: clientSecret,
        HEALTH_SERVICE_NAME: 'Sample Health',
    };
    return { env, behavior, grants, listObservations, stop };
}
