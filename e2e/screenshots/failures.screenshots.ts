import { executeStatement, setDatabaseFault } from '../support/previewDatabase';
import { expect, test } from '../support/test';

test.use({ expectedConsoleMessage: /Simulated \w+ failure/ });

test('slow and failed reads', async ({ app }) => {
    await app.openSamplePractice();
    await expect(app.getText('Next · in')).toBeVisible();
    await setDatabaseFault(app, 'rejectStatements');
    await app.pressControl('tab', 'Clients');
    await expect(app.getText('Couldn’t load this')).toBeVisible();
    await app.captureScreenshots('clients-load-failure');
    await setDatabaseFault(app, null);
    await app.pressButton('Try again');
    await app.getControl('button', /^Jonas Beck,/).waitFor();

    await setDatabaseFault(app, 'suspendStatements');
    await app.pressButton(/^Jonas Beck,/);
    await app.getControl('progressbar', 'Loading').waitFor();
    await app.captureScreenshots('client-file-loading');
    await app.returnToMainTabs();
    await app.pressControl('tab', 'Schedule');
    await app.getControl('progressbar', 'Loading').waitFor();
    await app.captureScreenshots('schedule-loading');
});

test('failed note save', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Maya Okafor');
    await app.pressButton('New note');
    await app.getControl('textbox', 'Subjective').waitFor();
    await setDatabaseFault(app, 'rejectWrites');
    await app.fillField('Subjective', 'Neck easier this week. One headache, down from three.');
    await expect(app.getText('Your text is still here')).toBeVisible();
    await app.captureScreenshots('note-editor-save-failure');
});

test('hash mismatch', async ({ app }) => {
    await app.openSamplePractice();
    await executeStatement(app, 'DROP TRIGGER immutable_note_update');
    await executeStatement(app, `UPDATE note SET signed_content = signed_content || ' '`);
    await app.openClientFile('Maya Okafor');
    await app
        .getControl('button', /, Signed,/)
        .first()
        .click();
    await expect(app.getText('no longer matches its signature')).toBeVisible();
    await app.captureScreenshots('signed-note-hash-mismatch');
});

test('unreadable database', async ({ app }) => {
    await app.openPreview('data=empty&unavailableServices=database');
    await app.captureScreenshots('recovery-failure');
    await app.pressButton(/^Restore/);
    await app.captureScreenshots('recovery-restore');
});

test('render error', async ({ app, page }) => {
    await app.openSamplePractice();
    await expect(app.getText('Next · in')).toBeVisible();
    await page.evaluate(`void (Date.prototype.getDay = () => {
        throw new Error('Simulated render failure.');
    })`);
    await app.pressControl('tab', 'Schedule');
    await expect(app.getText('Something went wrong')).toBeVisible();
    await app.captureScreenshots('crash-failure');
});
