import { ChartPage } from '../support/ChartPage';
import { createDentalChartFile } from '../support/dentalChartFile';
import { test } from '../support/test';

test('body chart', async ({ app }) => {
    const chart = new ChartPage(app);
    await app.openSamplePractice();
    await chart.openOnNewNote('Maya Okafor');
    await app.pressControl('radio', 'Adhesion');
    await chart.tapRegion('back', 'right-infraspinatus');
    await app.pressControl('radio', 'Tension');
    await chart.tapRegion('back', 'left-rhomboids');
    await app.pressControl('radio', 'Trigger point');
    await chart.tapRegion('back', 'left-upper-trapezius');
    await app.captureScreenshots('chart-populated');
    await app.pressButton('Change region');
    await app.captureScreenshots('chart-regions-populated');
    await app.fillField('Search muscles and joints', 'gills');
    await app.captureScreenshots('chart-regions-no-results');
    await app.pressButton('Close');

    await app.pressControl('radio', 'Text label');
    await chart.tapRegion('back', 'right-latissimus-dorsi');
    await app.pressButton('Add label');
    await app.captureScreenshots('chart-label-field-error');
    await app.fillField('Label', 'Old scar, avoid deep pressure');
    await app.pressButton('Add label');
    await app.pressControl('radio', 'Pen');
    await chart.dragFingers([
        await chart.getRegionPoint('back', 'left-infraspinatus'),
        await chart.getRegionPoint('back', 'left-lower-trapezius'),
    ]);
    await chart.pinchOutward(await chart.getRegionPoint('back', 'thoracic-spine'));
    await app.captureScreenshots('chart-zoomed');

    await app.pressControl('radio', 'Symbol');
    await app.pressControl('radio', 'Front');
    await app.captureScreenshots('chart-first-use');
    await app.pressControl('radio', 'Spine');
    await chart.tapRegion('spine', 'right-l4');
    await app.captureScreenshots('chart-spine-populated');
    await app.pressControl('radio', 'Face');
    await chart.tapRegion('face', 'left-temporomandibular-joint');
    await app.pressControl('radio', 'Eraser');
    await app.captureScreenshots('chart-face-populated');

    await chart.returnToNote();
    await app.captureScreenshots('chart-summary-populated');
    await app.pressButton('Compose');
    await app.pressButton('Sign note');
    await app.pressButton('Sign and lock');
    await app.getControl('img', /^Spine chart\s+Trigger point/).scrollIntoViewIfNeeded();
    await app.captureScreenshots('chart-signed');
});

test('custom chart images', async ({ app }) => {
    const chart = new ChartPage(app);
    await app.openSamplePractice('deniedPermissions=camera');
    await chart.openOnNewNote('Amara Diallo');
    await app.pressControl('radio', 'Custom');
    await app.captureScreenshots('chart-images-first-use');
    await app.pressButton('Add image');
    await app.pressButton('Take a photo');
    await app.captureScreenshots('chart-images-permission-denied');
    await app.pressButton('Cancel');
    await chart.pickImage(await createDentalChartFile(app.page));
    await app.fillField('Image name', 'Upper teeth');
    await app.captureScreenshots('chart-images-naming');
    await app.pressButton('Save');
    await app.getControl('img', 'Upper teeth chart').tap();
    await app.captureScreenshots('chart-custom-populated');
    await app.pressButton('All images');
    await app.captureScreenshots('chart-images-populated');
});

test('chart symbol settings', async ({ app }) => {
    await app.openSamplePractice();
    await app.openSettingsPage('Chart symbols');
    await app.captureScreenshots('settings-symbols-populated');
    await app.pressButton('Adhesion');
    await app.fillField('Name', 'pain');
    await app.pressButton('Save');
    await app.captureScreenshots('settings-symbols-field-error');
    await app.fillField('Name', 'Fascial restriction');
    await app.pressButton('Save');
    await app.pressButton('Delete Scar');
    await app.captureScreenshots('settings-symbols-label-deleted', { showsToast: true });
});
