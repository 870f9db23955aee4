import type { Knex } from 'knex';
import type { Context } from '../context';
import { generateToken } from '../secrets';

const DAY_MS = 24 * 3600 * 1000;
const IDLE_TIMEOUT_MS = 365 * DAY_MS;

export interface Session {
    userId: string;
    tokenHash: string;
}

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession({ db, secrets }: Context, userId: string): Promise<string> {
    const token = generateToken();
    await db('sessions').insert({ token_hash: secrets.hashText(token), user_id: userId });
    return token;
}

export async function findSession(
    { db, secrets }: Context,
    token: string,
): Promise<Session | null> {
    const tokenHash = secrets.hashText(token);
    const row = await db('sessions')
        .where({ token_hash: tokenHash })
        .first<{ user_id: string; renewed_at: Date } | undefined>('user_id', 'renewed_at');
    if (!row) return null;

    const idleMs = Date.now() - row.renewed_at.getTime();
    if (idleMs > IDLE_TIMEOUT_MS) return null;
    // Renewing at most once a day keeps reads free of writes.
    if (idleMs > DAY_MS) {
        await db('sessions').where({ token_hash: tokenHash }).update({ renewed_at: db.fn.now() });
    }
    return { userId: row.user_id, tokenHash };
}

export async function deleteSession(db: Knex, { tokenHash }: Session): Promise<void> {
    await db('sessions').where({ token_hash: tokenHash }).delete();
}

export async function deleteExpiredSessions(db: Knex): Promise<void> {
    await db('sessions')
        .where('renewed_at', '<', new Date(Date.now() - IDLE_TIMEOUT_MS))
        .delete();
}
