import {
    OpenApiGeneratorV31,
    OpenAPIRegistry,
    type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {
    API_ERROR_STATUSES,
    errorResponseSchema,
    trackChunkSchema,
    type ApiErrorCode,
} from '@rubato/contract';
import { z } from 'zod';
import packageJson from '../../package.json';
import { DEFAULT_MAX_BODY_BYTES, type Route } from './route';

const SECURITY_BY_AUTH: Record<Route['auth'], RouteConfig['security']> = {
    required: [{ session: [] }],
    optional: [{ session: [] }, {}],
    none: [],
};

const errorSchema = errorResponseSchema.meta({ id: 'Error' });

function describeJson(description: string, schema: z.ZodType) {
    return { description, content: { 'application/json': { schema } } };
}

/** The columns are `z.custom` schemas, whose type the generator cannot derive. */
function describeTrackColumns(): void {
    for (const column of Object.values(trackChunkSchema.shape)) {
        const type = column.safeParse([null]).success ? ['integer', 'null'] : 'integer';
        z.globalRegistry.add(column, { type: 'array', items: { type } });
    }
}

function listErrorCodes(route: Route): ApiErrorCode[] {
    const codes = new Set(route.errors);
    if (route.body || route.query || route.params) codes.add('invalidRequest');
    if (route.body) codes.add('payloadTooLarge');
    if (route.auth === 'required') codes.add('unauthorized');
    return [...codes];
}

function describeResponses(route: Route): RouteConfig['responses'] {
    const responses: RouteConfig['responses'] = route.response
        ? { 200: describeJson('Success', route.response) }
        : { 204: { description: 'Success' } };
    const codes = listErrorCodes(route);
    for (const status of codes.map((code) => API_ERROR_STATUSES[code])) {
        const statusCodes = codes.filter((code) => API_ERROR_STATUSES[code] === status);
        responses[status] = describeJson(statusCodes.join(', '), errorSchema);
    }
    return responses;
}

export function generateOpenApiDocument(routes: Route[]) {
    describeTrackColumns();
    const registry = new OpenAPIRegistry();
    registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
    for (const route of routes) {
        const {
            method,
            summary,
            params,
            query,
            body,
            maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
        } = route;
        registry.registerPath({
            method,
            path: route.path.replace(/:(\w+)/g, '{$1}'),
            summary,
            security: SECURITY_BY_AUTH[route.auth],
            request: {
                params,
                query,
                body: body && {
                    ...describeJson(`At most ${maxBodyBytes} bytes`, body),
                    required: true,
                },
            },
            responses: describeResponses(route),
        });
    }
    return new OpenApiGeneratorV31(registry.definitions).generateDocument({
        openapi: '3.1.0',
        info: { title: 'Rubato API', version: packageJson.version },
    });
}
