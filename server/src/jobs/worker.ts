import { Logger, run, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { mailFeedback } from '../feedback/feedback';
import { mirrorPlayer } from '../game-network/mirror';
import { revokeHealthGrant } from '../health/links';
import { deleteExpiredData } from './delete-expired-data';
import type { JobPayloads } from './queue';

type Tasks = { [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void> };

/** Each game network occupies at most one worker, so mail still goes out while both hang. */
const CONCURRENCY = 3;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export async function startWorker(context: Context) {
    const tasks: Tasks = {
        mailFeedback: ({ feedbackId }) => mailFeedback(context, feedbackId),
        mirrorPlayer: ({ userId, network }) => mirrorPlayer(context, userId, network),
        revokeHealthGrant: ({ encryptedGrant }) => revokeHealthGrant(context, encryptedGrant),
    };
    const runner = await run({
        connectionString: context.config.DATABASE_URL,
        concurrency: CONCURRENCY,
        maxPoolSize: CONCURRENCY,
        noHandleSignals: true,
        // The third argument, which holds the job's payload, is deliberately not logged.
        logger: new Logger(
            (scope) => (level, message) => context.logger[PINO_LEVELS[level]](scope, message),
        ),
        taskList: {
            ...(tasks as TaskList),
            deleteExpiredData: () => deleteExpiredData(context.db),
        },
        crontab: '0 * * * * deleteExpiredData',
    });

    let isRunning = true;
    runner.events.once('stop', () => (isRunning = false));
    return {
        exited: runner.promise,
        async stop() {
            // runner.stop() rejects if the runner has stopped itself.
            if (isRunning) await runner.stop();
        },
    };
}
