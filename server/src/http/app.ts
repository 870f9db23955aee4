import type { ErrorResponse } from '@rubato/contract';
import compression from 'compression';
import express, {
    type ErrorRequestHandler,
    type Request,
    type RequestHandler,
    type Response,
} from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Context } from '../context';
import { serializeError } from '../logger';
import { ROUTES } from '../routes';
import { ApiError } from './api-error';
import { generateOpenApiDocument } from './openapi';
import { createRouteHandler } from './route-handler';

/** Tracks and pages of history are larger than this; boards are not worth the CPU time. */
const COMPRESSION_THRESHOLD_BYTES = 8192;

/** Headers, queries and bodies hold tokens, codes and positions, so they are never logged. */
const LOG_SERIALIZERS = {
    req: ({ id, method, path }: Request) => ({ id, method, path }),
    res: ({ statusCode }: Response) => ({ statusCode }),
    err: serializeError,
};

function convertToApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof URIError)
        return new ApiError('invalidRequest', 'path: Invalid percent-encoding');
    return new ApiError('internalError', 'Internal server error');
}

const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
    const { status, code, message, retryAfterS } = convertToApiError(error);
    // pino-http adds `err` to the request's log line.
    if (status >= 500) response.err = error;
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (retryAfterS !== undefined) response.set('Retry-After', String(retryAfterS));
    response.status(status).json({ error: { code, message } } satisfies ErrorResponse);
};

export function createApp(context: Context, middleware: RequestHandler[]) {
    const app = express();
    app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
    app.set('etag', false);
    app.use(
        pinoHttp({
            logger: context.logger,
            serializers: LOG_SERIALIZERS,
            wrapSerializers: false,
            customLogLevel: (_request, { statusCode }) => (statusCode >= 500 ? 'error' : 'info'),
        }),
        helmet(),
        compression({ threshold: COMPRESSION_THRESHOLD_BYTES }),
        ...middleware,
    );

    for (const route of ROUTES) app[route.method](route.path, createRouteHandler(context, route));
    const openApiDocument = generateOpenApiDocument(ROUTES);
    app.get('/openapi.json', (_request, response) => response.json(openApiDocument));

    app.use(() => {
        throw new ApiError('notFound', 'No route matches this method and path');
    });
    app.use(handleError);
    return app;
}
