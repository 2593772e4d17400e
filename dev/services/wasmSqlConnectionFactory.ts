import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { FileStore } from '../../src/services/fileStore';
import type { SqlConnectionFactory } from '../../src/services/sqlConnection';

const READ_STATEMENT_PATTERN = /^\s*(select|with)\b/i;

/** The time without a commit after which 'onIdle' persists. */
const IDLE_TIMEOUT_MS = 3000;

interface WasmSqliteOptions {
    sqlite: Sqlite3Static;
    fileStore: FileStore;
    /** When the in-memory database is serialised to its file. */
    persistence: 'onCommit' | 'onIdle' | 'onClose';
}

interface SharedDatabase {
    database: Database;
    connectionCount: number;
}

function deserializeDatabase({ capi, oo1, wasm }: Sqlite3Static, bytes: Uint8Array): Database {
    const database = new oo1.DB();
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    if (bytes.length > 0) {
        const pointer = wasm.allocFromTypedArray(bytes);
        database.checkRc(
            capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
        );
    }
    return database;
}

/** Real SQLite with FTS5 and without SQLCipher. Connections to one file share one database. */
export function createWasmSqlConnectionFactory({
    sqlite,
    fileStore,
    persistence,
}: WasmSqliteOptions): SqlConnectionFactory {
    const openDatabases = new Map<string, SharedDatabase>();

    async function loadDatabase(uri: string): Promise<SharedDatabase> {
        if (!(await fileStore.hasFile(uri))) {
            await fileStore.writeFile(uri, new Uint8Array());
        }
        const database = deserializeDatabase(sqlite, await fileStore.readFile(uri));
        return { database, connectionCount: 0 };
    }

    return {
        async openConnection({ directoryUri, fileName }) {
            const uri = `${directoryUri}/${fileName}`;
            const shared = openDatabases.get(uri) ?? (await loadDatabase(uri));
            const { database } = shared;
            shared.connectionCount += 1;
            openDatabases.set(uri, shared);

            let idleTimer: ReturnType<typeof setTimeout> | undefined;

            async function persistDatabase(): Promise<void> {
                // As on a device, writing to a deleted database does not recreate its file.
                if (await fileStore.hasFile(uri)) {
                    await fileStore.writeFile(uri, sqlite.capi.sqlite3_js_db_export(database));
                }
            }

            return {
                async executeStatement(sql, parameters) {
                    const bind = parameters.length > 0 ? [...parameters] : undefined;
                    const rows = database.selectObjects(sql, bind);
                    const changedRowCount = database.changes();
                    const hasCommitted =
                        sqlite.capi.sqlite3_txn_state(database, 'main') ===
                            sqlite.capi.SQLITE_TXN_NONE && !READ_STATEMENT_PATTERN.test(sql);
                    if (hasCommitted && persistence === 'onCommit') {
                        await persistDatabase();
                    } else if (hasCommitted && persistence === 'onIdle') {
                        clearTimeout(idleTimer);
                        idleTimer = setTimeout(() => void persistDatabase(), IDLE_TIMEOUT_MS);
                    }
                    return { rows, changedRowCount };
                },
                async close() {
                    clearTimeout(idleTimer);
                    shared.connectionCount -= 1;
                    if (shared.connectionCount === 0) {
                        openDatabases.delete(uri);
                        if (persistence !== 'onCommit') {
                            await persistDatabase();
                        }
                        database.close();
                    }
                },
            };
        },
    };
}
