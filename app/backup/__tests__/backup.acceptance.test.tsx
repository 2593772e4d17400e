import { screen } from '@testing-library/react-native';

import { deleteClient } from '../../../src/features/client-deletion/deleteClient';
import { openBackupFile } from '../../../test/backupActions';
import {
    createBackupBytes,
    createBackupContext,
    readAllRecords,
} from '../../../test/factories/backups';
import { renderUnlockedApp, TEST_PASSCODE } from '../../../test/renderApp';
import {
    enterPasscode,
    openSettingsPage,
    pressButton,
    pressControl,
} from '../../../test/userActions';

/** Makes a backup, deletes the only client and opens the restore flow in Settings. */
async function startRestoreAfterDeletion() {
    const context = await createBackupContext();
    const bytes = await createBackupBytes(context);
    context.services.clock.advanceTime(60_000);
    await deleteClient(context, context.client.id);
    await renderUnlockedApp(context);
    await openSettingsPage('Backup and restore');
    await pressButton(/^Restore from a backup/);
    await enterPasscode(TEST_PASSCODE);
    return { context, bytes };
}

it('acceptance 10: restores a deleted client with the right password', async () => {
    const { context, bytes } = await startRestoreAfterDeletion();

    await openBackupFile(context.services, bytes);
    await screen.findByText(/has records newer than this backup/);
    await pressButton('Restore this backup');
    await pressButton('Replace');
    await pressButton('Confirm number');
    await pressControl('tab', 'Clients');

    expect(await screen.findByRole('button', { name: /^Maya Okafor,/ })).toBeOnTheScreen();
});

it('acceptance 10: shows an error and changes nothing with a wrong password', async () => {
    const { context, bytes } = await startRestoreAfterDeletion();
    const expectedRecords = await readAllRecords(context);

    await openBackupFile(context.services, bytes, 'incorrect');

    expect(await screen.findByText('Backup could not be decrypted')).toBeOnTheScreen();
    expect(await readAllRecords(context)).toEqual(expectedRecords);
    expect(await context.services.secretStore.getSecret('dataDirectory')).toContain(
        context.dataDirectory.name,
    );
});
