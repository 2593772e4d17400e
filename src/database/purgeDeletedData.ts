import { executeStatements } from './executeStatements';
import type { Database } from './schema';

/** Removes the copies of deleted rows that `secure_delete` does not overwrite. */
export function purgeDeletedData(database: Database): Promise<void> {
    return executeStatements(database, ['PRAGMA wal_checkpoint(TRUNCATE)']);
}
