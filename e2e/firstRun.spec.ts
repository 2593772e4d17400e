import { completeFirstRun } from './support/firstRun';
import { expect, test } from './support/test';

test('acceptance 1: first run leads to the empty client list', async ({ app }) => {
    await completeFirstRun(app);

    await app.pressControl('tab', 'Clients');

    await expect(app.getText('No clients yet — add your first client.')).toBeVisible();
});

test('a client is still listed after a restart', async ({ app, page }) => {
    await completeFirstRun(app);
    await app.pressControl('tab', 'Clients');
    await app.pressButton('Add client');
    await app.fillField('First name', 'Cher');
    await app.pressButton('Save client');
    await app.getControl('heading', 'Cher').waitFor();

    await page.reload();
    await app.enterPasscode();
    await app.pressControl('tab', 'Clients');

    await expect(app.getControl('button', 'Cher, No visits yet')).toBeVisible();
});
