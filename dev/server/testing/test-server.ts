import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { startDevServer, type DevServerOptions } from '..';
import { connectDatabase } from '../../../server/src/database/connection';
import { createLogger } from '../../../server/src/logger';
import { createApiClient } from '../api-client';

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(isDone: () => Promise<unknown> | unknown): Promise<void> {
    const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
    while (!(await isDone())) {
        if (Date.now() > deadlineMs)
            throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms: ${isDone}`);
        await sleep(POLL_INTERVAL_MS);
    }
}

/** The dev server on a temporary database, with access to its tables, jobs and log. */
export async function startTestServer(options: DevServerOptions = {}) {
    const logLines: string[] = [];
    const logger = createLogger('debug', { write: (line) => logLines.push(line) });
    const server = await startDevServer({
        isTemporary: true,
        hasSampleRunners: false,
        logger,
        ...options,
    });
    const db = connectDatabase(server.config.DATABASE_URL, { poolSize: 1 });

    return {
        ...server,
        db,
        logLines,
        anonymous: createApiClient(server.url),
        signIn: (email = `${randomUUID()}@example.com`) => server.signIn(email),
        waitForJobs: () => waitUntil(async () => !(await db('graphile_worker.jobs').first('id'))),
        waitForFailedJob: () =>
            waitUntil(() => db('graphile_worker.jobs').whereNotNull('last_error').first('id')),
        /** Skips the backoff. The restart makes the worker poll at once. */
        async retryJobs() {
            await db.raw(
                'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
            );
            await server.restart();
        },
        /** Every row of every table, as text. */
        async dumpDatabase(): Promise<string> {
            const tableNames = await db('pg_tables')
                .where({ schemaname: 'public' })
                .pluck('tablename');
            return JSON.stringify(await Promise.all(tableNames.map((name) => db(name).select())));
        },
        async stop() {
            await db.destroy();
            await server.stop();
        },
    };
}
