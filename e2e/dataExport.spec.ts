import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';

import { startDownload } from './support/fileTransfer';
import { expect, test } from './support/test';

test('the CSV export of the sample practice has a file for each record type', async ({ app }) => {
    await app.openSamplePractice();
    await app.openSettingsPage('Export');
    await app.enterPasscode();
    await app.pressControl('switch', 'Include attachments');
    await app.pressButton('Create export');

    const download = await startDownload(app, 'Save or share');
    await download.saveAs('artifacts/documents/export.zip');

    const archive = await JSZip.loadAsync(await readFile('artifacts/documents/export.zip'));
    expect(Object.keys(archive.files)).toEqual(
        expect.arrayContaining([
            'clients.csv',
            'notes.csv',
            'chart-marks.csv',
            'form-responses.csv',
            'measures.csv',
            'appointments.csv',
            'invoices.csv',
            'activity-log.csv',
            expect.stringMatching(/^files\/Maya Okafor\./),
        ]),
    );
});
