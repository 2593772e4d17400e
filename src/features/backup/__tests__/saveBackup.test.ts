import type { TestContext } from '../../../../test/createTestContext';
import {
    createBackupContext,
    readAllRecords,
    readRestoredRecords,
    restoreOnNewDevice,
} from '../../../../test/factories/backups';
import { TEST_START_DATE } from '../../../../test/fakes/systemServices';
import { ignoreProgress } from '../../../../test/ignoreProgress';
import { TaskCancelledError } from '../../../utils/task';
import { getStoredFileUri } from '../../file-storage/storedFiles';
import { getBackupStatus } from '../backupStatusRepository';
import { saveBackupToDirectory, shareBackup } from '../saveBackup';

const FILE_NAME = 'Thenar-backup-2027-01-12-101800.thenar';
const NO_BACKUP = { lastBackupAt: null, savedFileNames: [], cacheUris: [] };

let context: TestContext;

async function readOutcome() {
    const { directoryPicker, files, fileStore } = context.services;
    return {
        lastBackupAt: (await getBackupStatus(context)).lastBackupAt,
        savedFileNames: [...directoryPicker.savedFiles.keys()],
        cacheUris: [...files.keys()].filter((uri) => uri.startsWith(fileStore.cacheDirectoryUri)),
    };
}

beforeEach(async () => {
    context = await createBackupContext();
});

describe('saveBackupToDirectory', () => {
    it('records the backup after reading it back', async () => {
        await saveBackupToDirectory(context, ignoreProgress);

        expect(await readOutcome()).toEqual({
            lastBackupAt: TEST_START_DATE.toISOString(),
            savedFileNames: [FILE_NAME],
            cacheUris: [],
        });
    });

    it('does nothing if no directory is picked', async () => {
        context.services.directoryPicker.isCancelled = true;

        expect(await saveBackupToDirectory(context, ignoreProgress)).toBeNull();
        expect(await readOutcome()).toEqual(NO_BACKUP);
    });

    it.each([
        ['truncated', (bytes: Uint8Array) => bytes.slice(0, -1)],
        ['modified', (bytes: Uint8Array) => bytes.with(100, bytes[100]! ^ 1)],
    ])('deletes a copy that reads back %s', async (_description, transformBytes) => {
        context.services.directoryPicker.transformBytes = transformBytes;

        await expect(saveBackupToDirectory(context, ignoreProgress)).rejects.toMatchObject({
            reason: 'readBackFailed',
        });
        expect(await readOutcome()).toEqual(NO_BACKUP);
    });

    it.each([0.3, 0.8])('leaves no file when cancelled at progress %d', async (cancelFraction) => {
        const pendingBackup = saveBackupToDirectory(context, async (fraction) => {
            if (fraction > cancelFraction) {
                throw new TaskCancelledError();
            }
        });

        await expect(pendingBackup).rejects.toThrow(TaskCancelledError);
        expect(await readOutcome()).toEqual(NO_BACKUP);
    });

    it('states the missing storage', async () => {
        context.services.fileStore.getAvailableByteCount = async () => 0;

        await expect(saveBackupToDirectory(context, ignoreProgress)).rejects.toThrow(
            'needs 21 MB more free storage',
        );
    });

    it('reports a stored file that is missing', async () => {
        await context.services.fileStore.deleteFile(getStoredFileUri(context, 'file-a'));

        const backup = await saveBackupToDirectory(context, ignoreProgress);

        expect(backup?.missingFileCount).toBe(1);
    });

    it('excludes a change that starts during the backup', async () => {
        const expectedRecords = await readAllRecords(context);
        let pendingDeletion: Promise<unknown> | undefined;

        await saveBackupToDirectory(context, async () => {
            pendingDeletion ??= context.database.deleteFrom('client').execute();
        });

        const bytes = context.services.directoryPicker.savedFiles.get(FILE_NAME)!;
        expect(await readRestoredRecords(await restoreOnNewDevice(bytes))).toEqual(expectedRecords);
    });
});

describe('shareBackup', () => {
    it.each([
        [true, TEST_START_DATE.toISOString()],
        [false, null],
    ])('with confirmation %s sets the last backup to %s', async (isSaved, expectedTimestamp) => {
        await shareBackup(context, ignoreProgress, {
            confirmSharing: async () => true,
            confirmSaved: async () => isSaved,
        });

        expect(context.services.shareSheet.sharedFiles).toHaveLength(1);
        expect((await getBackupStatus(context)).lastBackupAt).toBe(expectedTimestamp);
    });

    it('leaves no file if the share sheet fails', async () => {
        context.services.shareSheet.shareFile = () => Promise.reject(new Error('share failed'));

        const pendingBackup = shareBackup(context, ignoreProgress, {
            confirmSharing: async () => true,
            confirmSaved: async () => true,
        });

        await expect(pendingBackup).rejects.toThrow('share failed');
        expect(await readOutcome()).toEqual(NO_BACKUP);
    });
});
