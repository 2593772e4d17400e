import { attachFiles, createProtectedPdfFile, PDF_FILE, PHOTO_FILE } from './support/attachments';
import { ChartPage } from './support/ChartPage';
import { startDownload } from './support/fileTransfer';
import { getCenter } from './support/geometry';
import { expect, test } from './support/test';

test('attaches a photo and a PDF and views both', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Priya Raman', 'Attachments');

    await attachFiles(app, 'Take a photo', [PHOTO_FILE]);
    await app.pressButton('Photo, Jan 12');
    await app.pressButton('Add a caption');
    await app.fillField('Caption', 'Right side');
    await app.pressButton('Save caption');
    await expect(app.getControl('img', 'Right side')).toHaveJSProperty('naturalWidth', 600);
    const download = await startDownload(app, 'Share');
    expect(download.suggestedFilename()).toBe('2027-01-12 Right side.jpg');
    await app.pressButton('Back');

    await attachFiles(app, 'Import a PDF', [PDF_FILE]);
    await app.pressButton('MRI report, PDF · Jan 12');
    await expect(app.getText('Page 1 of 2')).toBeVisible();
    await expect(app.getControl('img', 'PDF page 1')).toHaveAttribute('aria-busy', 'false');
    await app.pressButton('Delete attachment');
    await app.pressButton('Delete');
    await expect(app.getControl('tab', 'Attachments 1')).toBeVisible();
});

test('asks for the password of a protected PDF', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Priya Raman', 'Attachments');
    await attachFiles(app, 'Import a PDF', [await createProtectedPdfFile('scapula')]);
    await app.pressButton(/^MRI report/);

    await app.fillField('PDF password', 'clavicle');
    await app.pressButton('Open PDF');
    await expect(app.getText('That password didn’t open this PDF.')).toBeVisible();
    await app.fillField('PDF password', 'scapula');
    await app.pressButton('Open PDF');

    await expect(app.getText('Page 1 of 2')).toBeVisible();
});

test('keeps the grid and a dragged plumb line aligned with a zoomed photo', async ({
    app,
    page,
}) => {
    await app.openSamplePractice();
    await app.openClientFile('Maya Okafor', 'Attachments');
    await app.pressButton(/^Side view, first visit/);
    await app.pressControl('checkbox', 'Posture grid');
    await app.pressControl('checkbox', 'Plumb line');
    const canvas = new ChartPage(app);
    const photo = app.getControl('img', 'Side view, first visit');
    const plumbLine = app.getControl('slider', 'Plumb line');
    const fittedWidth = (await photo.boundingBox())!.width;
    const { x, y } = await getCenter(plumbLine);

    await canvas.dragFingers([
        { x, y },
        { x: x + 60, y },
    ]);
    await expect(plumbLine).toHaveAttribute('aria-valuenow', /^6\d$/);
    const position = Number(await plumbLine.getAttribute('aria-valuenow')) / 100;
    await canvas.pinchOutward({ x: x - 40, y });
    await expect(app.getControl('button', 'Show whole picture')).toBeVisible();

    const photoBox = (await photo.boundingBox())!;
    const gridCenter = await getCenter(page.getByTestId('posture-grid').locator('path').last());
    expect(photoBox.width).toBeGreaterThan(fittedWidth * 1.5);
    expect(((await getCenter(plumbLine)).x - photoBox.x) / photoBox.width).toBeCloseTo(
        position,
        1.7,
    );
    expect(gridCenter.x).toBeCloseTo(photoBox.x + photoBox.width / 2, 0);
});
