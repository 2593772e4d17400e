import type { AppPage } from './AppPage';
import { chooseFiles, startDownload } from './fileTransfer';

export const BACKUP_PASSWORD = 'harbour otter violet';

/** Starts on the backup page of Settings. */
export async function openPasswordForm(app: AppPage) {
    await app.pressButton('Set a backup password');
    await app.enterPasscode();
}

export async function submitNewPassword(app: AppPage) {
    await app.fillField('Backup password', BACKUP_PASSWORD);
    await app.fillField('Repeat the password', BACKUP_PASSWORD);
    await app.pressButton('Save password');
}

export async function setBackupPassword(app: AppPage) {
    await app.openSettingsPage('Backup and restore');
    await openPasswordForm(app);
    await submitNewPassword(app);
    await app.getControl('button', 'Back up to a folder').waitFor({ timeout: 60_000 });
}

export async function downloadBackup(app: AppPage, buttonName = 'Back up to a folder') {
    const download = await startDownload(app, buttonName);
    const chunks = await (await download.createReadStream()).toArray();
    return { name: download.suggestedFilename(), buffer: Buffer.concat(chunks) };
}

export async function chooseBackupFile(app: AppPage, file: { name: string; buffer: Buffer }) {
    await chooseFiles(app, 'Choose backup file', { ...file, mimeType: 'application/octet-stream' });
}

export async function submitRestorePassword(app: AppPage, password = BACKUP_PASSWORD) {
    await app.fillField('Backup password', password);
    await app.pressButton('Open backup');
}
