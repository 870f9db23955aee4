import { APP_REDIRECT_URL } from '@rubato/contract';
import { z } from 'zod';
import { createParsedSchema, serviceUrlSchema } from '../config/settings';

export const healthSettingsSchema = z.object({
    HEALTH_FHIR_URL: serviceUrlSchema,
    HEALTH_CLIENT_ID: z.string(),
    HEALTH_CLIENT_SECRET: z.string().optional(),
    HEALTH_SERVICE_NAME: z.string().default('Health service'),
    HEALTH_REDIRECT_URLS: createParsedSchema(
        (list) => list.split(',').map((url) => new URL(url).href),
        'must be comma-separated URLs',
    ).default([APP_REDIRECT_URL]),
});
export type HealthSettings = z.infer<typeof healthSettingsSchema>;
