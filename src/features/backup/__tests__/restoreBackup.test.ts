import type { TestContext } from '../../../../test/createTestContext';
import { createTestAppointment } from '../../../../test/factories/appointments';
import {
    createBackupBytes,
    createBackupContext,
    readAllRecords,
    readRestoredRecords,
    reopenContext,
    restoreBytes,
    restoreOnNewDevice,
    TEST_BACKUP_PASSWORD,
} from '../../../../test/factories/backups';
import { createTestClient } from '../../../../test/factories/clients';
import { createTestInvoice } from '../../../../test/factories/invoices';
import { TEST_START_DATE } from '../../../../test/fakes/systemServices';
import { ignoreProgress } from '../../../../test/ignoreProgress';
import { getDataRootUri } from '../../../database/dataDirectory';
import { TaskCancelledError } from '../../../utils/task';
import { readBackupKey, setBackupPassword } from '../../backup-key/backupKeyStore';
import { getStoredFileUri, readStoredFile } from '../../file-storage/storedFiles';
import {
    DEFAULT_PREFERENCES,
    readPreferences,
    writePreferences,
} from '../../preferences/preferences';
import { exportAppointment } from '../../schedule/calendarExport';
import { getBackupStatus } from '../backupStatusRepository';
import { completeRestoreReview, findRestoreReview } from '../restoreReview';

function listDataDirectories({ services: { fileStore } }: TestContext) {
    return fileStore.listDirectory(getDataRootUri(fileStore));
}

describe('from Settings', () => {
    it('replaces newer records and deletes their directory', async () => {
        const context = await createBackupContext();
        const expectedRecords = await readAllRecords(context);
        const bytes = await createBackupBytes(context);
        await createTestClient(context, { firstName: 'Newer' });

        await restoreBytes(context, bytes);

        const restored = await reopenContext(context);
        expect(await readRestoredRecords(restored)).toEqual(expectedRecords);
        expect(await listDataDirectories(restored)).toEqual([restored.dataDirectory.name]);
    });

    it('keeps the passcode and a newer backup password', async () => {
        const context = await createBackupContext();
        const bytes = await createBackupBytes(context);
        await context.services.secretStore.setSecret('passcode', 'record');
        await setBackupPassword(context, 'a newer password', ignoreProgress);
        const expectedKey = await readBackupKey(context.services);

        await restoreBytes(context, bytes);

        expect(await context.services.secretStore.getSecret('passcode')).toBe('record');
        expect(await readBackupKey(context.services)).toEqual(expectedKey);
    });

    it('states the missing storage before it writes anything', async () => {
        const context = await createBackupContext();
        const bytes = await createBackupBytes(context);
        context.services.fileStore.getAvailableByteCount = async () => 5_000_000;

        await expect(restoreBytes(context, bytes)).rejects.toThrow('needs 16 MB more free storage');
        expect(await listDataDirectories(context)).toEqual([context.dataDirectory.name]);
    });

    it.each([0, 0.5, 1])('changes nothing if cancelled at progress %d', async (cancelFraction) => {
        const context = await createBackupContext();
        const bytes = await createBackupBytes(context);
        await createTestClient(context);
        const expectedRecords = await readAllRecords(context);

        const pendingRestore = restoreBytes(context, bytes, {
            async reportProgress(fraction) {
                if (fraction >= cancelFraction) {
                    throw new TaskCancelledError();
                }
            },
        });

        await expect(pendingRestore).rejects.toThrow(TaskCancelledError);
        expect(await listDataDirectories(context)).toEqual([context.dataDirectory.name]);
        expect(await readAllRecords(await reopenContext(context))).toEqual(expectedRecords);
    });

    it('keeps the numbers of the replaced invoices allocated', async () => {
        const context = await createBackupContext();
        await createTestInvoice(context, context.client.id);
        const bytes = await createBackupBytes(context);
        await createTestInvoice(context, context.client.id);

        await restoreBytes(context, bytes);

        const review = await findRestoreReview(await reopenContext(context));
        expect(review?.invoiceSequence).toEqual({ lastNumber: 2, nextNumber: 3 });
    });

    it('reuses a calendar event that was exported after the backup', async () => {
        const context = await createBackupContext();
        const appointment = await createTestAppointment(context, context.client.id);
        const bytes = await createBackupBytes(context);
        await exportAppointment(context, appointment.id);

        await restoreBytes(context, bytes);
        await exportAppointment(await reopenContext(context), appointment.id);

        expect(context.services.calendarExporter.events.size).toBe(1);
    });
});

