import { expect, test } from '../support/test';

test('clients', async ({ app }) => {
    await app.openSamplePractice();
    await app.pressControl('tab', 'Clients');
    await app.captureScreenshots('clients-populated');
    await app.fillField('Search name, phone or email', 'zzz');
    await app.captureScreenshots('clients-no-results');
    await app.openClientFile('Maya Okafor', 'Details');
    await app.captureScreenshots('client-details-populated');
    await app.pressButton('More actions');
    await app.captureScreenshots('client-file-menu');
    await app.pressButton('Delete client');
    await app.captureScreenshots('client-deletion-unconfirmed');
    await app.pressButton('Back');
    await app.pressButton('Edit details');
    await app.fillField('Date of birth', '02/31/1985');
    await app.pressButton('Save client');
    await app.captureScreenshots('client-form-field-error');
    await app.pressButton('Back');
    await expect(app.getText('Discard your changes?')).toBeVisible();
    await app.captureScreenshots('client-form-discard');
});
