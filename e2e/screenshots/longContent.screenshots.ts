import { executeStatement } from '../support/previewDatabase';
import { test } from '../support/test';

const FIRST_NAME = 'Maximiliana Guadalupe';
const LAST_NAME = 'Featherstonehaugh-Cholmondeley de la Cruz';

test('very long client name', async ({ app }) => {
    await app.openPreview('data=sample');
    await executeStatement(
        app,
        `UPDATE client SET first_name = '${FIRST_NAME}', last_name = '${LAST_NAME}'
            WHERE last_name = 'Okafor'`,
    );
    await app.enterPasscode();
    await app.getText('Next · in').waitFor();
    await app.captureScreenshots('today-long-name');
    await app.pressControl('tab', 'Schedule');
    await app.captureScreenshots('schedule-long-name');
    await app.pressControl('tab', 'Today');
    await app.pressButton('Open file');
    await app.captureScreenshots('client-notes-long-name');
    await app.pressButton('New note');
    await app.captureScreenshots('note-editor-long-name');
    await app.pressButton('Back');
    await app.pressButton('Send intake');
    await app.captureScreenshots('send-forms-long-name');
});
