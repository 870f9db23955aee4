import ipaddr from 'ipaddr.js';
import type { Knex } from 'knex';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config/config';
import type { Secrets } from '../secrets';
import { ApiError } from './api-error';

const WINDOW_S = 3600;

/** An IPv6 subscriber controls a whole /64, so its addresses count as one. */
export function getClientNetwork(ip: string): string {
    if (!ipaddr.isValid(ip)) return ip;
    return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export function createRateLimiter(config: Config, db: Knex, secrets: Secrets) {
    function createLimit(keyPrefix: string, points: number) {
        const limiter = new RateLimiterPostgres({
            storeClient: db,
            storeType: 'knex',
            tableName: 'rate_limits',
            tableCreated: true,
            clearExpiredByTimeout: false,
            duration: WINDOW_S,
            keyPrefix,
            points,
        });
        /** Counts one call of `action` by `subject`, and throws past the limit. */
        return async (action: string, subject: string): Promise<void> => {
            try {
                await limiter.consume(`${action}:${secrets.hashText(subject)}`);
            } catch (rejection) {
                if (!(rejection instanceof RateLimiterRes)) throw rejection;
                const retryAfterS = Math.ceil(rejection.msBeforeNext / 1000);
                throw new ApiError('rateLimited', `Too many requests; retry in ${retryAfterS} s`, {
                    retryAfterS,
                });
            }
        };
    }

    return {
        limitByEmail: createLimit('email', config.RATE_LIMIT_PER_EMAIL),
        limitByIp: createLimit('ip', config.RATE_LIMIT_PER_IP),
        limitByAccount: createLimit('account', config.RATE_LIMIT_PER_ACCOUNT),
    };
}
export type RateLimiter = ReturnType<typeof createRateLimiter>;
