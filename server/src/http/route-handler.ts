import express, { type Request, type RequestHandler, type Response } from 'express';
import { promisify } from 'node:util';
import type { z } from 'zod';
import { findSession } from '../auth/sessions';
import type { Context } from '../context';
import { ApiError } from './api-error';
import { getClientNetwork } from './rate-limiter';
import { DEFAULT_MAX_BODY_BYTES, type Route } from './route';

const MAX_REPORTED_ISSUE_COUNT = 5;

function parseInput<Output>(name: string, schema: z.ZodType<Output>, input: unknown): Output {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const problems = result.error.issues
        .slice(0, MAX_REPORTED_ISSUE_COUNT)
        .map(({ path, message }) => `${[name, ...path].join('.')}: ${message}`);
    throw new ApiError('invalidRequest', problems.join('; '));
}

function createBodyReader(maxBodyBytes: number) {
    const parseJson = promisify(express.json({ limit: maxBodyBytes }));
    return async (request: Request, response: Response): Promise<unknown> => {
        await parseJson(request, response).catch(({ status }: { status?: number }) => {
            throw status === 413
                ? new ApiError('payloadTooLarge', `body: Must not exceed ${maxBodyBytes} bytes`)
                : new ApiError('invalidRequest', 'body: Must be UTF-8 JSON, plain or gzip');
        });
        return request.body;
    };
}

async function authenticateRequest(context: Context, route: Route, request: Request) {
    if (route.auth === 'none') return null;
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token ? await findSession(context, token) : null;
    if (!session && route.auth === 'required') {
        throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
    }
    return session;
}

export function createRouteHandler(context: Context, route: Route): RequestHandler {
    const readBody = createBodyReader(route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES);
    return async (request, response) => {
        // Authentication comes first, so that an anonymous caller's upload is never parsed.
        const session = await authenticateRequest(context, route, request);
        const input = {
            session,
            clientNetwork: getClientNetwork(request.ip ?? ''),
            params: route.params ? parseInput('params', route.params, request.params) : {},
            query: route.query ? parseInput('query', route.query, request.query) : {},
            body: route.body && parseInput('body', route.body, await readBody(request, response)),
        };
        const result = await route.handle(input, context);
        response.set('Cache-Control', 'no-store');
        if (route.response) response.json(result);
        else response.status(204).end();
    };
}
