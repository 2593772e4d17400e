import { PNG } from 'pngjs';

import { addInvoiceLine } from './support/billing';
import { chooseFiles } from './support/fileTransfer';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.openSamplePractice());

test('acceptance 8: a superbill with 97140 × 2 at 60.00 totals 120.00 and rejects ICD-10 "ZZ"', async ({
    app,
}) => {
    await app.openClientFile('Wei Zhang', 'Billing');
    await app.pressButton('New invoice');
    await app.pressControl('radio', 'Superbill');
    await addInvoiceLine(app, { 'CPT code': '97140', Units: '2', 'Fee per unit': '60.00' });
    await expect(app.getControl('status', 'Total, $120.00')).toBeVisible();

    await app.pressButton('Add diagnosis');
    await app.fillField('ICD-10 code or words', 'ZZ');
    await app.page.keyboard.press('Enter');
    await expect(app.getText('“ZZ” isn’t an ICD-10 code')).toBeVisible();

    await app.fillField('ICD-10 code or words', 's134xxa');
    await app.pressButton(/^S13\.4XXA/);
    await app.getControl('button', 'Issue superbill').dblclick();
    await app.returnToMainTabs();
    await app.openClientFile('Wei Zhang', 'Billing');
    await expect(app.getControl('button', /^Superbill \d+, Paid, \$120\.00/)).toHaveCount(1);
});

test('payments and voiding change the unpaid balance, and a reissue takes a new number', async ({
    app,
}) => {
    await app.openClientFile('Tom Lindqvist', 'Billing');
    await expect(app.getText('$180.00')).toBeVisible();

    await app.pressButton(/^Receipt \d+, Part paid/);
    await app.pressButton('Payment');
    await app.pressControl('radio', 'Part paid');
    await app.fillField('Total paid so far', '100,50');
    await app.pressButton('Save payment');
    await app.pressButton('Back');
    await expect(app.getText('$139.50')).toBeVisible();

    await app.pressButton(/^Receipt \d+, Unpaid/);
    await app.pressButton('More actions');
    await app.pressButton('Void invoice');
    await app.pressButton('Void');
    await app.pressButton('Reissue');
    await app.pressButton(/^Massage, 60 minutes/);
    await app.fillField('Fee per unit', '90');
    await app.pressButton('Update service');
    await app.pressButton('Issue receipt');
    await expect(app.getControl('heading', 'Receipt 0009')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getText('$109.50')).toBeVisible();
});

test('an invoice of several visits uses the saved service, tax and next number', async ({
    app,
}) => {
    await app.openSettingsPage('Services and fees');
    await app.pressButton('Add service');
    await app.fillField('Description', 'Home visit');
    await app.fillField('Fee per unit', '$100');
    await app.pressButton('Save service');
    await app.pressButton('Back');

    await app.openSettingsPage('Billing details');
    await app.pressControl('switch', 'Charge tax');
    await app.fillField('Tax name', 'HST');
    await app.fillField('Rate (%)', '13');
    await app.fillField('Next invoice number', '1500');
    await app.pressButton('Save');
    await expect(app.getText('Billing details saved')).toBeVisible();
    await app.pressButton('Back');

    await app.openClientFile('Amara Diallo', 'Billing');
    await app.pressButton('New invoice');
    await app.pressButton('Home visit');
    await app.pressControl('checkbox', 'Dec 20, 2026');
    await app.pressButton('Issue receipt');
    await expect(app.getText('Includes HST 13%')).toBeVisible();
    await app.pressButton('Back');
    await expect(
        app.getControl('button', /^Receipt 1500, Paid, \$226\.00, 2 visits/),
    ).toBeVisible();
});

test('drawing a signature keeps the unsaved billing details', async ({ app, page }) => {
    await app.openSettingsPage('Billing details');
    await app.fillField('Tax ID', '98-7654321');
    await app.pressButton('Remove signature');
    await app.pressButton('Remove');

    await app.pressButton('Draw signature');
    await expect(app.getControl('button', 'Save signature')).toBeInViewport({ ratio: 1 });
    const pad = app.getControl('img', 'Signature pad');
    await pad.hover({ position: { x: 60, y: 30 } });
    const { x, y } = (await pad.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x + 200, y + 160, { steps: 12 });
    await page.mouse.up();
    await app.pressButton('Save signature');

    await expect(app.getControl('img', 'Your signature')).toBeVisible();
    await expect(app.getControl('textbox', 'Tax ID')).toHaveValue('98-7654321');
    await app.pressButton('Back');
    await expect(app.getText('Discard your changes?')).toBeVisible();
});

test('the letterhead preview shows typed text and a picked logo', async ({ app }) => {
    await app.openSettingsPage('Letterhead');
    await app.fillField('Address and contact details', '9 Quay Street');

    const buffer = PNG.sync.write(new PNG({ width: 8, height: 8 }));
    await chooseFiles(app, 'Change logo', { name: 'logo.png', mimeType: 'image/png', buffer });

    const preview = app.getControl('group', 'Letterhead preview');
    await expect(preview.locator('img[src^="data:image/png"]')).toBeVisible();
    await expect(preview).toContainText('9 Quay Street');
});
