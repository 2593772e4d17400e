import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnectionFactory, SqlResult, SqlValue } from '../sqlConnection';

const KEY_PATTERN = /^[0-9a-f]{64}$/;

async function applyKey(database: SQLiteDatabase, keyHex: string): Promise<void> {
    // PRAGMA key accepts no bound parameter.
    if (!KEY_PATTERN.test(keyHex)) {
        throw new Error('keyHex must consist of 64 lowercase hexadecimal digits.');
    }
    await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);

    // Plain SQLite ignores PRAGMA key and would write the file unencrypted.
    if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
        throw new Error('PRAGMA cipher_version returned no row: the build lacks SQLCipher.');
    }

    // A wrong key is detected only by the first read.
    await database.getFirstAsync('SELECT count(*) FROM sqlite_master');
}

async function executeStatement(
    database: SQLiteDatabase,
    sql: string,
    parameters: readonly SqlValue[],
): Promise<SqlResult> {
    const statement = await database.prepareAsync(sql);
    try {
        const result = await statement.executeAsync([...parameters]);
        return { rows: await result.getAllAsync(), changedRowCount: result.changes };
    } finally {
        await statement.finalizeAsync();
    }
}

export const sqlConnectionFactory: SqlConnectionFactory = {
    async openConnection({ directoryUri, fileName, keyHex }) {
        const database = await openDatabaseAsync(
            fileName,
            {
                useNewConnection: true,
                // The default finalises FTS5's internal statements, which FTS5 then frees again.
                finalizeUnusedStatementsBeforeClosing: false,
            },
            directoryUri,
        );
        try {
            await applyKey(database, keyHex);
        } catch (error) {
            await database.closeAsync();
            throw error;
        }
        return {
            executeStatement: (sql, parameters) => executeStatement(database, sql, parameters),
            close: () => database.closeAsync(),
        };
    },
};
