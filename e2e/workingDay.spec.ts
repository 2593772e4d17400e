import { readPageTexts } from '../test/pdfReader';
import type { AppPage } from './support/AppPage';
import { downloadBackup, openPasswordForm, submitNewPassword } from './support/backup';
import { addInvoiceLine } from './support/billing';
import { ChartPage } from './support/ChartPage';
import { completeFirstRun } from './support/firstRun';
import { acceptStatements, drawSignature, exitKiosk, fillHealthHistory } from './support/kiosk';
import { scorePainAndSign } from './support/notes';
import { exportPdf } from './support/print';
import { expect, test } from './support/test';
import { WORKING_DAY_SCENARIOS, type WorkingDayScenario } from './support/workingDayScenarios';

/** From the print options, shares the PDF and returns to the screen that opened them. */
async function exportPdfText(app: AppPage) {
    const pageTexts = await readPageTexts(await exportPdf(app));
    await app.pressButton('Done');
    return pageTexts.join(' ');
}

async function setUpPractice(app: AppPage, scenario: WorkingDayScenario) {
    await completeFirstRun(app, scenario);
    if (scenario.currencyLabel !== undefined) {
        await app.openSettingsPage('Billing details');
        await app.pressButton(/^Currency,/);
        await app.pressControl('radio', scenario.currencyLabel);
        await app.pressButton('Save');
        await expect(app.getText('Billing details saved')).toBeVisible();
        await app.returnToMainTabs();
        await app.pressControl('tab', 'Today');
    }
}

async function bookNewClient(app: AppPage) {
    await app.pressButton(/^Book a visit/);
    await app.pressButton('Client, Choose');
    await app.fillField('Search, or type a new name', 'Ana Ruiz');
    await app.pressButton(/as a new client$/);
    await app.getControl('button', 'Client, Ana Ruiz').waitFor();
    await app.pressButton('Save appointment');
}

async function collectIntake(app: AppPage, scenario: WorkingDayScenario) {
    await app.pressButton('Start intake');
    await app.pressButton('Hand over 3 forms');
    await app.pressButton('Start');
    await app.fillField(/^Date of birth/, scenario.birthDateInput);
    await app.fillField(/^Phone/, '5035550142');
    await app.fillField('What brings you in today?', 'Aching since a house move.');
    await app.pressButton('Continue');
    await fillHealthHistory(app, scenario.flaggedAnswer);
    await app.pressButton('Continue');
    await acceptStatements(app);
    await app.pressButton('Continue');
    await drawSignature(app);
    await app.pressButton('Done');
    await expect(app.getText('All done')).toBeVisible();
    await exitKiosk(app);

    await app.pressButton('Open intake');
    await app.pressButton('Update client file');
    await expect(app.getText('Client file updated')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getText(/^41\syears/)).toBeVisible();
    await expect(app.getControl('button', 'Open intake')).toBeHidden();
    await app.returnToMainTabs();
    await app.pressControl('tab', 'Today');
}

async function reviewFlagFromNewNote(app: AppPage, { flaggedAnswer }: WorkingDayScenario) {
    await app.pressButton('Start note');
    await app.getControl('button', 'Sign note').waitFor();
    await app.pressButton('Review');
    await app.pressButton('Pin as alert');
    await app.pressButton('Mark reviewed');
    await expect(app.getText(/^Reviewed /)).toBeVisible();
    await app.pressButton('Back');

    await expect(app.getText(flaggedAnswer.question)).toContainText(flaggedAnswer.details);
    await expect(app.getText('1 flagged answer to review')).toBeHidden();
}

async function writeFirstNote(app: AppPage, scenario: WorkingDayScenario) {
    const { mark, typedInput, expected } = scenario;
    const chart = new ChartPage(app);
    await chart.openFromNote();
    await app.pressControl('radio', mark.symbolName);
    await chart.addMarkByName(mark.regionName);
    await chart.returnToNote();
    for (const label of scenario.chipLabels) {
        await app.pressControl('checkbox', label);
    }
    await app.pressButton('Compose');
    await expect(app.getControl('textbox', scenario.findingsSection)).toHaveValue(/^Areas: /);

    const typedSection = app.getControl('textbox', typedInput.section);
    await typedSection.press('Control+End');
    await typedSection.pressSequentially(typedInput.keystrokes);
    await typedSection.blur();

    await app.pressButton('Add a measure');
    await app.pressButton(new RegExp(`^${scenario.measureTitle},`));
    await scenario.fillMeasure(app);
    await app.pressButton('Save measure');
    await scorePainAndSign(app, 7, 4);

    await expect(app.getText(expected.typedText)).toBeVisible();
}

