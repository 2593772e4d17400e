import type { AppPage } from './support/AppPage';
import { expect, test } from './support/test';

const LAST_PLAN = 'Recheck left neck rotation, continue doorway stretch.';

async function openNewNote(app: AppPage, clientName: string) {
    await app.openSamplePractice();
    await app.openClientFile(clientName);
    await app.pressButton('New note');
}

test('acceptance 2: Copy last note gives a draft with the same sections and blank pain', async ({
    app,
}) => {
    await openNewNote(app, 'Noah Feldman');

    await app.pressButton('Copy last note');

    await expect(app.getControl('textbox', 'Subjective')).toHaveValue(/^Both hamstrings tight/);
    await expect(app.getText(/^Same as /)).toHaveCount(4);
    await expect(app.getControl('checkbox', 'Stretching')).toBeChecked();
    for (const name of ['Pain before', 'Pain after']) {
        await expect(app.getControl('slider', name)).toHaveAttribute('aria-valuetext', 'Not set');
    }
});

test('acceptance 3: a signed note is read-only and an addendum shows the current date and time', async ({
    app,
}) => {
    await app.openSamplePractice();
    await app.openClientFile('Maya Okafor');
    await app.pressButton(/Signed, Left-sided neck ache after/);
    await app.page.getByText(LAST_PLAN, { exact: true }).click();
    await expect(app.page.getByRole('textbox')).toHaveCount(0);

    await app.pressButton('Add addendum');
    await app.fillField('Addendum', 'No headache since the visit.');
    await app.pressButton('Save addendum');

    await expect(app.getText(/Jan 12, 2027, 10:[12]\d/)).toBeVisible();
    await expect(app.getText('No headache since the visit.')).toBeVisible();
});

test('a signed note is found again after a restart', async ({ app }) => {
    await openNewNote(app, 'Priya Raman');
    await app.pressButton(/^Note format/);
    await app.pressControl('radio', /^DAP/);
    await app.fillField('Data', 'Tight between the shoulder blades.');
    await app.pressButton('Sign note');
    await app.pressButton('Sign and lock');
    await app.pressButton('Done');

    await app.page.reload();
    await app.enterPasscode();
    await app.openClientFile('Priya Raman');
    await app.pressButton(/Signed, Tight between/);

    await expect(app.getText('Signed and locked')).toBeVisible();
});

test('leaving the editor saves the draft, and discarding deletes it', async ({ app }) => {
    await openNewNote(app, 'Priya Raman');
    await app.fillField('Subjective', 'Stiff on waking.');
    await app.pressButton('Back');
    await app.pressButton(/Draft, Stiff on waking/);

    await app.pressButton('More actions');
    await app.pressButton('Discard draft');
    await app.pressButton('Discard');

    await expect(app.getText('No notes yet')).toBeVisible();
});

test('an empty note is neither signed nor stored', async ({ app }) => {
    await openNewNote(app, 'Priya Raman');

    await app.pressButton('Sign note');

    await expect(app.getText(/^This note is empty/)).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getText('No notes yet')).toBeVisible();
});

test('Copy last note asks before it replaces typed text', async ({ app }) => {
    await openNewNote(app, 'Maya Okafor');
    await app.fillField('Plan', 'Rest.');

    await app.pressButton('Copy last note');
    await app.pressButton('Cancel');
    await expect(app.getControl('textbox', 'Plan')).toHaveValue('Rest.');

    await app.pressButton('Copy last note');
    await app.pressButton('Replace');
    await expect(app.getControl('textbox', 'Plan')).toHaveValue(LAST_PLAN);
});

test('Compose cancels, adds below or replaces existing text', async ({ app }) => {
    await openNewNote(app, 'Priya Raman');
    await app.fillField('Objective', 'Guarded.');
    await app.pressControl('checkbox', 'Cupping');

    for (const [choice, expectedText] of [
        ['Cancel', 'Guarded.'],
        ['Add below', 'Guarded.\nTechniques: cupping.'],
        ['Replace', 'Techniques: cupping.'],
    ] as const) {
        await app.pressButton('Compose');
        await app.pressButton(choice);
        await expect(app.getControl('textbox', 'Objective')).toHaveValue(expectedText);
    }
});

test('a copied note shows the addenda of its source', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Noah Feldman');
    await app.pressButton(/, Signed,/);
    await app.pressButton('Add addendum');
    await app.fillField('Addendum', 'Left side only.');
    await app.pressButton('Save addendum');
    await app.pressButton('Back');
    await app.pressButton('New note');

    await app.pressButton('Copy last note');

    await expect(app.getText('Left side only.')).toBeVisible();
});

test('a measure taken from a draft is signed with it', async ({ app }) => {
    await openNewNote(app, 'Priya Raman');
    await app.fillField('Subjective', 'Knee gives way.');
    await app.pressButton('Add a measure');
    await app.pressButton(/^Muscle test,/);
    await app.fillField('Search or type a muscle', 'quads');
    await app.pressButton(/^Quadriceps/);
    await app.pressControl('radio', 'Quadriceps, left, 3');
    await app.pressButton('Save measure');

    await app.pressButton('Sign note');
    await app.pressButton('Sign and lock');

    await expect(app.getText('Signed and locked')).toBeVisible();
    await expect(app.getText('Knee gives way.')).toBeVisible();
    await expect(app.getText(/^Quadriceps/)).toBeVisible();
});

test('resizing between phone and tablet keeps the text', async ({ app }) => {
    await openNewNote(app, 'Priya Raman');
    await app.fillField('Subjective', 'Stiff on waking.');
    await app.pressButton(/^Body chart/);

    await app.page.setViewportSize({ width: 1180, height: 820 });

    await expect(app.getControl('textbox', 'Subjective')).toHaveValue('Stiff on waking.');
});
