import { Logger, runMigrations } from 'graphile-worker';
import type { Knex } from 'knex';
import path from 'node:path';
import { assertConnected, connectDatabase } from './connection';

const MIGRATOR_CONFIG: Knex.MigratorConfig = {
    directory: path.join(__dirname, '../../migrations'),
    loadExtensions: ['.ts'],
    // During a rolling deploy, an older server starts against a newer database.
    disableMigrationsListValidation: true,
};

/** Returns the names of the migrations that it applied. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
    const db = connectDatabase(databaseUrl);
    try {
        await assertConnected(db);
        await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
        const [, appliedNames] = await db.migrate.latest(MIGRATOR_CONFIG);
        return appliedNames;
    } finally {
        await db.destroy();
    }
}

export async function assertMigrated(db: Knex): Promise<void> {
    await assertConnected(db);
    const [, pendingMigrations] = await db.migrate.list(MIGRATOR_CONFIG);
    if (pendingMigrations.length > 0) {
        throw new Error('the database has pending migrations; run `npm run migrate -w server`');
    }
}
