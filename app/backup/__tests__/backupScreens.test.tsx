import { screen, waitFor } from '@testing-library/react-native';

import { openBackupFile } from '../../../test/backupActions';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { createTestAppointment } from '../../../test/factories/appointments';
import {
    createBackupBytes,
    createBackupContext,
    setPickedBackup,
    TEST_BACKUP_PASSWORD,
} from '../../../test/factories/backups';
import { createTestClient } from '../../../test/factories/clients';
import {
    launchApp,
    renderUnlockedApp,
    setTestPasscode,
    TEST_PASSCODE,
} from '../../../test/renderApp';
import {
    enterPasscode,
    fillField,
    flushUpdates,
    openSettingsPage,
    pressButton,
    submitNewPasscode,
    suspendApp,
} from '../../../test/userActions';

const IDLE_DURATION_MS = 600_000;

/** Blocks a backup or a restore at its first step, until the returned function is called. */
function pauseNextTask({ fileStore }: TestServices) {
    let resolveByteCount: (byteCount: number) => void;
    const pendingByteCount = new Promise<number>((resolve) => (resolveByteCount = resolve));
    fileStore.getAvailableByteCount = () => pendingByteCount;
    return () => {
        resolveByteCount(Infinity);
        return flushUpdates();
    };
}

it('saves one backup if the app locks while it runs', async () => {
    const { services } = await createBackupContext();
    await renderUnlockedApp({ services });
    await openSettingsPage('Backup and restore');
    const resumeTask = pauseNextTask(services);
    await pressButton('Back up to a folder');
    await suspendApp(services, IDLE_DURATION_MS);
    expect(services.wakeLock.isHeld).toBe(true);

    await resumeTask();
    await enterPasscode(TEST_PASSCODE);

    expect(await screen.findByText('Backup saved and checked.')).toBeOnTheScreen();
    expect(await screen.findByText('Jan 12, 2027, 10:18')).toBeOnTheScreen();
    expect(services.directoryPicker.savedFiles.size).toBe(1);
});

it('stays locked if a restore finishes after the idle timeout', async () => {
    const context = await createBackupContext();
    const { services } = context;
    const bytes = await createBackupBytes(context);
    await renderUnlockedApp(context);
    await openSettingsPage('Backup and restore');
    await pressButton(/^Restore from a backup/);
    await enterPasscode(TEST_PASSCODE);
    await openBackupFile(services, bytes);
    const resumeTask = pauseNextTask(services);
    await pressButton('Restore this backup');
    await pressButton('Replace');
    await suspendApp(services, IDLE_DURATION_MS);
    const initialPrompt = screen.getByText('Enter your passcode');

    await resumeTask();

    await waitFor(() =>
        expect(screen.getByText('Enter your passcode') !== initialPrompt).toBe(true),
    );
});

it('schedules the reminders of a backup that is restored on a new device', async () => {
    const source = await createBackupContext();
    const client = await createTestClient(source);
    await createTestAppointment(source, client.id, { start: '2027-01-13T09:00', reminderMin: 15 });
    const services = await createTestServices();
    await services.reminderScheduler.requestPermission();
    await launchApp(services);

    await pressButton('Restore from a backup');
    await openBackupFile(services, await createBackupBytes(source));
    await pressButton('Restore this backup');
    await submitNewPasscode('7391');

    await waitFor(async () =>
        expect(await services.reminderScheduler.listPendingReminderIds()).toHaveLength(1),
    );
});

it('opens a backup that the picker copies to the same URI twice', async () => {
    const services = await createTestServices();
    await launchApp(services);
    await pressButton('Restore from a backup');
    await setPickedBackup(services, await createBackupBytes(await createBackupContext()));
    await pressButton('Choose backup file');
    services.documentPicker.nextDocument = { ...services.documentPicker.nextDocument! };

    await pressButton(/Choose a different file/);
    await fillField('Backup password', TEST_BACKUP_PASSWORD);
    await pressButton('Open backup');

    expect(await screen.findByText('In this backup')).toBeOnTheScreen();
});

it('restores from the recovery screen and then asks for a new passcode', async () => {
    const context = await createBackupContext();
    const bytes = await createBackupBytes(context);
    await setTestPasscode(context.services);
    await context.services.secretStore.deleteSecret('dataDirectory');
    await launchApp(context.services);

    await pressButton('Restore from a backup');
    await openBackupFile(context.services, bytes);
    await pressButton('Restore this backup');
    await submitNewPasscode('7391');

    expect(await screen.findByLabelText('Next invoice number')).toBeOnTheScreen();
});

it('resets a forgotten passcode with the backup password', async () => {
    const { services } = await createBackupContext();
    await setTestPasscode(services);
    await launchApp(services);

    await pressButton('Forgot passcode?');
    await fillField('Backup password', TEST_BACKUP_PASSWORD);
    await pressButton('Use backup password');
    await submitNewPasscode('7391');

    expect(await screen.findByRole('tab', { name: 'Clients' })).toBeOnTheScreen();
});
