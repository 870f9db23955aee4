import { z } from 'zod';
import { workoutSummarySchema } from '../workout';

/** Fixed, because the server and the health service accept only a URL that they have on record. */
export const APP_REDIRECT_URL = 'rubato://health-link';

export const healthLinkStartRequestSchema = z.object({
    /** The app's own link. It must be on the server's allowlist. */
    redirectUrl: z.url().max(512),
});

export const healthLinkStartResponseSchema = z.object({ authorizationUrl: z.string() });

export const healthLinkFinishRequestSchema = z.object({
    /** The redirect URL with the query that the provider added. */
    callbackUrl: z.url().max(8192),
});

export const healthLinkFinishResponseSchema = z.object({
    /** The server's handle for the link. It is useless without this account's session. */
    healthToken: z.string(),
});

export const healthSendRequestSchema = z.object({
    healthToken: z.string().max(128),
    summary: workoutSummarySchema,
});
export type HealthSendRequest = z.infer<typeof healthSendRequestSchema>;

export const HEALTH_SEND_RESULTS = ['sent', 'failed', 'retryLater', 'linkRequired'] as const;
export type HealthSendResult = (typeof HEALTH_SEND_RESULTS)[number];

/** Comes with HTTP 200 for every result, so a provider's status is never taken for the server's. */
export const healthSendResponseSchema = z.object({ result: z.enum(HEALTH_SEND_RESULTS) });
