import type { Locator } from '@playwright/test';

/** In page coordinates. */
export async function getCenter(locator: Locator) {
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
}
