import { z } from 'zod';

export const API_ERROR_STATUSES = {
    invalidRequest: 400,
    /** The sign-in code is wrong, expired, used, or has had too many attempts. */
    invalidCode: 400,
    /** The mail server permanently rejected the recipient. */
    undeliverableEmail: 400,
    /** The only 401: the session token is missing or no longer valid. */
    unauthorized: 401,
    notFound: 404,
    unknownFriendCode: 404,
    serviceNotConfigured: 404,
    /** An edit arrived for a workout that the server does not have. Repeat it with the track. */
    trackRequired: 409,
    playerAlreadyConnected: 409,
    payloadTooLarge: 413,
    impossibleScore: 422,
    ownFriendCode: 422,
    friendLimitReached: 422,
    invalidProof: 422,
    healthLinkFailed: 422,
    /** Comes with a `Retry-After` header, in seconds. */
    rateLimited: 429,
    internalError: 500,
    /** The database, mail server, game network or health service did not answer. */
    upstreamUnavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const errorResponseSchema = z.object({
    error: z.object({
        code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
        /** For developers. The app words its own text from `code`. */
        message: z.string(),
    }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
