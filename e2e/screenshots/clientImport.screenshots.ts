import { chooseImportFile, CLIENT_CSV } from '../support/clientImport';
import { expect, test } from '../support/test';

test('client import', async ({ app }) => {
    await app.openSamplePractice();
    await app.openSettingsPage('Import clients');
    await app.captureScreenshots('import-empty');
    await chooseImportFile(app, 'PK\x03\x04', 'clients.xlsx');
    await expect(app.getText('save it as CSV')).toBeVisible();
    await app.captureScreenshots('import-failure');

    await chooseImportFile(app, 'Name,DOB\nRuth Abara,03/04/1975\n');
    await expect(app.getControl('radio', 'Day first')).toBeVisible();
    await app.captureScreenshots('import-date-order');
    await app.pressButton('Choose another file');

    await chooseImportFile(app, CLIENT_CSV);
    await expect(app.getControl('tab', 'New 3')).toBeVisible();
    await app.captureScreenshots('import-preview');
    await app.pressControl('tab', 'Rejected 2');
    await app.captureScreenshots('import-rejected');
    await app.pressButton('Match columns');
    await app.captureScreenshots('import-columns');
    await app.pressButton(/^Phone/);
    await app.captureScreenshots('import-column-picker');
    await app.pressButton('Done');
    await app.pressButton('Use these columns');
    await app.pressButton('Import 3 clients');
    await expect(app.getText('3 clients imported')).toBeVisible();
    await app.captureScreenshots('import-success');
});
