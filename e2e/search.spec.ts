import { expect, test } from './support/test';

const CASES = [
    {
        group: 'client',
        searchText: "o'brien",
        result: /^Siobhán O’Brien/,
        openedText: 'Pregnant. Side-lying only.',
    },
    {
        group: 'note',
        searchText: 'headache',
        result: /^Maya Okafor, Dec 29/,
        openedText: 'Add addendum',
    },
    {
        group: 'form answer',
        searchText: 'walnut',
        result: /^Maya Okafor, .*walnuts/,
        openedText: 'Reviewed',
    },
];

for (const { group, searchText, result, openedText } of CASES) {
    test(`a ${group} result opens its record`, async ({ app }) => {
        await app.openSamplePractice();
        await app.pressControl('tab', 'Search');
        await app.fillField('Search all records', searchText);

        await app.getControl('button', result).first().click();

        await expect(app.getText(openedText).first()).toBeVisible();
    });
}
