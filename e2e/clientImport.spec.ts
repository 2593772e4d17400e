import { chooseImportFile, CLIENT_CSV } from './support/clientImport';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
    await app.openSamplePractice();
    await app.openSettingsPage('Import clients');
});

test('imported clients appear in the list, and a second import adds none', async ({ app }) => {
    await chooseImportFile(app, CLIENT_CSV);
    await app.pressControl('switch', 'Keep rows with unusable details');
    await app.pressButton('Import 4 clients');
    await app.pressButton('View clients');
    await expect(app.getControl('button', /^Bartholomew Featherstonehaugh/)).toBeVisible();

    await app.openSettingsPage('Import clients');
    await chooseImportFile(app, CLIENT_CSV);
    await expect(app.getControl('tab', 'Duplicates 5')).toBeVisible();
    await expect(app.getControl('button', 'Import clients')).toBeDisabled();
});

test('the user maps unknown columns and chooses the date order', async ({ app }) => {
    await chooseImportFile(app, 'Kunde;Geburtstag\nMüller, Zoë;03.04.1990\n');
    await app.pressButton('Match columns');
    await app.pressButton(/^Full name/);
    await app.pressControl('checkbox', 'Kunde');
    await app.pressButton(/^Date of birth/);
    await app.pressControl('checkbox', 'Geburtstag');
    await app.pressButton('Use these columns');
    await app.pressControl('radio', 'Day first');
    await app.pressButton('Import 1 client');
    await app.pressButton('View clients');

    await app.openClientFile('Zoë Müller', 'Details');
    await expect(app.getText('Apr 3, 1990')).toBeVisible();
});
