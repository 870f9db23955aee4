import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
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

export function startWorker(context: Context): Promise<Runner> {
    const tasks: Tasks = {
        mailFeedback: ({ feedbackId }) => mailFeedback(context, feedbackId),
        mirrorPlayer: ({ userId, network }) => mirrorPlayer(context, userId, network),
        revokeHealthGrant: ({ encryptedGrant }) => revokeHealthGrant(context, encryptedGrant),
    };
    return run({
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
}
