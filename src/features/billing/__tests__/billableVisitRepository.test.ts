import { createTestContext } from '../../../../test/createTestContext';
import { createTestClient } from '../../../../test/factories/clients';
import { buildInvoiceLine, createTestInvoice } from '../../../../test/factories/invoices';
import { findVisitInvoice } from '../billableVisitRepository';
import { voidInvoice } from '../invoiceRepository';

async function createTwoVisitInvoice() {
    const context = await createTestContext();
    const { id: clientId } = await createTestClient(context);
    const { id: invoiceId } = await createTestInvoice(context, clientId, {
        lines: ['2026-12-22', '2027-01-05'].map((serviceDate) => buildInvoiceLine({ serviceDate })),
    });
    return { context, clientId, invoiceId };
}

describe('findVisitInvoice', () => {
    it.each(['2026-12-22', '2027-01-05'])('finds the invoice with a line on %s', async (date) => {
        const { context, clientId, invoiceId } = await createTwoVisitInvoice();

        expect(await findVisitInvoice(context, clientId, date)).toEqual({
            id: invoiceId,
            kind: 'superbill',
            number: '0001',
        });
    });

    it('returns null for a date between two billed visits', async () => {
        const { context, clientId } = await createTwoVisitInvoice();

        expect(await findVisitInvoice(context, clientId, '2026-12-29')).toBeNull();
    });

    it('ignores a void invoice', async () => {
        const { context, clientId, invoiceId } = await createTwoVisitInvoice();
        await voidInvoice(context, invoiceId);

        expect(await findVisitInvoice(context, clientId, '2027-01-05')).toBeNull();
    });
});
