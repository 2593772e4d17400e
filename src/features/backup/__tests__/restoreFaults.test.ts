import type { TestContext } from '../../../../test/createTestContext';
import {
    createBackupBytes,
    createBackupContext,
    readAllRecords,
    readRestoredRecords,
    reopenContext,
    restoreBytes,
} from '../../../../test/factories/backups';
import { createTestClient } from '../../../../test/factories/clients';
import { getDataRootUri } from '../../../database/dataDirectory';
import type { Services } from '../../../services/services';
import { TaskCancelledError } from '../../../utils/task';

const WRITE_METHOD_PATTERN = /^(write|create|delete|set)/;
const WRITE_STATEMENT_PATTERN = /^\s*(begin|insert|commit)/i;

/** Returns services that call `onWrite` before each write to a file, a secret or the database. */
function interceptWrites(services: Services, onWrite: () => void): Services {
    function interceptStore<Store extends object>(store: Store): Store {
        const methods = Object.entries(store)
            .filter(([name]) => WRITE_METHOD_PATTERN.test(name))
            .map(([name, method]) => [
                name,
                async (...parameters: unknown[]) => {
                    onWrite();
                    return method(...parameters);
                },
            ]);
        return { ...store, ...Object.fromEntries(methods) };
    }
    return {
        ...services,
        fileStore: interceptStore(services.fileStore),
        preferenceStore: interceptStore(services.preferenceStore),
        secretStore: interceptStore(services.secretStore),
        sqlConnectionFactory: {
            async openConnection(options) {
                const connection = await services.sqlConnectionFactory.openConnection(options);
                return {
                    ...connection,
                    async executeStatement(statement, parameters) {
                        if (WRITE_STATEMENT_PATTERN.test(statement)) {
                            onWrite();
                        }
                        return connection.executeStatement(statement, parameters);
                    },
                };
            },
        },
    };
}

async function expectSingleDirectory({ services: { fileStore }, dataDirectory }: TestContext) {
    expect(await fileStore.listDirectory(getDataRootUri(fileStore))).toEqual([dataDirectory.name]);
}

it.each([
    ['a failure of', (writeIndex: number, faultIndex: number) => writeIndex === faultIndex],
    // After a termination no cleanup runs, so every later write fails too.
    ['a termination at', (writeIndex: number, faultIndex: number) => writeIndex >= faultIndex],
])('leaves the old or the new records after %s each write', async (_description, shouldFail) => {
    let context: TestContext = await createBackupContext();
    const newRecords = await readAllRecords(context);
    const bytes = await createBackupBytes(context);

    for (let faultIndex = 0, writeCount = Infinity; faultIndex <= writeCount; faultIndex += 1) {
        await createTestClient(context);
        const oldRecords = await readAllRecords(context);
        writeCount = 0;
        const services = interceptWrites(context.services, () => {
            if (shouldFail(writeCount++, faultIndex)) {
                throw new Error('injected write failure');
            }
        });

        const [result] = await Promise.allSettled([restoreBytes({ ...context, services }, bytes)]);

        context = await reopenContext(context);
        if (result.status === 'rejected') {
            expect(await readAllRecords(context)).toEqual(oldRecords);
        } else {
            expect(await readRestoredRecords(context)).toEqual(newRecords);
        }
        await expectSingleDirectory(context);
    }
    expect(await readRestoredRecords(context)).toEqual(newRecords);
});

it.each([0, 0.5, 1])('changes nothing when cancelled at progress %d', async (cancelFraction) => {
    const context = await createBackupContext();
    const bytes = await createBackupBytes(context);
    await createTestClient(context);
    const expectedRecords = await readAllRecords(context);
    async function reportProgress(fraction: number) {
        if (fraction >= cancelFraction) {
            throw new TaskCancelledError();
        }
    }

    await expect(restoreBytes(context, bytes, { reportProgress })).rejects.toThrow(
        TaskCancelledError,
    );

    await expectSingleDirectory(context);
    expect(await readAllRecords(await reopenContext(context))).toEqual(expectedRecords);
});