async function billVisit(app: AppPage, { invoice, expected }: WorkingDayScenario) {
    await app.pressButton('Bill this visit');
    await app.pressControl('radio', invoice.kind);
    await addInvoiceLine(app, invoice.lineFields);
    await app.pressButton('Add address');
    await app.fillField('Address and contact details', '9 Quay Street');
    await app.pressButton('Save');
    await expect(app.getText('Letterhead saved')).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton(/^Issue /);
    await app.pressButton('Print or share');

    const text = await exportPdfText(app);
    await app.pressButton('Back');

    expect(text).toContain('9 Quay Street');
    expect(text).toContain(expected.total);
    await expect(app.getControl('button', `${invoice.kind} 0001`)).toBeVisible();
}

async function printNote(app: AppPage, { measureTitle, expected }: WorkingDayScenario) {
    await app.pressButton('Print');

    const text = await exportPdfText(app);

    expect(text).toContain(`Ana Ruiz · Born ${expected.birthDate}`);
    expect(text).toContain(expected.finding);
    expect(text).toMatch(new RegExp(measureTitle, 'i'));
}

async function rebookInOneWeek(app: AppPage) {
    await app.pressButton('Rebook for Ana Ruiz');
    await app.pressButton('1 week');

    await expect(app.getControl('button', /^Next visit .*19/)).toBeVisible();
    await app.pressButton('Done');
}

async function writeReturnNote(app: AppPage, { expected }: WorkingDayScenario) {
    await app.openPreview('data=empty&startTime=2027-01-19T10:18:00');
    await app.enterPasscode();
    await expect(app.getText('Pain went from 7 to 4.')).toBeVisible();

    await app.pressButton('Copy last note');
    await app.pressButton('More actions');
    await app.pressButton('Open client file');
    await app.pressButton(/, Draft,/);
    await scorePainAndSign(app, 5, 2);

    await expect(app.getText(expected.typedText)).toBeVisible();
}

async function repeatInvoice(app: AppPage, { invoice }: WorkingDayScenario) {
    await app.pressButton('Bill this visit');
    await app.pressButton(/^Issue /);

    await expect(app.getControl('heading', `${invoice.kind} 0002`)).toBeVisible();
    await app.pressButton('Back');
}

async function printRecords(app: AppPage) {
    await app.pressButton('Print');
    await app.pressControl('radio', 'Date range');
    const clinicalText = await exportPdfText(app);
    expect(clinicalText.match(/Electronically signed by/g)).toHaveLength(2);

    await app.pressButton('Print');
    await app.pressControl('radio', 'Full record');
    await app.pressControl('radio', 'Clean');
    const cleanText = await exportPdfText(app);
    expect(cleanText).toContain('Down from 5 to 2 out of 10.');
    expect(cleanText).not.toContain('SHA-256');
    await app.pressButton('Done');
    await app.pressButton('Back');
}

async function backUpFromReminder(app: AppPage) {
    await app.pressButton('Back up');
    await openPasswordForm(app);
    await submitNewPassword(app);
    await downloadBackup(app);
    await expect(app.getText('Backup saved and checked.')).toBeVisible();
    await app.pressButton('Back');

    await expect(app.getControl('button', 'New note')).toBeVisible();
    await expect(app.getControl('button', 'Back up')).toBeHidden();
}

for (const scenario of WORKING_DAY_SCENARIOS) {
    test.describe(`${scenario.profession} with ${scenario.format} notes`, () => {
        test.use(scenario.browserOptions);
        test.slow();

        test('takes a new client from first run to a backed-up return visit', async ({ app }) => {
            await test.step('first run', () => setUpPractice(app, scenario));
            await test.step('new client', () => bookNewClient(app));
            await test.step('intake', () => collectIntake(app, scenario));
            await test.step('flag review', () => reviewFlagFromNewNote(app, scenario));
            await test.step('first note', () => writeFirstNote(app, scenario));
            await test.step('first invoice', () => billVisit(app, scenario));
            await test.step('note PDF', () => printNote(app, scenario));
            await test.step('rebooking', () => rebookInOneWeek(app));
            await test.step('return visit', () => writeReturnNote(app, scenario));
            await test.step('second invoice', () => repeatInvoice(app, scenario));
            await test.step('record PDFs', () => printRecords(app));
            await test.step('backup', () => backUpFromReminder(app));
        });
    });
}
