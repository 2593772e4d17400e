import { expect, test } from '../support/test';

test('first run', async ({ app }) => {
    await app.openPreview('data=empty');
    await app.captureScreenshots('first-run-welcome');
    await app.pressButton('Set up my practice');
    await app.fillField('Practice name', 'Harbour Massage Studio');
    await app.pressButton('Continue');
    await app.captureScreenshots('first-run-field-error');
    await app.fillField('Your name', 'Dana Whitfield');
    await app.pressButton('Continue');
    await app.captureScreenshots('first-run-profession');
    await app.pressButton('Continue');
    await app.captureScreenshots('first-run-format');
    await app.pressButton('Continue');
    await app.enterPasscode();
    await app.captureScreenshots('first-run-passcode');
    await app.pressButton('Continue');
    await app.enterPasscode();
    await app.pressButton('Continue');
    await app.captureScreenshots('first-run-biometrics');
    await app.pressButton('Not now');
    await app.captureScreenshots('first-run-disclaimer');
    await app.pressButton('Agree and start');
    await app.pressControl('tab', 'Clients');
    await expect(app.getText('No clients yet')).toBeVisible();
    await app.captureScreenshots('clients-empty');
});
