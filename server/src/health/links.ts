import type { Knex } from 'knex';
import type { Context } from '../context';
import { enqueueJob } from '../jobs/queue';
import { generateToken, type Secrets } from '../secrets';
import type { HealthSettings } from './settings';
import { refreshGrant, revokeGrant, type Grant } from './smart-client';

/** Each phone of an account has its own link. */
export interface HealthLink {
    tokenHash: string;
    grant: Grant;
}

function encryptGrant(secrets: Secrets, grant: Grant): Promise<string> {
    return secrets.encryptText(JSON.stringify(grant));
}

async function decryptGrant(secrets: Secrets, encryptedGrant: string): Promise<Grant> {
    return JSON.parse(await secrets.decryptText(encryptedGrant));
}

/** Returns the healthToken, of which only the hash is stored. */
export async function createHealthLink(
    { db, secrets }: Context,
    userId: string,
    grant: Grant,
): Promise<string> {
    const healthToken = generateToken();
    await db('health_links').insert({
        token_hash: secrets.hashText(healthToken),
        user_id: userId,
        encrypted_grant: await encryptGrant(secrets, grant),
    });
    return healthToken;
}

export async function findHealthLink(
    { db, secrets }: Context,
    userId: string,
    healthToken: string,
): Promise<HealthLink | null> {
    const tokenHash = secrets.hashText(healthToken);
    const row = await db('health_links').where({ token_hash: tokenHash, user_id: userId }).first();
    return row ? { tokenHash, grant: await decryptGrant(secrets, row.encrypted_grant) } : null;
}

/** Refresh tokens rotate, so the row lock lets only one of several concurrent requests use one. */
export function refreshHealthLink(
    { db, secrets }: Context,
    settings: HealthSettings,
    link: HealthLink,
): Promise<Grant | null> {
    const linkKey = { token_hash: link.tokenHash };
    return db.transaction(async (trx) => {
        const row = await trx('health_links').where(linkKey).forUpdate().first();
        if (!row) return null;
        const storedGrant = await decryptGrant(secrets, row.encrypted_grant);
        const isAlreadyRefreshed = storedGrant.accessToken !== link.grant.accessToken;
        if (isAlreadyRefreshed) return storedGrant;

        const grant = await refreshGrant(settings, storedGrant);
        if (!grant) return null;
        await trx('health_links')
            .where(linkKey)
            .update({ encrypted_grant: await encryptGrant(secrets, grant) });
        return grant;
    });
}

/** Revocation is a queued job, so a provider's outage cannot block an unlink. */
export async function deleteHealthLinks(trx: Knex.Transaction, userId: string): Promise<void> {
    const rows = await trx('health_links').where({ user_id: userId }).delete(['encrypted_grant']);
    for (const row of rows) {
        await enqueueJob(trx, 'revokeHealthGrant', { encryptedGrant: row.encrypted_grant });
    }
}

export async function revokeHealthGrant(
    { config, secrets }: Context,
    encryptedGrant: string,
): Promise<void> {
    if (!config.health) return;
    await revokeGrant(config.health, await decryptGrant(secrets, encryptedGrant));
}
