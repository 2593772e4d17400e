import { executeStatements } from './executeStatements';
import { createImmutabilityTriggers, dropImmutabilityTriggers } from './immutabilityTriggers';
import { sql } from './kysely';
import { INITIAL_SCHEMA_STATEMENTS } from './migrations/0001-initial/statements';
import type { Database } from './schema';

/** The statements at index N upgrade version N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA_STATEMENTS];

export const LATEST_SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
    override name = 'NewerSchemaError';
}

async function getSchemaVersion(database: Database): Promise<number> {
    const result = await sql<{ userVersion: number }>`PRAGMA user_version`.execute(database);
    return result.rows[0]?.userVersion ?? 0;
}

/** Upgrades the schema to `targetVersion`. Call it inside `runWithoutImmutabilityTriggers`. */
export async function applyMigrations(transaction: Database, targetVersion: number): Promise<void> {
    const currentVersion = await getSchemaVersion(transaction);
    await executeStatements(transaction, [
        ...MIGRATIONS.slice(currentVersion, targetVersion).flat(),
        `PRAGMA user_version = ${targetVersion}`,
    ]);
}

/** Runs `operation` in one transaction. It must leave the schema at LATEST_SCHEMA_VERSION. */
export async function runWithoutImmutabilityTriggers(
    database: Database,
    operation: (transaction: Database) => Promise<void>,
): Promise<void> {
    await database.transaction().execute(async (transaction) => {
        await dropImmutabilityTriggers(transaction);
        await operation(transaction);
        await createImmutabilityTriggers(transaction);
    });
}

export async function migrateToLatestSchema(database: Database): Promise<void> {
    const currentVersion = await getSchemaVersion(database);
    if (currentVersion > LATEST_SCHEMA_VERSION) {
        throw new NewerSchemaError(
            `Schema version ${currentVersion} exceeds the latest known, ${LATEST_SCHEMA_VERSION}.`,
        );
    }
    if (currentVersion < LATEST_SCHEMA_VERSION) {
        await runWithoutImmutabilityTriggers(database, (transaction) =>
            applyMigrations(transaction, LATEST_SCHEMA_VERSION),
        );
    }
}
