import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { executeStatements } from '../../src/database/executeStatements';
import { countAttachments } from '../../src/features/attachments/attachmentRepository';
import { countInvoices } from '../../src/features/billing/invoiceRepository';
import { readKioskSession } from '../../src/features/forms/kioskSession';
import { createTestContext } from '../../test/createTestContext';
import type { TestServices } from '../../test/createTestServices';
import { writePickedFile } from '../../test/factories/attachments';
import { createBackupContext, TEST_BACKUP_PASSWORD } from '../../test/factories/backups';
import { createDraftNote } from '../../test/factories/notes';
import { rejectWrites } from '../../test/rejectWrites';
import { launchApp, renderUnlockedApp, setTestPasscode, TEST_PASSCODE } from '../../test/renderApp';
import {
    enterPasscode,
    fillField,
    flushUpdates,
    openClientFile,
    openSettingsPage,
    pressButton,
    pressControl,
    suspendApp,
} from '../../test/userActions';
import { setWindowSize, WINDOW_SIZES } from '../../test/windowSize';

const IDLE_DURATION_MS = 11 * 60_000;

async function renderPractice() {
    const context = await createBackupContext();
    await renderUnlockedApp(context);
    return context;
}

/** Returns a function that resolves the call of `spy`. */
function deferResult<Result>(spy: jest.SpyInstance<Promise<Result>>) {
    let resolveResult: (result: Result) => void;
    spy.mockReturnValue(new Promise((resolve) => (resolveResult = resolve)));
    return (result: Result) => {
        resolveResult(result);
        return flushUpdates();
    };
}

async function lockAndUnlockApp(services: TestServices) {
    await suspendApp(services, IDLE_DURATION_MS);
    await enterPasscode(TEST_PASSCODE);
}

describe('the idle timeout', () => {
    it('stores a photo once if it elapses behind the camera', async () => {
        const context = await renderPractice();
        const resolvePick = deferResult(jest.spyOn(context.services.imagePicker, 'pickImages'));
        await openClientFile('Maya Okafor', 'Attachments');
        await pressButton('Add attachment');
        await pressButton('Take a photo');

        await suspendApp(context.services, IDLE_DURATION_MS);
        await resolvePick({ status: 'picked', uris: [await writePickedFile(context)] });
        await enterPasscode(TEST_PASSCODE);

        expect(await screen.findByLabelText('Photo, Jan 12')).toBeOnTheScreen();
        expect(await countAttachments(context, context.client.id)).toBe(1);
    });

    it('keeps the share sheet of a backup closed until the user has unlocked', async () => {
        const { services } = await renderPractice();
        const resumeBackup = deferResult(jest.spyOn(services.fileStore, 'getAvailableByteCount'));
        await openSettingsPage('Backup and restore');
        await pressButton('Back up and share');

        await suspendApp(services, IDLE_DURATION_MS);
        await resumeBackup(Infinity);
        await screen.findByText('Your backup is ready', { includeHiddenElements: true });
        expect(services.shareSheet.sharedFiles).toHaveLength(0);
        await enterPasscode(TEST_PASSCODE);
        await pressButton('Save or share');

        expect(services.shareSheet.sharedFiles).toHaveLength(1);
    });

    it('ends a verified passcode reset', async () => {
        const { services } = await createBackupContext();
        await setTestPasscode(services);
        await launchApp(services);
        await pressButton('Forgot passcode?');
        await fillField('Backup password', TEST_BACKUP_PASSWORD);
        await pressButton('Use backup password');
        await screen.findByText(/^Use 4 to 8 digits/);

        await suspendApp(services, IDLE_DURATION_MS);

        expect(screen.getByText('Enter your passcode')).toBeOnTheScreen();
    });
});

describe('an export on a tablet', () => {
    async function createExport() {
        setWindowSize(WINDOW_SIZES.tablet);
        const { services } = await createTestContext();
        await renderUnlockedApp({ services });
        await openSettingsPage('Export');
        await enterPasscode(TEST_PASSCODE);
        await pressButton('Create export');
        await screen.findByText('Your export is ready');
        return services;
    }

    it('requires the passcode again after another tab was open', async () => {
        await createExport();

        await pressControl('tab', 'Search');
        await pressControl('tab', 'Settings');

        expect(screen.getByText('Enter your passcode to continue')).toBeOnTheScreen();
    });

    it('expires ten minutes after its page is left, and not before', async () => {
        const services = await createExport();
        await lockAndUnlockApp(services);
        await pressButton('Save or share');
        const { uri } = services.shareSheet.sharedFiles[0]!;

        await pressButton('Done');
        await suspendApp(services, IDLE_DURATION_MS);

        await waitFor(() => expect(services.files.has(uri)).toBe(false));
    });
});

it('asks before kiosk mode discards the input of a covered form', async () => {
    const context = await renderPractice();
    await pressControl('tab', 'Clients');
    await pressButton('Add client');
    await fillField('First name', 'Maya Okafor');
    await pressButton('Use that file');
    await pressButton('Send intake');

    await pressButton(/^Hand over/);
    await pressButton('Keep editing');

    expect(await readKioskSession(context)).toBeNull();
});

it('issues one invoice on a double tap', async () => {
    const context = await renderPractice();
    await openClientFile('Maya Okafor', 'Billing');
    await pressButton('New invoice');
    await pressButton(/^Add service/);
    await fillField('Description', 'Massage');
    await fillField('Fee per unit', '85');
    await pressButton('Add to invoice');
    const button = screen.getByLabelText('Issue receipt');

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText(/ issued$/);
    expect(await countInvoices(context, context.client.id)).toBe(1);
});

it('says that a note is still a draft when signing fails', async () => {
    const context = await createBackupContext();
    await createDraftNote(context, context.client.id);
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor');
    await pressButton(/, Draft,/);
    await rejectWrites(context, 'audit_event');

    await pressButton('Sign note');
    await pressButton('Sign and lock');

    expect(await screen.findByText(/It is still a draft/)).toBeOnTheScreen();
});

it('reports a failed read that would leave an outdated alert on screen', async () => {
    const { database, services } = await renderPractice();
    await openClientFile('Maya Okafor');
    await screen.findByLabelText(/, Signed,/);
    await executeStatements(database, ['CREATE TEMP TABLE client (unreadable)']);

    await lockAndUnlockApp(services);

    expect(await screen.findByText(/^Couldn’t load everything/)).toBeOnTheScreen();
});
