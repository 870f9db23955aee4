import { knex, type Knex } from 'knex';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 8000;

export function connectDatabase(
    databaseUrl: string,
    { poolSize = 10, logger }: { poolSize?: number; logger?: Logger } = {},
): Knex {
    // Knex also throws what it logs, and the caller reports that error.
    const logMessage = (message: unknown) => logger?.debug(String(message));
    return knex({
        client: 'pg',
        connection: {
            connectionString: databaseUrl,
            connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        },
        pool: { min: 0, max: poolSize },
        acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
        // Keeps bound values, such as positions, out of error messages.
        compileSqlOnError: false,
        log: { warn: logMessage, error: logMessage },
    });
}

export async function assertConnected(db: Knex): Promise<void> {
    await db.raw('select 1').catch((cause: NodeJS.ErrnoException) => {
        throw new Error(`cannot connect to DATABASE_URL (${cause.message || cause.code})`, {
            cause,
        });
    });
}
