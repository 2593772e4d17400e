import { addInvoiceLine } from '../support/billing';
import { completeFirstRun } from '../support/firstRun';
import { expect, test } from '../support/test';

test('invoices', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Tom Lindqvist', 'Billing');
    await app.captureScreenshots('billing-populated');
    await app.pressButton(/^Receipt \d+, Part paid/);
    await app.captureScreenshots('invoice-part-paid');
    await app.pressButton('Payment');
    await app.pressControl('radio', 'Part paid');
    await app.captureScreenshots('invoice-payment');
    await app.pressButton('Close');
    await app.pressButton('More actions');
    await app.pressButton('Void invoice');
    await app.captureScreenshots('invoice-void-confirmation');
    await app.pressButton('Void');
    await expect(app.getText('Voided on')).toBeVisible();
    await app.captureScreenshots('invoice-void');

    await app.returnToMainTabs();
    await app.openClientFile('Elena Castro', 'Billing');
    await app.pressButton('New invoice');
    await app.captureScreenshots('new-invoice-populated');
    await app.pressControl('checkbox', 'Dec 14, 2026');
    await app.captureScreenshots('new-invoice-already-billed');
    await app.pressButton(/^Hands-on treatment/);
    await app.captureScreenshots('new-invoice-service');
    await app.pressButton('Close');
    await app.getText('Once issued').scrollIntoViewIfNeeded();
    await app.captureScreenshots('new-invoice-payment');
    await app.pressButton('Issue superbill');
    await app.captureScreenshots('invoice-issued');
});

test('first invoice', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Priya Raman', 'Billing');
    await app.captureScreenshots('billing-empty');
    await app.pressButton('New invoice');
    await app.captureScreenshots('new-invoice-empty');
    await app.pressControl('radio', 'Superbill');
    await app.pressButton('Issue superbill');
    await app.captureScreenshots('new-invoice-incomplete');
    await app.pressButton('Add diagnosis');
    await app.captureScreenshots('diagnosis-picker-populated');
    await app.fillField('ICD-10 code or words', 'ZZ');
    await app.captureScreenshots('diagnosis-picker-field-error');
    await app.pressButton('Close');
    await addInvoiceLine(app, {
        Description: 'Extended home visit with assessment, treatment and a written exercise plan',
        'CPT code': '9714',
        Modifiers: 'GP KX 59 XS',
        Units: '12',
        'Fee per unit': '1,200',
    });
    await app.captureScreenshots('new-invoice-field-error');
    await app.fillField('CPT code', '97140');
    await app.fillField('Fee per unit', '1200');
    await app.pressButton('Add to invoice');
    await app.captureScreenshots('new-invoice-long');
});

test('billing settings', async ({ app }) => {
    await app.openSamplePractice('deniedPermissions=photos');
    await app.openSettingsPage('Letterhead');
    await app.captureScreenshots('letterhead-populated');
    await app.pressButton('Change logo');
    await app.captureScreenshots('letterhead-permission-denied');
    await app.pressButton('Cancel');
    await app.returnToMainTabs();
    await app.openSettingsPage('Services and fees');
    await app.captureScreenshots('services-populated');
    await app.pressButton(/^Hands-on treatment/);
    await app.captureScreenshots('services-editor');
    await app.pressButton('Close');
    await app.returnToMainTabs();
    await app.openSettingsPage('Billing details');
    await app.captureScreenshots('billing-details-populated');
    await app.pressControl('switch', 'Charge tax');
    await app.fillField('Next invoice number', '3');
    await app.pressButton('Save');
    await app.captureScreenshots('billing-details-field-error');
});

test('billing settings at first use', async ({ app }) => {
    await completeFirstRun(app);
    await app.openSettingsPage('Letterhead');
    await app.captureScreenshots('letterhead-empty');
    await app.returnToMainTabs();
    await app.openSettingsPage('Services and fees');
    await app.captureScreenshots('services-empty');
    await app.returnToMainTabs();
    await app.openSettingsPage('Billing details');
    await app.captureScreenshots('billing-details-empty');
    await app.pressButton('Draw signature');
    await app.captureScreenshots('billing-details-signature');
});
