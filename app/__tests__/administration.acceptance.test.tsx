import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listInvoicesInRange } from '../../src/features/billing/invoiceRepository';
import { deleteClient } from '../../src/features/client-deletion/deleteClient';
import { countAppointments } from '../../src/features/schedule/appointmentRepository';
import { pdfProtector } from '../../src/services/device/pdfProtector';
import { openBackupFile } from '../../test/backupActions';
import { createTestServices } from '../../test/createTestServices';
import { createTestAppointment } from '../../test/factories/appointments';
import {
    createBackupBytes,
    createBackupContext,
    readAllRecords,
} from '../../test/factories/backups';
import { createClientContext } from '../../test/factories/clients';
import { createSignedNote } from '../../test/factories/notes';
import { completeProfileSteps } from '../../test/firstRunActions';
import { readPdfPages } from '../../test/pdfReader';
import { launchApp, renderUnlockedApp, TEST_PASSCODE } from '../../test/renderApp';
import {
    enterPasscode,
    fillField,
    openClientFile,
    openSettingsPage,
    pressButton,
    pressControl,
    submitNewPasscode,
} from '../../test/userActions';

async function submitDiagnosis(text: string) {
    await fillField('ICD-10 code or words', text);
    fireEvent(screen.getByLabelText('ICD-10 code or words'), 'submitEditing');
}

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

it('acceptance 1: shows the empty client list after first run', async () => {
    await launchApp(await createTestServices());

    await completeProfileSteps();
    await submitNewPasscode('0012');
    await pressButton('Agree and start');
    await pressControl('tab', 'Clients');

    expect(await screen.findByText('No clients yet — add your first client.')).toBeOnTheScreen();
});

it('acceptance 8: a superbill with 97140 × 2 at 60.00 totals 120.00 and rejects ICD-10 "ZZ"', async () => {
    const { context, client } = await createClientContext();
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor', 'Billing');
    await pressButton('New invoice');
    await pressControl('radio', 'Superbill');

    await pressButton(/^Add service/);
    await fillField('CPT code', '97140');
    await fillField('Units', '2');
    await fillField('Fee per unit', '60.00');
    await pressButton('Add to invoice');
    expect(await screen.findByLabelText('Total, $120.00')).toBeOnTheScreen();

    await pressButton('Add diagnosis');
    await submitDiagnosis('ZZ');
    expect(screen.getByText(/“ZZ” isn’t an ICD-10 code/)).toBeOnTheScreen();

    await submitDiagnosis('m542');
    await pressButton('Issue superbill');
    await screen.findByRole('heading', { name: 'Superbill 0001' });
    expect(await listInvoicesInRange(context, client.id)).toMatchObject([
        { totalCents: 12000, icd10: ['M54.2'], lines: [{ diagnosisCodes: ['M54.2'] }] },
    ]);
});

it('acceptance 9: a full record with a password opens only with that password', async () => {
    const { context, client } = await createClientContext();
    context.services.pdfProtector = pdfProtector;
    await createSignedNote(context, client.id);
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor');
    await pressButton('Print record');

    await pressControl('switch', 'Protect with a password');
    await fillField('PDF password', 'harbour-2027');
    await pressButton('Preview PDF');
    await pressButton('Share');

    const { sharedFiles } = context.services.shareSheet;
    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    const { bytes } = sharedFiles[0]!;
    await expect(readPdfPages(bytes)).rejects.toThrow('PasswordException');
    expect(await readPdfPages(bytes, 'harbour-2027')).toHaveLength(2);
});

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

it('acceptance 11: a client 15 days past a visit, with an interval of 14, is due', async () => {
    const { context, client } = await createClientContext({ rebookDays: 14 });
    await createTestAppointment(context, client.id, { start: '2026-12-28T10:30', status: 'done' });

    await renderUnlockedApp(context);

    expect(await screen.findByText('Due for visit · 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Maya Okafor, Due yesterday' })).toBeOnTheScreen();
});

it('acceptance 12: with notifications denied, an appointment saves and a banner shows', async () => {
    const { context, client } = await createClientContext();
    context.services.reminderScheduler.isPermissionGranted = false;
    await renderUnlockedApp(context);

    await pressControl('tab', 'Schedule');
    await pressButton('Add appointment');
    await pressButton('Client, Choose');
    await pressButton(/^Maya Okafor,/);
    await pressButton('Save appointment');

    expect(await screen.findByText('Reminders are turned off.')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Maya Okafor, 10:30, Next')).toBeOnTheScreen();
    expect(await countAppointments(context, client.id)).toBe(1);
});
