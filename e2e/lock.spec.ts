import type { Page } from '@playwright/test';

import { ChartPage } from './support/ChartPage';
import { createDentalChartFile } from './support/dentalChartFile';
import { expect, test } from './support/test';

const IDLE_DURATION_MS = 600_000;
/** Longer than the closing animation of a sheet. */
const ANIMATION_TIMEOUT_MS = 1_000;

async function triggerIdleLock(page: Page) {
    await page.evaluate((durationMs) => {
        function emitVisibilityState(value: DocumentVisibilityState) {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        }
        const getTimeMs = Date.now;
        emitVisibilityState('hidden');
        Date.now = () => getTimeMs() + durationMs;
        emitVisibilityState('visible');
    }, IDLE_DURATION_MS);
    await page.getByText('Enter your passcode').waitFor();
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

test('the lock hides an open sheet and keeps its text', async ({ app, page }) => {
    await app.openSamplePractice();
    await app.openClientFile('Maya Okafor');
    await app.pressButton(/, Signed,/);
    await app.pressButton('Add addendum');
    await app.fillField('Addendum', 'Phoned about a headache.');

    await triggerIdleLock(page);
    await expect(app.getText('Maya Okafor')).toHaveCount(0);
    await expect(app.getControl('textbox', 'Addendum')).toBeHidden();
    await app.enterPasscode();

    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await expect(app.getControl('textbox', 'Addendum')).toHaveValue('Phoned about a headache.');
    await expect(app.getControl('button', 'Save addendum')).toBeInViewport({ ratio: 1 });
});

test('an image that is picked behind the lock can be saved after unlocking', async ({
    app,
    page,
}) => {
    await app.openSamplePractice();
    await new ChartPage(app).openOnNewNote('Maya Okafor');
    const file = await createDentalChartFile(page);
    await app.pressControl('radio', 'Custom');
    const fileChooser = page.waitForEvent('filechooser');
    await app.pressButton('Add image');
    await app.pressButton('Choose from library');

    await triggerIdleLock(page);
    await (await fileChooser).setFiles(file);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await app.enterPasscode();

    await app.fillField('Image name', 'Upper teeth');
    await app.pressButton('Save');
    await expect(app.getControl('img', 'Upper teeth chart')).toBeVisible();
});
