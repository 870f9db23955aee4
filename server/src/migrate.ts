import { parseDatabaseUrl } from './config/config';
import { migrateDatabase } from './database/migrations';

async function runMigrations(): Promise<void> {
    const appliedNames = await migrateDatabase(parseDatabaseUrl(process.env));
    console.log(
        appliedNames.length > 0 ? `Applied ${appliedNames.join(', ')}` : 'Already up to date',
    );
}

runMigrations().catch((error: Error) => {
    console.error(`Migration failed: ${error.message}`);
    process.exitCode = 1;
});
