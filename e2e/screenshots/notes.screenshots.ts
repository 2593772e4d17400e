import { test } from '../support/test';

test.beforeEach(({ app }) => app.openSamplePractice());

test('a return visit', async ({ app }) => {
    await app.openClientFile('Maya Okafor');
    await app.captureScreenshots('client-notes-populated');
    await app.pressButton('New note');
    await app.captureScreenshots('note-editor-new');
    await app.pressButton('Copy last note');
    await app.tapSlider('Pain before', 5);
    await app.tapSlider('Pain after', 2);
    await app.captureScreenshots('note-editor-copied');
    await app.pressButton('View');
    await app.captureScreenshots('note-editor-copy-source');
    await app.pressButton('Close');
    await app.fillField('Subjective', 'Neck easier this week. One headache, down from three.');
    await app.captureScreenshots('note-editor-typing');
    await app.pressButton('Compose');
    await app.captureScreenshots('note-editor-compose');
    await app.pressButton('Replace');
    await app.getControl('group', 'Home care').scrollIntoViewIfNeeded();
    await app.captureScreenshots('note-editor-plan');
    await app.pressButton('Sign note');
    await app.captureScreenshots('note-editor-sign');
    await app.pressButton('Sign and lock');
    await app.getText('Signed and locked').waitFor();
    await app.captureScreenshots('signed-note-success');
    await app.getControl('heading', 'Home care').scrollIntoViewIfNeeded();
    await app.captureScreenshots('signed-note-chart');
});

test('addenda', async ({ app }) => {
    await app.openClientFile('Noah Feldman');
    await app.pressButton(/, Signed,/);
    await app.pressButton('Add addendum');
    await app.pressButton('Save addendum');
    await app.captureScreenshots('addendum-field-error');
    await app.fillField('Addendum', 'Mother phoned: no soreness after Saturday’s match.');
    await app.pressButton('Save addendum');
    await app.captureScreenshots('signed-note-addendum');
    await app.pressButton('More actions');
    await app.pressButton('Mark as entered in error');
    await app.fillField('Reason', 'Written in the wrong client’s file.');
    await app.captureScreenshots('addendum-entered-in-error');
    await app.pressButton('Mark this note');
    await app.captureScreenshots('signed-note-entered-in-error');
    await app.pressButton('Back');
    await app.captureScreenshots('client-notes-entered-in-error');
});

test('a first note', async ({ app }) => {
    await app.openClientFile('Priya Raman');
    await app.captureScreenshots('client-notes-empty');
    await app.pressButton('New note');
    await app.pressButton(/^Note format/);
    await app.captureScreenshots('note-editor-format');
    await app.pressControl('radio', /^CARE/);
    await app.pressButton(/^Treatment time/);
    await app.captureScreenshots('note-editor-minutes');
    await app.pressControl('radio', '45 min');
    await app.pressButton('Show all, Techniques');
    await app.pressButton('Compose');
    await app.captureScreenshots('note-editor-nothing-to-compose', { showsToast: true });
});

for (const [title, addLabel, name] of [
    ['Quick phrases', 'Add phrase', 'quick-phrases'],
    ['Abbreviations', 'Add abbreviation', 'abbreviations'],
    ['Chips', 'Add technique', 'chips'],
] as const) {
    test(`${title} settings`, async ({ app }) => {
        await app.openSettingsPage(title);
        await app.captureScreenshots(`${name}-populated`);
        await app.pressButton(addLabel);
        await app.pressButton('Save');
        await app.captureScreenshots(`${name}-field-error`);
    });
}
