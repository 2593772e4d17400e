import { expect, test } from '../support/test';

test('range of motion', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Elena Castro', 'Measures');
    await app.captureScreenshots('measures-populated');
    await app.pressButton(/^Range of motion, 4 tests/);
    await app.captureScreenshots('measure-trend-rom');
    await app.pressButton(/Right 155°/);
    await app.captureScreenshots('measure-locked');
    await app.pressButton('Back');

    await app.pressButton('Retest');
    await app.fillField('Shoulder flexion, active, right', '160');
    await app.captureScreenshots('measure-form-rom');
    await app.fillField('Shoulder abduction, active, left', '1700');
    await app.pressButton('Save measure');
    await expect(app.getText('Use −180 to 360.')).toBeVisible();
    await app.captureScreenshots('measure-form-field-error');
});

test('first measure', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Priya Raman', 'Measures');
    await app.captureScreenshots('measures-empty');
    await app.pressButton('Take a measure');
    await app.captureScreenshots('measures-type-sheet');
    await app.pressButton(/^Range of motion/);
    await app.pressControl('checkbox', 'Rotation');
    await app.captureScreenshots('measure-form-movement-sheet');
    await app.pressButton('Add 1 movement');
    await app.fillField('Cervical rotation, active, left', '50');
    await app.pressButton('Save measure');
    await expect(app.getText('Retest to see a trend.')).toBeVisible();
    await app.captureScreenshots('measure-trend-first');
    await app.pressButton(/Left 50°/);
    await app.captureScreenshots('measure-unlocked');
    await app.pressButton('Delete measure');
    await app.captureScreenshots('measure-deletion');
});

test('muscle test and LEFS', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Jonas Beck', 'Measures');
    await app.pressButton(/^Muscle test,/);
    await app.captureScreenshots('measure-trend-mmt');
    await app.pressButton('Retest');
    await app.pressControl('radio', 'Gluteus medius, right, 5');
    await app.pressControl('checkbox', 'Gluteus medius, right, minus');
    await app.captureScreenshots('measure-form-mmt');
    await app.pressButton('Add muscle');
    await app.fillField('Search or type a muscle', 'Hip');
    await app.captureScreenshots('measure-form-muscle-sheet');
    await app.pressButton('Close');
    await app.pressButton('Back');
    await app.pressButton('Discard');
    await app.pressButton('Back');

    await app.pressButton(/^LEFS,/);
    await app.captureScreenshots('measure-trend-lefs');
    await app.pressButton('Retest');
    await app.pressControl('radio', '1. Usual work, 4');
    await app.captureScreenshots('measure-form-lefs');
});

test('PSFS', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Maya Okafor', 'Measures');
    await app.pressButton(/^PSFS,/);
    await app.captureScreenshots('measure-trend-psfs');
    await app.pressButton('Retest');
    await app.tapSlider('Rating for activity 1', 8);
    await app.captureScreenshots('measure-form-psfs');
});

test('PART grid', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Tom Lindqvist', 'Measures');
    await app.pressButton(/^PART grid,/);
    await app.captureScreenshots('measure-trend-part');
    await app.pressButton('Retest');
    await app.pressControl('checkbox', 'Lumbar, Tissue or tone');
    await app.pressControl('checkbox', 'L5');
    await app.captureScreenshots('measure-form-part');
});

test('measures in a note', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Maya Okafor');
    await app.pressButton('New note');
    await app.pressButton('Add a measure');
    await app.pressButton(/^Range of motion/);
    await app.fillField('Cervical rotation, active, left', '58');
    await app.fillField('Cervical rotation, active, right', '62');
    await app.pressButton('Save measure');
    await expect(app.getText('58°')).toBeVisible();
    await app.getControl('button', 'Add a measure').scrollIntoViewIfNeeded();
    await app.captureScreenshots('note-editor-measures');
});
