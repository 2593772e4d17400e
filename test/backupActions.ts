import type { TestServices } from './createTestServices';
import { setPickedBackup, TEST_BACKUP_PASSWORD } from './factories/backups';
import { fillField, pressButton } from './userActions';

/** Completes the first step of the restore flow. */
export async function openBackupFile(
    services: TestServices,
    bytes: Uint8Array,
    password = TEST_BACKUP_PASSWORD,
) {
    await setPickedBackup(services, bytes);
    await pressButton('Choose backup file');
    await fillField('Backup password', password);
    await pressButton('Open backup');
}
