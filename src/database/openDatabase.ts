import type { Services } from '../services/services';
import {
    DATABASE_FILE_NAME,
    getDataDirectoryUri,
    getDataRootUri,
    type DataDirectory,
} from './dataDirectory';
import { createDriver } from './driver';
import { executeStatements } from './executeStatements';
import {
    CamelCasePlugin,
    Kysely,
    SqliteAdapter,
    SqliteIntrospector,
    SqliteQueryCompiler,
} from './kysely';
import type { Database, Schema } from './schema';

const CONNECTION_PRAGMAS = [
    'PRAGMA foreign_keys = ON',
    // Without it, INSERT OR REPLACE bypasses the delete triggers.
    'PRAGMA recursive_triggers = ON',
    'PRAGMA secure_delete = ON',
    'PRAGMA journal_mode = WAL',
    'PRAGMA synchronous = FULL',
    'PRAGMA temp_store = MEMORY',
    // 16 MB holds the indexes that Today reads. SQLCipher decrypts a page on every cache miss.
    'PRAGMA cache_size = -16000',
];

/** Opens or creates the database of `directory`. It does not run migrations. */
export async function openDatabase(
    { fileStore, sqlConnectionFactory }: Services,
    directory: DataDirectory,
): Promise<Database> {
    const directoryUri = getDataDirectoryUri(fileStore, directory.name);
    await fileStore.createDirectory(directoryUri);
    await fileStore.excludeFromSystemBackup(getDataRootUri(fileStore));

    const connection = await sqlConnectionFactory.openConnection({
        directoryUri,
        fileName: DATABASE_FILE_NAME,
        keyHex: directory.databaseKeyHex,
    });
    const database = new Kysely<Schema>({
        dialect: {
            createAdapter: () => new SqliteAdapter(),
            createDriver: () => createDriver(connection),
            createIntrospector: (kysely) => new SqliteIntrospector(kysely),
            createQueryCompiler: () => new SqliteQueryCompiler(),
        },
        plugins: [new CamelCasePlugin()],
    });
    try {
        await executeStatements(database, CONNECTION_PRAGMAS);
    } catch (error) {
        await database.destroy();
        throw error;
    }
    return database;
}
