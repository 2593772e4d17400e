import type { AppPage } from './support/AppPage';
import {
    acceptStatements,
    ALLERGY_QUESTION,
    CONSENT_TITLE,
    drawSignature,
    exitKiosk,
    fillHealthHistory,
    HISTORY_TITLE,
    selectAnswer,
    startForms,
} from './support/kiosk';
import { expect, test } from './support/test';

async function openKiosk(app: AppPage, titles: string[]) {
    await app.openSamplePractice('unavailableServices=biometrics');
    await app.pressButton(/^Start intake/);
    await startForms(app, titles);
}

async function openSignatureStep(app: AppPage) {
    await openKiosk(app, [CONSENT_TITLE]);
    await acceptStatements(app);
    await app.pressButton('Continue');
}

test('acceptance 6: a flagged answer shows until it is marked reviewed', async ({ app }) => {
    await openKiosk(app, [HISTORY_TITLE]);
    await fillHealthHistory(app);
    await app.pressButton('Continue');
    await drawSignature(app);
    await app.pressButton('Done');
    await expect(app.getText('All done')).toBeVisible();
    await exitKiosk(app);

    await app.pressButton('Review');
    await expect(app.getText('Needs review')).toBeVisible();
    await expect(app.getText('Yes — Almonds and walnuts')).toBeVisible();
    await app.pressButton('Mark reviewed');

    await expect(app.getText(/^Reviewed Jan 12, 2027/)).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getText('1 flagged answer reviewed')).toBeVisible();
    await expect(app.getText('1 flagged answer to review')).toHaveCount(0);
});

test('acceptance 7: Done requires the passcode before any other screen', async ({ app, page }) => {
    await openSignatureStep(app);
    await drawSignature(app);
    await app.pressButton('Done');
    await expect(app.getText('Please hand the device back')).toBeVisible();

    await app.pressButton('Practitioner unlock');
    await expect(app.getText('Practitioner: enter your passcode')).toBeVisible();
    await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
    await app.enterPasscode();

    await expect(app.getControl('heading', 'Priya Raman')).toBeVisible();
});

test('scrolls to the first missing answer', async ({ app }) => {
    await openKiosk(app, ['Client intake']);
    const question = app.getControl('textbox', 'What brings you in today?');
    await expect(question).not.toBeInViewport();

    await app.pressButton('Continue');

    await expect(question).toBeInViewport();
    await expect(app.getText('Please answer this question.')).toBeInViewport();
});

test('signing does not scroll the page', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openSignatureStep(app);
    const pad = app.getControl('img', 'Signature pad');
    await pad.scrollIntoViewIfNeeded();
    const expectedBox = await pad.boundingBox();

    await drawSignature(app);

    await expect(app.getControl('button', 'Clear')).toBeEnabled();
    expect(await pad.boundingBox()).toEqual(expectedBox);
});

test('an unfinished form resumes with its answers', async ({ app }) => {
    await openKiosk(app, [HISTORY_TITLE]);
    await selectAnswer(app, ALLERGY_QUESTION, 'Yes');
    await app.fillField(/^Tell us a little more/, 'Latex');
    await exitKiosk(app);

    await app.pressButton(/^Massage health history, Unfinished/);
    await app.pressButton('Resume form');
    await app.pressButton('Start');

    await expect(app.getControl('textbox', /^Tell us a little more/)).toHaveValue('Latex');
});

test('a skipped consent stays unsigned and can be discarded', async ({ app }) => {
    await openKiosk(app, ['Client intake', CONSENT_TITLE]);
    await app.fillField('What brings you in today?', 'Upper back tension');
    await app.pressButton('Continue');
    await app.pressButton('I’d like to talk before I sign this');
    await drawSignature(app);
    await app.pressButton('Done');
    await expect(app.getText('All done')).toBeVisible();
    await exitKiosk(app);

    await app.pressButton(/^Informed consent to massage, Unfinished/);
    await app.pressButton('Discard');
    await app.pressButton('Discard form');

    await expect(app.getControl('button', /^Client intake, Signed/)).toBeVisible();
    await expect(app.getText(CONSENT_TITLE)).toHaveCount(0);
});

test('applies only the selected contact details to the client', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Tom Lindqvist', 'Forms');
    await app.pressButton(/^Client intake/);

    await app.pressControl('checkbox', 'Phone: (503) 555-0181');
    await app.pressButton('Update client file');

    await app.pressButton('Back');
    await app.pressControl('tab', 'Details');
    await expect(app.getText('Karin Lindqvist, (503) 555-0119')).toBeVisible();
    await expect(app.getText('(503) 555-0118')).toBeVisible();
});

test('a template keeps its choices and flags when questions are reordered', async ({ app }) => {
    await app.openSamplePractice();
    await app.openSettingsPage('Form templates');
    await app.pressButton('New template');
    await app.fillField('Title', 'Sports screening');
    await app.pressButton('Add question');
    await app.fillField('Question', 'Any concussion this year?');
    await app.pressControl('radio', 'If Yes');
    await app.pressButton('Add question');
    await app.fillField('Question', 'Main sport');
    await app.pressButton('Answer type, Yes or no');
    await app.pressControl('radio', 'Single choice');
    await app.fillField('Choice 1', 'Running');
    await app.fillField('Choice 2', 'Rugby');
    await app.pressControl('checkbox', 'Flag choice 2');

    await app.pressButton('Move question up');
    await app.pressButton('Save template');

    await app.pressButton(/^Sports screening,/);
    await app.pressButton('Question 1: Main sport');
    await expect(app.getControl('textbox', 'Choice 2')).toHaveValue('Rugby');
    await expect(app.getControl('checkbox', 'Flag choice 2')).toBeChecked();
    await app.pressButton('Question 2: Any concussion this year?');
    await expect(app.getControl('radio', 'If Yes')).toBeChecked();
});

test('removing a question leaves the others intact and can be undone', async ({ app }) => {
    await app.openSamplePractice();
    await app.openSettingsPage('Form templates');
    await app.pressButton(/^Sensitive-area consent,/);
    await app.pressButton(/^Question 1:/);

    await app.pressButton('Remove question');
    await app.pressButton('Question 1: What does this consent cover?');
    await expect(app.getControl('textbox', /^Choice/)).toHaveCount(2);
    await app.pressButton('Undo');

    await app.pressButton('Preview');
    await expect(app.getControl('group', /^Which areas/).getByRole('checkbox')).toHaveCount(5);
    await expect(app.getControl('radiogroup', /^What does/).getByRole('radio')).toHaveCount(2);
});

test('pins a flagged answer that was opened from Today', async ({ app }) => {
    await app.openSamplePractice();
    await app.pressButton('Harold Finch, Massage health history · 1 flag');

    await app.getControl('button', 'Pin as alert').first().click();

    await expect(app.getControl('button', 'Pinned')).toBeDisabled();
    await app.pressButton('Back');
    await app.openClientFile('Harold Finch');
    await expect(app.getText(/Light pressure only\.\s.*Left knee replaced in 2019/)).toBeVisible();
});
