import { executeStatements } from './executeStatements';
import type { Database } from './schema';
import { SEARCHABLE_TABLE_NAMES } from './tables/search';

/** FTS5 only marks a row as deleted. Its words stay in the index until a merge. */
export function purgeSearchIndexes(database: Database): Promise<void> {
    return executeStatements(
        database,
        SEARCHABLE_TABLE_NAMES.map(
            (name) => `INSERT INTO search_${name} (search_${name}) VALUES ('optimize')`,
        ),
    );
}

/** Removes earlier versions of pages. It cannot run in a transaction. */
export function purgeWriteAheadLog(database: Database): Promise<void> {
    return executeStatements(database, ['PRAGMA wal_checkpoint(TRUNCATE)']);
}
