import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { createTestClient } from '../../../../test/factories/clients';
import { generateTestDocument } from '../../../../test/factories/documents';
import { buildInvoiceLine, createTestInvoice } from '../../../../test/factories/invoices';
import { updateBillingSettings } from '../../billing/billingSettingsRepository';
import { voidInvoice } from '../../billing/invoiceRepository';
import { updatePractice } from '../../practice/practiceRepository';

let context: TestContext;
let clientId: string;

beforeEach(async () => {
    context = await createTestContext();
    clientId = (await createTestClient(context)).id;
});

async function getInvoiceText({ id: invoiceId }: { id: string }) {
    return (await generateTestDocument(context, { type: 'invoice', clientId, invoiceId })).text;
}

it('prints the diagnoses, place of service and coded lines of a superbill', async () => {
    const invoice = await createTestInvoice(context, clientId, {
        icd10: ['M54.2', 'G44.209'],
        lines: [buildInvoiceLine({ modifiers: ['59'], diagnosisCodes: ['G44.209', 'M54.2'] })],
    });

    const text = await getInvoiceText(invoice);

    expect(text).toContain('A. M54.2 B. G44.209 Place of service 11 · Office');
    expect(text).toContain('Jan 5, 2027 Hands-on treatment 97140 59 BA 2 $60.00 $120.00');
});

it('prints the payment and the remaining balance', async () => {
    const payment = { amountCents: 5000, date: '2027-01-05', method: 'card' } as const;
    const invoice = await createTestInvoice(context, clientId, { payment });

    expect(await getInvoiceText(invoice)).toContain(
        'Part paid · Card · Jan 5, 2027 Total (USD) $120.00 Amount paid $50.00 Balance due $70.00',
    );
});

it.each([
    [false, 'Subtotal $120.00 GST 10% $12.00 Total (USD) $132.00'],
    [true, 'Total (USD) $120.00 Includes GST 10% $10.91'],
])('prints a tax with isIncluded %p', async (isIncluded, expectedText) => {
    const tax = { label: 'GST', rateThousandths: 10_000, isIncluded };
    await updateBillingSettings(context, { tax });

    const text = await getInvoiceText(await createTestInvoice(context, clientId));

    expect(text).toContain(expectedText);
});

it('omits the code columns of a receipt without codes', async () => {
    const lines = [buildInvoiceLine({ cpt: null })];
    const invoice = await createTestInvoice(context, clientId, { kind: 'receipt', lines });

    expect(await getInvoiceText(invoice)).toContain('Date of service Service Units Fee Amount');
});

it('prints the practice details as they were at the time of issue', async () => {
    await updatePractice(context, { npi: '1234567893', taxId: '12-3456789' });
    const invoice = await createTestInvoice(context, clientId);
    await updatePractice(context, { name: 'Renamed Studio', npi: null, taxId: null });

    expect(await getInvoiceText(invoice)).toContain(
        'Harbour Massage Studio NPI 1234567893 Tax ID 12-3456789',
    );
});

it('marks a void invoice', async () => {
    const invoice = await createTestInvoice(context, clientId);
    await voidInvoice(context, invoice.id);

    expect(await getInvoiceText(invoice)).toContain('Void Voided on Jan 12, 2027.');
});
