import { attachFiles, createProtectedPdfFile, PHOTO_FILE } from '../support/attachments';
import { expect, test } from '../support/test';

test('viewing attachments', async ({ app, page }) => {
    await app.openSamplePractice();
    await app.openClientFile('Maya Okafor', 'Attachments');
    await app
        .getControl('button', /^Side view, week 8/)
        .locator('img')
        .waitFor();
    await app.captureScreenshots('attachments-populated');

    await app.pressButton(/^Referral letter/);
    await page.locator('canvas[aria-busy=false]').first().waitFor();
    await app.captureScreenshots('attachment-pdf');
    await app.pressButton('Back');

    await app.pressButton(/^Side view, first visit/);
    await app.pressControl('checkbox', 'Posture grid');
    await app.pressControl('checkbox', 'Plumb line');
    await app.captureScreenshots('attachment-photo');
    await app.pressButton(/^Edit caption/);
    await app.captureScreenshots('attachment-caption');
    await app.pressButton('Close');

    await app.pressButton('Compare');
    await app.captureScreenshots('attachment-comparison-picker');
    await app.pressButton(/^Side view, week 8/);
    await expect(app.getText('Compare photos')).toBeVisible();
    await app.pressControl('checkbox', 'Plumb line');
    await app.captureScreenshots('attachment-comparison');
});

test('adding attachments', async ({ app }) => {
    await app.openSamplePractice('deniedPermissions=camera');
    await app.openClientFile('Priya Raman', 'Attachments');
    await app.captureScreenshots('attachments-empty');
    await app.pressButton('Add attachment');
    await app.captureScreenshots('attachments-source-sheet');
    await app.pressButton('Take a photo');
    await expect(app.getText('Camera access is off')).toBeVisible();
    await app.captureScreenshots('attachments-permission-denied');
    await app.pressButton('Cancel');

    await attachFiles(app, 'Import a PDF', [await createProtectedPdfFile('scapula')]);
    await app.pressButton(/^MRI report/);
    await app.fillField('PDF password', 'clavicle');
    await app.pressButton('Open PDF');
    await expect(app.getText('That password didn’t open this PDF.')).toBeVisible();
    await app.captureScreenshots('attachment-pdf-password');
    await app.pressButton('Back');

    const emptyFile = { ...PHOTO_FILE, buffer: Buffer.alloc(0) };
    await attachFiles(app, 'Choose photos', [PHOTO_FILE, emptyFile]);
    await expect(app.getText('Added 1 of 2.')).toBeVisible();
    await app.captureScreenshots('attachments-import-failed');
});
