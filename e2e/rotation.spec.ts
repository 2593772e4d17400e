import { ChartPage } from './support/ChartPage';
import { createDentalChartFile } from './support/dentalChartFile';
import { expect, test } from './support/test';

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };
/** An iPad mini, which is below the tablet breakpoint in portrait. */
const NARROW_PORTRAIT = { width: 744, height: 1133 };
const VIEWPORT_SEQUENCE = [PORTRAIT, LANDSCAPE, NARROW_PORTRAIT, LANDSCAPE];

test.use({ viewport: LANDSCAPE });
test.beforeEach(({ app }) => app.openSamplePractice());

test('rotation keeps the text, focus and pain score of a note', async ({ app, page }) => {
    await app.openClientFile('Maya Okafor');
    await app.pressButton('New note');
    await app.tapSlider('Pain before', 6);
    await app.fillField('Subjective', 'Widths:');

    for (const viewport of VIEWPORT_SEQUENCE) {
        await app.resizeWindow(viewport);
        await page.keyboard.type(` ${viewport.width}`);
    }

    await expect(app.getControl('textbox', 'Subjective')).toHaveValue('Widths: 820 1180 744 1180');
    await expect(app.getControl('slider', 'Pain before')).toHaveAttribute('aria-valuenow', '6');
});

test('rotation keeps chart marks and an unfinished label', async ({ app }) => {
    const chart = new ChartPage(app);
    await chart.openOnNewNote('Maya Okafor');
    await chart.tapRegion('back', 'left-upper-trapezius');
    await app.pressControl('radio', 'Text label');
    await chart.tapRegion('back', 'right-latissimus-dorsi');
    await app.fillField('Label', 'Old scar');

    for (const viewport of VIEWPORT_SEQUENCE) {
        await app.resizeWindow(viewport);
        await expect(app.getControl('textbox', 'Label')).toHaveValue('Old scar');
    }

    await expect(chart.getMarks()).toHaveCount(1);
});

test('rotation keeps a custom chart image that is being named', async ({ app, page }) => {
    const chart = new ChartPage(app);
    await chart.openOnNewNote('Maya Okafor');
    await app.getControl('radio', 'Custom').tap();
    await chart.pickImage(await createDentalChartFile(page));
    await app.fillField('Image name', 'Upper teeth');

    for (const viewport of VIEWPORT_SEQUENCE) {
        await app.resizeWindow(viewport);
        await expect(app.getControl('textbox', 'Image name')).toHaveValue('Upper teeth');
    }
});

test('rotation keeps an unsaved settings form', async ({ app }) => {
    await app.openSettingsPage('Profile');
    await app.fillField('Practice name', 'Quayside Clinic');

    for (const viewport of VIEWPORT_SEQUENCE) {
        await app.resizeWindow(viewport);
        await expect(app.getControl('textbox', 'Practice name')).toHaveValue('Quayside Clinic');
    }
});
