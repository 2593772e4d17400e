import { expect, test } from '../support/test';

test('export', async ({ app }) => {
    await app.openSamplePractice();
    await app.openSettingsPage('Export');
    await app.captureScreenshots('export-authentication');
    await app.enterPasscode();
    await app.captureScreenshots('export-options');
    await app.pressButton('Create export');
    await expect(app.getText('Your export is ready')).toBeVisible();
    await app.captureScreenshots('export-success');
});
