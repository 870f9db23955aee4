import type { Knex } from 'knex';
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { connectDatabase } from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrations';

const UNKNOWN_DATABASE_CODE = '3D000';

export class DatabaseUnavailableError extends Error {
    override readonly name = 'DatabaseUnavailableError';

    constructor(reason: string) {
        super(
            `Cannot use PostgreSQL (${reason}). Start it, or set DATABASE_URL to ` +
                'postgres://USER:PASSWORD@HOST:5432/rubato_dev, with a user that may create databases.',
        );
    }
}

/** Docker and the installers create the role `postgres`; Homebrew names it after the OS user. */
function listDefaultUrls(): string[] {
    return [
        'postgres://postgres:postgres@127.0.0.1:5432/rubato_dev',
        `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/rubato_dev`,
    ];
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
    const url = new URL(databaseUrl);
    url.pathname = `/${name}`;
    return url.href;
}

async function runQuery(databaseUrl: string, sql: string, bindings: Knex.RawBinding[] = []) {
    const db = connectDatabase(databaseUrl, { poolSize: 1 });
    await db.raw(sql, bindings).finally(() => db.destroy());
}

/** `??` in `sql` is the database's name. */
function runMaintenanceQuery(databaseUrl: string, sql: string): Promise<void> {
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql, [name]);
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
    await runQuery(databaseUrl, 'select 1').catch((error: NodeJS.ErrnoException) => {
        if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
        return runMaintenanceQuery(databaseUrl, 'create database ??');
    });
}

async function createFirstAvailableDatabase(
    candidateUrls: string[],
    name?: string,
): Promise<string> {
    const reasons = new Set<string | undefined>();
    for (const candidateUrl of candidateUrls) {
        try {
            const url = name ? replaceDatabaseName(candidateUrl, name) : candidateUrl;
            await createDatabaseIfMissing(url);
            return url;
        } catch (error) {
            const { message, code } = error as NodeJS.ErrnoException;
            reasons.add(message || code);
        }
    }
    throw new DatabaseUnavailableError([...reasons].join('; '));
}

export interface DatabaseOptions {
    /** Defaults to `DATABASE_URL`, then to `rubato_dev` on the local PostgreSQL. */
    databaseUrl?: string;
    /** Uses a new database on the same PostgreSQL, and drops it at the end. */
    isTemporary?: boolean;
}

/** Creates and migrates the database. */
export async function prepareDatabase({
    databaseUrl = process.env.DATABASE_URL,
    isTemporary = false,
}: DatabaseOptions) {
    const url = await createFirstAvailableDatabase(
        databaseUrl ? [databaseUrl] : listDefaultUrls(),
        isTemporary ? `rubato_test_${randomBytes(6).toString('hex')}` : undefined,
    );
    await migrateDatabase(url);
    return {
        url,
        async stop() {
            if (isTemporary) await runMaintenanceQuery(url, 'drop database ?? with (force)');
        },
    };
}
