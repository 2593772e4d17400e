import type { AppPage } from './support/AppPage';
import { expect, test } from './support/test';

async function openSubjectiveSection(app: AppPage) {
    await app.returnToMainTabs();
    await app.openClientFile('Priya Raman');
    await app.pressButton('New note');
    return app.getControl('textbox', 'Subjective');
}

test.beforeEach(({ app }) => app.openSamplePractice());

test('an abbreviation from Settings expands in the middle of the text', async ({ app }) => {
    await app.openSettingsPage('Abbreviations');
    await app.pressButton('Add abbreviation');
    await app.fillField('When I type', 'HA');
    await app.fillField('Write', 'Headache');
    await app.pressButton('Save');
    const section = await openSubjectiveSection(app);
    await section.fill('Monday.');
    await section.press('Home');

    await app.page.keyboard.type('HA since ');

    await expect(section).toHaveValue('Headache since Monday.');
});

test('backspace reverts an expansion, and a second space does not repeat it', async ({ app }) => {
    const section = await openSubjectiveSection(app);
    await section.pressSequentially('Full ROM ');
    await expect(section).toHaveValue('Full range of motion ');

    await section.press('Backspace');
    await app.page.keyboard.type(' today');

    await expect(section).toHaveValue('Full ROM  today');
});

test('a quick phrase from Settings is inserted at the cursor', async ({ app }) => {
    await app.openSettingsPage('Quick phrases');
    await app.pressButton('Add phrase');
    await app.fillField('Phrase', 'Slept well');
    await app.pressButton('Save');
    const section = await openSubjectiveSection(app);
    await section.fill('Monday.');
    await section.press('Home');

    await app.pressButton('Slept well');
    await app.page.keyboard.type('since ');

    await expect(section).toHaveValue('Slept well since Monday.');
});

test('a chip added in a note is selected', async ({ app }) => {
    await openSubjectiveSection(app);

    await app.pressButton('Add technique');
    await app.fillField('Name', 'Reflexology');
    await app.pressButton('Save');

    await expect(app.getControl('checkbox', 'Reflexology')).toBeChecked();
});

test('Undo restores a deleted chip', async ({ app }) => {
    await app.openSettingsPage('Chips');
    await app.pressButton('Delete Cupping');
    await expect(app.getControl('button', 'Cupping')).toBeHidden();

    await app.pressButton('Undo');

    await expect(app.getControl('button', 'Cupping')).toBeVisible();
});
