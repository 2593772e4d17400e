import { createClientContext, createTestClient } from '../../../../test/factories/clients';
import { buildInvoiceLine, createTestInvoice } from '../../../../test/factories/invoices';
import { rejectWrites } from '../../../../test/rejectWrites';
import { deleteClient } from '../../client-deletion/deleteClient';
import { updateClient } from '../../clients/clientRepository';
import { updatePractice } from '../../practice/practiceRepository';
import { updateBillingSettings } from '../billingSettingsRepository';
import type { InvoiceDraft } from '../invoice';
import { countInvoices, getInvoice } from '../invoiceRepository';
import { getInvoiceSequence, setNextInvoiceNumber } from '../invoiceSequenceRepository';

describe('issueInvoice', () => {
    it('stores the lines in chronological order with the latest service date', async () => {
        const { context, clientId } = await createClientContext();
        const lines = [buildInvoiceLine(), buildInvoiceLine({ serviceDate: '2026-12-22' })];

        expect(await createTestInvoice(context, clientId, { lines })).toMatchObject({
            lines: [{ serviceDate: '2026-12-22' }, { serviceDate: '2027-01-05' }],
            serviceDate: '2027-01-05',
            totalCents: 24000,
        });
    });

    it('is unaffected by later changes to the practice, the client and the settings', async () => {
        const { context, clientId } = await createClientContext();
        const { id } = await createTestInvoice(context, clientId);

        await updatePractice(context, { name: 'Renamed Studio' });
        await updateClient(context, clientId, { lastName: 'Lindqvist' });
        await updateBillingSettings(context, {
            currencyCode: 'CAD',
            tax: { label: 'HST', rateThousandths: 13000, isIncluded: false },
        });

        expect(await getInvoice(context, id)).toMatchObject({
            currencyCode: 'USD',
            totalCents: 12000,
            snapshot: {
                practice: { name: 'Harbour Massage Studio' },
                client: { lastName: 'Okafor' },
                tax: null,
            },
        });
    });

    it.each<[string, Partial<InvoiceDraft>]>([
        ['at least one service', { lines: [] }],
        ['needs a CPT code', { lines: [buildInvoiceLine({ cpt: null })] }],
        ['5 letters or digits', { kind: 'receipt', lines: [buildInvoiceLine({ cpt: '9714' })] }],
        ['“ZZ” isn’t an ICD-10 code', { icd10: ['ZZ'] }],
        ['up to 12', { icd10: Array.from({ length: 13 }, (_, index) => `M54.${index}`) }],
        ['Link each service', { icd10: ['M54.2'], lines: [buildInvoiceLine()] }],
    ])('rejects an invalid draft with "%s"', async (expectedMessage, draft) => {
        const { context, clientId } = await createClientContext();

        await expect(createTestInvoice(context, clientId, draft)).rejects.toThrow(expectedMessage);
    });

    it('accepts a receipt without a CPT code', async () => {
        const { context, clientId } = await createClientContext();
        const lines = [buildInvoiceLine({ cpt: null })];

        const receipt = await createTestInvoice(context, clientId, { kind: 'receipt', lines });

        expect(receipt.lines).toEqual(lines);
    });

    it.each(['invoice_sequence', 'invoice', 'audit_event'])(
        'stores nothing and uses no number if the write to %s fails',
        async (tableName) => {
            const { context, clientId } = await createClientContext();
            await rejectWrites(context, tableName);

            await expect(createTestInvoice(context, clientId)).rejects.toThrow('injected');

            expect(await countInvoices(context, clientId)).toBe(0);
            expect(await getInvoiceSequence(context)).toEqual({ lastNumber: 0, nextNumber: 1 });
        },
    );
});

describe('invoice numbers', () => {
    it('are sequential for concurrent calls', async () => {
        const { context, clientId } = await createClientContext();

        const invoices = await Promise.all(
            Array.from({ length: 3 }, () => createTestInvoice(context, clientId)),
        );

        expect(invoices.map(({ number }) => number)).toEqual(['0001', '0002', '0003']);
    });

    it('are not reused after their client is deleted', async () => {
        const { context, clientId } = await createClientContext();
        await createTestInvoice(context, clientId);
        await deleteClient(context, clientId);
        const otherClient = await createTestClient(context, { firstName: 'Tom' });

        expect((await createTestInvoice(context, otherClient.id)).number).toBe('0002');
    });

    it('continue from the number that the user last set', async () => {
        const { context, clientId } = await createClientContext();
        await setNextInvoiceNumber(context, 15000);
        await setNextInvoiceNumber(context, 1500);

        expect((await createTestInvoice(context, clientId)).number).toBe('1500');
    });

    it('cannot be set back to an issued number', async () => {
        const { context, clientId } = await createClientContext();
        await createTestInvoice(context, clientId);

        await expect(setNextInvoiceNumber(context, 1)).rejects.toThrow('Enter 2 or higher');
    });
});
