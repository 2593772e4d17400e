import {
    BACKUP_PASSWORD,
    chooseBackupFile,
    downloadBackup,
    setBackupPassword,
    submitRestorePassword,
} from './support/backup';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/test';

async function deleteClient(app: AppPage, clientName: string) {
    await app.openClientFile(clientName);
    await app.pressButton('More actions');
    await app.pressButton('Delete client');
    await app.fillField(/to confirm/, clientName);
    await app.pressButton('Delete permanently');
}

async function openRestoreFlow(app: AppPage) {
    await app.openSettingsPage('Backup and restore');
    await app.pressButton(/^Restore from a backup/);
    await app.enterPasscode();
}

async function expectClientCount(app: AppPage, clientName: string, expectedCount: number) {
    await app.returnToMainTabs();
    await app.pressControl('tab', 'Clients');
    await app.fillField('Search name, phone or email', '');
    await expect(app.getControl('button', /^Elena Castro,/)).toBeVisible();
    await expect(app.getControl('button', new RegExp(`^${clientName},`))).toHaveCount(
        expectedCount,
    );
}

async function chooseNewPasscode(app: AppPage) {
    for (let entryIndex = 0; entryIndex < 2; entryIndex += 1) {
        await app.enterPasscode('7391');
        await app.pressButton('Continue');
    }
}

test.beforeEach(async ({ app }) => {
    await app.openSamplePractice();
    await setBackupPassword(app);
});

test('acceptance 10: only the correct password restores a deleted client', async ({ app }) => {
    const backupFile = await downloadBackup(app);
    await expect(app.getText('Backup saved and checked.')).toBeVisible();
    await app.returnToMainTabs();
    await deleteClient(app, 'Jonas Beck');

    await openRestoreFlow(app);
    await chooseBackupFile(app, backupFile);
    await submitRestorePassword(app, 'incorrect');
    await expect(app.getText('Backup could not be decrypted')).toBeVisible();
    await expectClientCount(app, 'Jonas Beck', 0);

    await openRestoreFlow(app);
    await chooseBackupFile(app, backupFile);
    await submitRestorePassword(app);
    await expect(app.getText('has records newer than this backup')).toBeVisible();
    await app.pressButton('Restore this backup');
    await app.pressButton('Replace');
    await app.pressButton('Confirm number');
    await expect(app.getText('Backup restored')).toBeHidden();
    await expectClientCount(app, 'Jonas Beck', 1);
});

test('a shared backup restores at first run on a new installation', async ({ app }) => {
    const backupFile = await downloadBackup(app, 'Back up and share');
    await app.pressButton('Yes, it’s saved');

    await app.openPreview('data=empty');
    await app.pressButton('Restore from a backup');
    await chooseBackupFile(app, backupFile);
    await submitRestorePassword(app);
    await app.pressButton('Restore this backup');
    await chooseNewPasscode(app);
    await app.pressButton('Confirm number');
    await expect(app.getText('Backup restored')).toBeHidden();

    await app.openPreview('data=empty');
    await app.enterPasscode('7391');
    await app.openSettingsPage('Activity log');
    await expect(app.getText('Backup restored')).toBeVisible();
    await expectClientCount(app, 'Jonas Beck', 1);
});

test('the backup password resets a forgotten passcode', async ({ app }) => {
    await app.openPreview('data=sample');
    await app.pressButton('Forgot passcode?');
    await app.fillField('Backup password', BACKUP_PASSWORD);
    await app.pressButton('Use backup password');
    await chooseNewPasscode(app);

    await expect(app.getControl('tab', 'Clients')).toBeVisible();
});
