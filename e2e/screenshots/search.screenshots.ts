import { expect, test } from '../support/test';

test('search', async ({ app }) => {
    await app.openSamplePractice();
    await app.pressControl('tab', 'Search');
    await app.captureScreenshots('search-empty');
    await app.fillField('Search all records', 'pregn');
    await app.captureScreenshots('search-populated');
    await app.fillField('Search all records', 'neck');
    await app.captureScreenshots('search-many-results');
    await app.fillField('Search all records', 'zzz');
    await expect(app.getText('Nothing matches that')).toBeVisible();
    await app.captureScreenshots('search-no-results');
});
