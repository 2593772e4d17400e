import { enterPdfPassword, openPdfPreview } from '../support/print';
import { expect, test } from '../support/test';

test('printing a record', async ({ app, page }) => {
    await app.openSamplePractice();
    await app.openClientFile('Maya Okafor');
    await app.pressButton('Print record');
    await app.captureScreenshots('print-full-record');

    await app.pressControl('radio', 'Date range');
    await app.captureScreenshots('print-date-range');
    await app.pressControl('radio', '2027');
    await expect(app.getText('There are no notes in these dates.')).toBeVisible();
    await app.captureScreenshots('print-empty-range');

    await app.pressControl('radio', 'Full record');
    await enterPdfPassword(app, 'short');
    await app.pressButton('Preview PDF');
    await app.captureScreenshots('print-field-error');
    await page.getByLabel('PDF password', { exact: true }).fill('harbour-2027');
    await openPdfPreview(app);
    await app.captureScreenshots('print-preview-protected');
});

test.describe(() => {
    test.use({ expectedConsoleMessage: /status (of )?500/ });

    test('printing an invoice', async ({ app, page }) => {
        await app.openSamplePractice();
        await app.openClientFile('Maya Okafor', 'Billing');
        await app.pressButton(/^Superbill \d+, Paid/);
        await app.pressButton('Print or share');
        await app.captureScreenshots('print-invoice');

        await page.route('**/render-pdf', async (route) => {
            await app.captureScreenshots('print-progress');
            await route.fulfill({ status: 500 });
        });
        await app.pressButton('Preview PDF');
        await expect(app.getText('Couldn’t make the PDF')).toBeVisible();
        await app.captureScreenshots('print-failure');

        await page.unroute('**/render-pdf');
        await openPdfPreview(app);
        await app.captureScreenshots('print-preview-invoice');
    });
});
