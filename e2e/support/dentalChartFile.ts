import type { Page } from '@playwright/test';

const TOOTH_COUNT = 14;

/** Renders a drawing of a dental arch as a PNG, for a file chooser. */
export async function createDentalChartFile(page: Page) {
    const teeth = Array.from({ length: TOOTH_COUNT }, (_value, toothIndex) => {
        const angle = -104 + (208 * toothIndex) / (TOOTH_COUNT - 1);
        return `<rect x="-34" y="-320" width="68" height="84" rx="28" transform="rotate(${angle})"/>`;
    });
    const drawingPage = await page.context().newPage();
    await drawingPage.setContent(
        `<svg width="800" height="600" viewBox="-400 -400 800 600" fill="none" stroke="slategray" stroke-width="4">${teeth.join('')}</svg>`,
    );
    const buffer = await drawingPage.locator('svg').screenshot();
    await drawingPage.close();
    return { name: 'teeth.png', mimeType: 'image/png', buffer };
}
