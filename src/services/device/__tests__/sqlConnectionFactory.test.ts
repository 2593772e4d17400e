import { openDatabaseAsync } from 'expo-sqlite';

import { sqlConnectionFactory } from '../sqlConnectionFactory';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const OPTIONS = { directoryUri: 'file:///data/a', fileName: 'records.db', keyHex: 'ab'.repeat(32) };

function mockNativeDatabase({ hasSqlCipher = true } = {}) {
    const executedSql: string[] = [];
    const statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn() };
    const database = {
        execAsync: async (sql: string) => void executedSql.push(sql),
        async getFirstAsync(sql: string) {
            executedSql.push(sql);
            return hasSqlCipher ? {} : null;
        },
        prepareAsync: async () => statement,
        closeAsync: jest.fn(),
    };
    jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
    return { database, statement, executedSql };
}

it('applies the key, requires SQLCipher and verifies the key, in that order', async () => {
    const { executedSql } = mockNativeDatabase();

    await sqlConnectionFactory.openConnection(OPTIONS);

    expect(executedSql).toEqual([
        `PRAGMA key = "x'${OPTIONS.keyHex}'"`,
        'PRAGMA cipher_version',
        'SELECT count(*) FROM sqlite_master',
    ]);
});

it('opens a private connection that does not finalise the statements of FTS5', async () => {
    mockNativeDatabase();

    await sqlConnectionFactory.openConnection(OPTIONS);

    expect(openDatabaseAsync).toHaveBeenLastCalledWith(
        'records.db',
        { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
        'file:///data/a',
    );
});

it('rejects a build without SQLCipher and closes the connection', async () => {
    const { database } = mockNativeDatabase({ hasSqlCipher: false });

    await expect(sqlConnectionFactory.openConnection(OPTIONS)).rejects.toThrow('lacks SQLCipher');
    expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

it('rejects a key that is not 64 hexadecimal digits', async () => {
    mockNativeDatabase();

    await expect(sqlConnectionFactory.openConnection({ ...OPTIONS, keyHex: 'ab' })).rejects.toThrow(
        'keyHex',
    );
});

it('finalises a statement that fails', async () => {
    const { statement } = mockNativeDatabase();
    statement.executeAsync.mockRejectedValue(new Error('constraint failed'));
    const connection = await sqlConnectionFactory.openConnection(OPTIONS);

    await expect(connection.executeStatement('INSERT', [])).rejects.toThrow('constraint failed');
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
