import type { ApiErrorCode } from '@rubato/contract';
import type { z } from 'zod';
import type { Session } from '../auth/sessions';
import type { Context } from '../context';

export const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

interface SessionByAuth {
    required: Session;
    optional: Session | null;
    none: null;
}
type Auth = keyof SessionByAuth;

/** One declaration drives both the Express handler and the OpenAPI document. */
export interface Route<
    RouteAuth extends Auth = Auth,
    Body extends z.ZodType = z.ZodType,
    Query extends z.ZodObject = z.ZodObject,
    Params extends z.ZodObject = z.ZodObject,
    Response extends z.ZodType = z.ZodType,
> {
    method: 'get' | 'post' | 'patch' | 'delete';
    path: string;
    summary: string;
    auth: RouteAuth;
    body?: Body;
    maxBodyBytes?: number;
    query?: Query;
    params?: Params;
    /** A route with no response schema answers 204. */
    response?: Response;
    /** The errors that `handle` throws. */
    errors?: ApiErrorCode[];
    handle(
        request: {
            session: SessionByAuth[RouteAuth];
            body: z.output<Body>;
            query: z.output<Query>;
            params: z.output<Params>;
            /** The caller's IPv4 address or IPv6 prefix. */
            clientNetwork: string;
        },
        context: Context,
    ): Promise<z.output<NoInfer<Response>>>;
}

/** Infers the types of `handle` from the route's schemas. */
export function defineRoute<
    RouteAuth extends Auth,
    Body extends z.ZodType,
    Query extends z.ZodObject,
    Params extends z.ZodObject,
    Response extends z.ZodType = z.ZodVoid,
>(route: Route<RouteAuth, Body, Query, Params, Response>): Route {
    return route;
}