describe('on a new device', () => {
    it('accepts the password in decomposed Unicode form', async () => {
        const source = await createBackupContext();
        const bytes = await createBackupBytes(source);

        const restored = await restoreOnNewDevice(bytes, TEST_BACKUP_PASSWORD.normalize('NFD'));

        expect(await readBackupKey(restored.services)).toEqual(
            await readBackupKey(source.services),
        );
    });

    it('applies the preferences', async () => {
        const source = await createBackupContext();
        const preferences = { ...DEFAULT_PREFERENCES, theme: 'dark' } as const;
        await writePreferences(source.services.preferenceStore, preferences);

        const restored = await restoreOnNewDevice(await createBackupBytes(source));

        expect(await readPreferences(restored.services.preferenceStore)).toEqual(preferences);
    });

    it('takes the last backup date from the backup', async () => {
        const source = await createBackupContext();
        source.services.clock.advanceTime(1000);

        const restored = await restoreOnNewDevice(await createBackupBytes(source));

        const { lastBackupAt } = await getBackupStatus(restored);
        expect(Date.parse(lastBackupAt!)).toBe(TEST_START_DATE.getTime() + 1000);
    });

    it('restores the other files if one was corrupted before the backup', async () => {
        const source = await createBackupContext();
        await source.services.fileStore.writeFile(
            getStoredFileUri(source, 'file-a'),
            new Uint8Array(40),
        );

        const restored = await restoreOnNewDevice(await createBackupBytes(source));

        const { bytes } = await readStoredFile(restored, 'file-b');
        expect(Buffer.from(bytes).toString()).toBe('Content of file-b');
        expect(await findRestoreReview(restored)).toMatchObject({ missingFileCount: 1 });
    });

    it('ends the review and applies the confirmed invoice number', async () => {
        const source = await createBackupContext();
        const restored = await restoreOnNewDevice(await createBackupBytes(source));

        await completeRestoreReview(restored, 120);

        expect(await findRestoreReview(restored)).toBeNull();
        expect((await createTestInvoice(restored, source.client.id)).number).toBe('0120');
    });
});

describe('from the recovery screen', () => {
    const origin = { screen: 'recovery' } as const;

    it('keeps the unreadable directory and its key', async () => {
        const context = await createBackupContext();

        await restoreBytes(context, await createBackupBytes(context), { origin });

        const restored = await reopenContext(context);
        expect(await listDataDirectories(restored)).toContain(context.dataDirectory.name);
        expect(
            await restored.services.secretStore.getSecret('unreadableDataDirectories'),
        ).toContain(context.dataDirectory.databaseKeyHex);
    });

    it('keeps the key of the first unreadable directory through a second restore', async () => {
        const context = await createBackupContext();
        const bytes = await createBackupBytes(context);
        await restoreBytes(context, bytes, { origin });

        await restoreBytes(context, bytes, { origin });

        expect(await context.services.secretStore.getSecret('unreadableDataDirectories')).toContain(
            context.dataDirectory.databaseKeyHex,
        );
    });

    it.each(['passcode', 'passcodeAttempts', 'kioskSession'] as const)(
        'deletes the %s secret',
        async (secretKey) => {
            const context = await createBackupContext();
            await context.services.secretStore.setSecret(secretKey, '7');

            await restoreBytes(context, await createBackupBytes(context), { origin });

            expect(await context.services.secretStore.getSecret(secretKey)).toBeNull();
        },
    );
});
