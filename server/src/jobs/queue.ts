import type { GameNetworkName } from '@rubato/contract';
import type { Knex } from 'knex';

export interface JobPayloads {
    mailFeedback: { feedbackId: string };
    mirrorPlayer: { userId: string; network: GameNetworkName };
    revokeHealthGrant: { encryptedGrant: string };
}

interface JobOptions {
    /** Replaces a waiting job that has the same key. */
    jobKey?: string;
    /** Jobs of one queue run one at a time, across all servers. */
    queueName?: string;
}

/** The job commits or rolls back with `trx`. */
export async function enqueueJob<Name extends keyof JobPayloads>(
    trx: Knex.Transaction,
    name: Name,
    payload: JobPayloads[Name],
    { jobKey, queueName }: JobOptions = {},
): Promise<void> {
    await trx.raw('select 1 from graphile_worker.add_job(?, ?, job_key => ?, queue_name => ?)', [
        name,
        JSON.stringify(payload),
        jobKey ?? null,
        queueName ?? null,
    ]);
}
