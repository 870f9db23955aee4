import { z } from 'zod';
import { gameCenterSettingsSchema, playGamesSettingsSchema } from '../game-network/settings';
import { healthSettingsSchema } from '../health/settings';
import {
    createIntegerSchema,
    parseOptionalSettings,
    parseSettings,
    type Environment,
} from './settings';

const mailboxSchema = z
    .string()
    .regex(/^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/, 'must be an email address');
const hourlyLimitSchema = createIntegerSchema(1, 1_000_000);

const coreSettingsSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: mailboxSchema,
    APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
    PORT: createIntegerSchema(0, 65_535),
    HOST: z.string().optional(),
    DATABASE_POOL_SIZE: createIntegerSchema(2, 1000).default(10),
    FEEDBACK_TO: mailboxSchema.optional(),
    LOG_LEVEL: z
        .enum(
            ['debug', 'info', 'warn', 'error', 'silent'],
            'must be debug, info, warn, error or silent',
        )
        .default('info'),
    TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
    RATE_LIMIT_PER_EMAIL: hourlyLimitSchema.default(10),
    RATE_LIMIT_PER_IP: hourlyLimitSchema.default(600),
    RATE_LIMIT_PER_ACCOUNT: hourlyLimitSchema.default(120),
});

export function parseConfig(env: Environment) {
    return {
        ...parseSettings(coreSettingsSchema, env),
        gameCenter: parseOptionalSettings(gameCenterSettingsSchema, env),
        playGames: parseOptionalSettings(playGamesSettingsSchema, env),
        health: parseOptionalSettings(healthSettingsSchema, env),
    };
}
export type Config = ReturnType<typeof parseConfig>;

export function parseDatabaseUrl(env: Environment): string {
    return parseSettings(coreSettingsSchema.pick({ DATABASE_URL: true }), env).DATABASE_URL;
}
