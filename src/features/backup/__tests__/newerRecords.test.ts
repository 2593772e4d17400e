import { createTestAppointment } from '../../../../test/factories/appointments';
import {
    createBackupBytes,
    createBackupContext,
    openBackupBytes,
} from '../../../../test/factories/backups';
import { deleteClient } from '../../client-deletion/deleteClient';
import { recordBackup } from '../backupStatusRepository';
import { hasNewerRecords } from '../newerRecords';

async function createBackedUpContext() {
    const context = await createBackupContext();
    const { manifest } = await openBackupBytes(context.services, await createBackupBytes(context));
    await recordBackup(context, manifest.createdAt);
    context.services.clock.advanceTime(1000);
    return { context, manifest };
}

it('is false if nothing has changed', async () => {
    const { context, manifest } = await createBackedUpContext();

    expect(await hasNewerRecords(context, manifest)).toBe(false);
});

it('is true after a deletion', async () => {
    const { context, manifest } = await createBackedUpContext();

    await deleteClient(context, context.client.id);

    expect(await hasNewerRecords(context, manifest)).toBe(true);
});

it('is true after a booking, which has no timestamp', async () => {
    const { context, manifest } = await createBackedUpContext();

    await createTestAppointment(context, context.client.id);

    expect(await hasNewerRecords(context, manifest)).toBe(true);
});
