import {
    acceptStatements,
    ALLERGY_QUESTION,
    drawSignature,
    exitKiosk,
    fillHealthHistory,
    selectAnswer,
    startForms,
} from '../support/kiosk';
import { expect, test } from '../support/test';

test('kiosk', async ({ app }) => {
    await app.openSamplePractice('unavailableServices=biometrics');
    await app.openClientFile('Priya Raman', 'Forms');
    await app.captureScreenshots('client-forms-empty');
    await app.pressButton('Send intake');
    await app.captureScreenshots('send-forms-populated');
    await app.pressButton('Hand over 3 forms');
    await expect(app.getControl('button', 'Start')).toBeVisible();
    await app.captureScreenshots('kiosk-hand-over');
    await app.pressButton('Start');
    await app.captureScreenshots('kiosk-intake');
    await app.fillField('Email', 'priya.raman@example.com');
    await app.pressButton('Continue');
    await app.captureScreenshots('kiosk-field-error');
    await app.fillField('What brings you in today?', 'Tension across my upper back');
    await app.pressButton('Continue');
    await fillHealthHistory(app);
    await selectAnswer(app, ALLERGY_QUESTION, 'Yes');
    await app.captureScreenshots('kiosk-history');
    await app.pressButton('Continue');
    await app.captureScreenshots('kiosk-consent');
    await acceptStatements(app);
    await app.pressButton('Continue');
    await app.pressControl('radio', 'Parent or guardian');
    await app.pressButton('Done');
    await app.captureScreenshots('kiosk-signature-field-error');
    await app.pressControl('radio', 'I’m the client');
    await drawSignature(app);
    await app.captureScreenshots('kiosk-signature');
    await app.pressButton('Done');
    await expect(app.getText('All done')).toBeVisible();
    await app.captureScreenshots('kiosk-hand-back');
    await app.pressButton('Practitioner unlock');
    await app.captureScreenshots('kiosk-exit');
    await app.enterPasscode();
    await expect(app.getControl('button', 'Review')).toBeVisible();
    await app.captureScreenshots('client-forms-populated');
});

test('unfinished form', async ({ app }) => {
    await app.openSamplePractice('unavailableServices=biometrics');
    await app.openClientFile('Maya Okafor', 'Forms');
    await app.pressButton('Send intake');
    await startForms(app, ['Sensitive-area consent']);
    await app.pressControl('checkbox', 'Chest wall');
    await app.pressButton('I’d like to talk before I sign this');
    await app.captureScreenshots('kiosk-hand-back-unsigned');
    await exitKiosk(app);
    await app.pressButton(/^Sensitive-area consent, Unfinished/);
    await app.captureScreenshots('form-review-unfinished');
});

test('form review', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Harold Finch', 'Forms');
    await app.pressButton('Review');
    await app.captureScreenshots('form-review-flagged');
    await app.returnToMainTabs();
    await app.openClientFile('Tom Lindqvist', 'Forms');
    await app.pressButton(/^Client intake/);
    await app.captureScreenshots('form-review-contact-details');
    await app.pressButton('Back');
    await app.pressButton(/^Informed consent/);
    await app.getControl('button', 'Withdraw consent').scrollIntoViewIfNeeded();
    await app.captureScreenshots('form-review-signature');
    await app.pressButton('Withdraw consent');
    await app.fillField('Reason or comment (optional)', 'Pausing treatment until after his scan.');
    await app.captureScreenshots('form-review-withdrawal');
    await app.pressButton('Record withdrawal');
    await app.getText('Consent withdrawn on Jan 12, 2027').scrollIntoViewIfNeeded();
    await app.captureScreenshots('form-review-withdrawn');
});

test('form templates', async ({ app }) => {
    await app.openSamplePractice();
    await app.openSettingsPage('Form templates');
    await app.captureScreenshots('templates-populated');
    await app.pressButton('New template');
    await app.pressButton('Save template');
    await app.captureScreenshots('template-editor-field-error');
    await app.pressButton('Back');
    await app.pressButton('Actions for Massage health history');
    await app.pressButton('Duplicate');
    await app.captureScreenshots('template-editor-populated');
    await app.pressButton(/^Question 2:/);
    await app.getControl('switch', 'Required').scrollIntoViewIfNeeded();
    await app.captureScreenshots('template-editor-yes-no');
    await app.pressButton('Back');
    await app.pressButton(/^Sensitive-area consent,/);
    await app.pressButton(/^Question 1:/);
    await app.pressControl('checkbox', 'Flag choice 5');
    await app.captureScreenshots('template-editor-choices');
    await app.pressButton('Preview');
    await app.captureScreenshots('template-preview-populated');
    await app.pressButton('Back');
    await app.pressButton('Back');
    await app.pressButton('Discard');
    await app.pressButton('Actions for Client intake');
    await app.pressButton('Archive');
    await expect(app.getControl('heading', 'Archived')).toBeVisible();
    await app.captureScreenshots('templates-archived');
});
