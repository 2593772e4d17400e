import { executeStatements } from './executeStatements';
import type { Database } from './schema';
import { SEARCHABLE_TABLE_NAMES } from './tables/search';

/** Removes the copies of deleted rows that `secure_delete` does not overwrite. */
export function purgeDeletedData(database: Database): Promise<void> {
    return executeStatements(database, [
        ...SEARCHABLE_TABLE_NAMES.map(
            (name) => `INSERT INTO search_${name} (search_${name}) VALUES ('optimize')`,
        ),
        'PRAGMA wal_checkpoint(TRUNCATE)',
    ]);
}
