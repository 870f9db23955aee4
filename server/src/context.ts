import type { Knex } from 'knex';
import type { Logger } from 'pino';
import type { Config } from './config/config';
import { connectDatabase } from './database/connection';
import { createRateLimiter, type RateLimiter } from './http/rate-limiter';
import { createMailer, type Mailer } from './mailer';
import { createSecrets, type Secrets } from './secrets';

/** The dependencies of routes and jobs. */
export interface Context {
    config: Config;
    db: Knex;
    logger: Logger;
    mailer: Mailer;
    rateLimiter: RateLimiter;
    secrets: Secrets;
}

export function createContext(config: Config, logger: Logger): Context {
    const db = connectDatabase(config.DATABASE_URL, {
        poolSize: config.DATABASE_POOL_SIZE,
        logger,
    });
    const secrets = createSecrets(config.APP_SECRET);
    const rateLimiter = createRateLimiter(config, db, secrets);
    return { config, db, logger, mailer: createMailer(config), rateLimiter, secrets };
}
