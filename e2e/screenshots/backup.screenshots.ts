import {
    chooseBackupFile,
    downloadBackup,
    openPasswordForm,
    setBackupPassword,
    submitNewPassword,
    submitRestorePassword,
} from '../support/backup';
import { completeFirstRun } from '../support/firstRun';
import { test } from '../support/test';

test('backup and restore', async ({ app }) => {
    await app.openSamplePractice();
    await app.openSettingsPage('Backup and restore');
    await app.captureScreenshots('backup-first-use');
    await openPasswordForm(app);
    await app.fillField('Backup password', 'short');
    await app.pressButton('Save password');
    await app.captureScreenshots('backup-password-error');
    await submitNewPassword(app);
    const backupFile = await downloadBackup(app, 'Back up and share');
    await app.getText('Did you save the backup?').waitFor();
    await app.captureScreenshots('backup-confirmation');
    await app.pressButton('Yes, it’s saved');
    await app.captureScreenshots('backup-success');

    await app.pressButton(/^Restore from a backup/);
    await app.enterPasscode();
    await chooseBackupFile(app, { name: 'referral.pdf', buffer: Buffer.from('%PDF-1.7') });
    await app.captureScreenshots('restore-foreign-file');
    await chooseBackupFile(app, backupFile);
    await submitRestorePassword(app, 'incorrect');
    await app.getText('Backup could not be decrypted').waitFor();
    await app.captureScreenshots('restore-wrong-password');
    await submitRestorePassword(app);
    await app.getText('In this backup').waitFor();
    await app.captureScreenshots('restore-summary');
    await app.pressButton('Restore this backup');
    await app.captureScreenshots('restore-confirmation');
    await app.pressButton('Replace');
    await app.getText('Backup restored').waitFor();
    await app.captureScreenshots('restore-success');
    await app.pressButton('Confirm number');
    await app.openSettingsPage('Activity log');
    await app.captureScreenshots('activity-log-populated');
});

test('passcode reset', async ({ app }) => {
    await app.openSamplePractice();
    await setBackupPassword(app);
    await app.openPreview('data=sample');
    await app.pressButton('Forgot passcode?');
    await app.fillField('Backup password', 'incorrect');
    await app.pressButton('Use backup password');
    await app.getText('That isn’t your backup password.').waitFor();
    await app.captureScreenshots('passcode-reset-error');

    // Key derivation never resumes from its first yield, so its progress stays on screen.
    await app.page.evaluate('void (scheduler.yield = () => new Promise(() => {}))');
    await app.pressButton('Use backup password');
    await app.getText(/^[1-9]\d%$/).waitFor();
    await app.captureScreenshots('passcode-reset-progress');
});

test('empty activity log', async ({ app }) => {
    await completeFirstRun(app);
    await app.openSettingsPage('Activity log');
    await app.captureScreenshots('activity-log-empty');
});
