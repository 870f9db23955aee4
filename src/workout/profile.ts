import { activitySchema } from '@rubato/contract';
import { z } from 'zod';
import { UNITS, WEIGHT_UNITS } from './units';

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 300;
export const LOWEST_MIN_RATE = 0.5;

export const ANNOUNCE_FIELDS = ['distance', 'time', 'pace', 'gap'] as const;
export type AnnounceField = (typeof ANNOUNCE_FIELDS)[number];

export const profileSchema = z.object({
    id: z.uuid(),
    createdAt: z.iso.datetime(),
    isOnboarded: z.boolean().default(false),
    activity: activitySchema.default('run'),
    weightKg: z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG).default(70),
    weightUnit: z.enum(WEIGHT_UNITS).default('kg'),
    units: z.enum(UNITS).default('km'),
    voice: z.enum(['male', 'female']).default('female'),
    cueIntervalType: z.enum(['distance', 'time']).default('distance'),
    /** In the user's units for `distance`, and in minutes for `time`. */
    cueIntervalValue: z.number().positive().default(1),
    announceFields: z.array(z.enum(ANNOUNCE_FIELDS)).default([...ANNOUNCE_FIELDS]),
    /** The "behind" and "back on pace" cues. */
    paceAlertsEnabled: z.boolean().default(true),
    autoPause: z.boolean().default(true),
    slowdownEnabled: z.boolean().default(true),
    minRate: z.number().min(LOWEST_MIN_RATE).max(1).default(0.75),
    musicFollows: z.enum(['whole', 'recent']).default('whole'),
    theme: z.enum(['dark', 'light', 'system']).default('dark'),
    healthLinked: z.boolean().default(false),
});
export type Profile = z.infer<typeof profileSchema>;
