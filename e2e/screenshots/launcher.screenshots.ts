import { layout } from '../../designs/tokens';
import { test } from '../support/test';

test('preview launcher', async ({ app, page, viewport }) => {
    await app.openPreview('');
    await app.captureScreenshots('launcher-first-use');
    if (viewport!.width >= layout.tabletBreakpoint) {
        await app.pressControl('radio', 'Fresh install');
        await page.frameLocator('iframe').getByText('Set up my practice').waitFor({ timeout: 0 });
        await app.captureScreenshots('launcher-phone-frame');
        await app.pressControl('radio', 'Tablet');
        await app.captureScreenshots('launcher-tablet-frame');
    }
});
