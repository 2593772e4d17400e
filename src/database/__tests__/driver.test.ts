import { createEmptyContext } from '../../../test/createTestContext';
import { createTestClient } from '../../../test/factories/clients';
import { runInTransaction } from '../dataContext';
import { executeStatements } from '../executeStatements';
import { openDatabase } from '../openDatabase';

it('keeps a concurrent write when a transaction rolls back', async () => {
    const context = await createEmptyContext();

    await Promise.allSettled([
        runInTransaction(context, async (transactionContext) => {
            await createTestClient(transactionContext, { firstName: 'RolledBack' });
            throw new Error('transaction failed');
        }),
        createTestClient(context, { firstName: 'Committed' }),
    ]);

    expect(await context.database.selectFrom('client').select('firstName').execute()).toEqual([
        { firstName: 'Committed' },
    ]);
});

it('repeats a failed rollback before the next write', async () => {
    const { dataDirectory, services } = await createEmptyContext();
    const openConnection = jest.spyOn(services.sqlConnectionFactory, 'openConnection');
    const database = await openDatabase(services, dataDirectory);
    const context = { database, dataDirectory, services };
    const connection = await openConnection.mock.results[0]!.value;

    await Promise.allSettled([
        runInTransaction(context, async (transactionContext) => {
            await createTestClient(transactionContext, { firstName: 'RolledBack' });
            jest.spyOn(connection, 'executeStatement').mockRejectedValueOnce(new Error('I/O'));
            throw new Error('transaction failed');
        }),
    ]);
    await createTestClient(context, { firstName: 'Committed' });

    expect(await database.selectFrom('client').select('firstName').execute()).toEqual([
        { firstName: 'Committed' },
    ]);
});

it('keeps the text that follows a NUL character', async () => {
    const context = await createEmptyContext();

    const client = await createTestClient(context, { alert: 'Nut\0 allergy' });

    expect(client.alert).toBe('Nut allergy');
});

it('rejects with the original error when the database is full', async () => {
    const context = await createEmptyContext();
    await executeStatements(context.database, ['PRAGMA max_page_count = 1']);

    const result = runInTransaction(context, (transactionContext) =>
        createTestClient(transactionContext, { alert: 'x'.repeat(100_000) }),
    );

    await expect(result).rejects.toThrow('database or disk is full');
});
