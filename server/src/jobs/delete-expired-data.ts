import type { Knex } from 'knex';
import { deleteExpiredSessions } from '../auth/sessions';
import { clearExpiredGameFriends } from '../game-network/players';

export async function deleteExpiredData(db: Knex): Promise<void> {
    const now = new Date();
    await db('sign_in_codes').where('expires_at', '<', now).delete();
    await db('health_link_requests').where('expires_at', '<', now).delete();
    await db('rate_limits').where('expire', '<', now.getTime()).delete();
    await deleteExpiredSessions(db);
    await clearExpiredGameFriends(db);
}
