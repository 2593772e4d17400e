import type { TestContext } from '../../../../test/createTestContext';
import {
    createBackupBytes,
    createBackupContext,
    readAllRecords,
    reopenContext,
    restoreBytes,
} from '../../../../test/factories/backups';
import { createTestClient } from '../../../../test/factories/clients';
import { getDataRootUri } from '../../../database/dataDirectory';
import { TaskCancelledError } from '../../../utils/task';

async function expectSingleDirectory({ services: { fileStore }, dataDirectory }: TestContext) {
    expect(await fileStore.listDirectory(getDataRootUri(fileStore))).toEqual([dataDirectory.name]);
}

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
