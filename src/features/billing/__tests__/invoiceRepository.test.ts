import { createClientContext } from '../../../../test/factories/clients';
import { buildInvoiceLine, createTestInvoice } from '../../../../test/factories/invoices';
import { FIRST_PAGE } from '../../../database/page';
import { updateBillingSettings } from '../billingSettingsRepository';
import { getInvoiceStatus, type Payment } from '../invoice';
import {
    getInvoice,
    listInvoices,
    listInvoicesInRange,
    listUnpaidBalances,
    setInvoicePayment,
    voidInvoice,
} from '../invoiceRepository';

const PART_PAYMENT: Payment = { amountCents: 5000, date: '2027-01-06', method: 'cash' };
const MUTABLE_COLUMNS = ['voidedAt', 'paidCents', 'paymentDate', 'paymentMethod'];

async function createUnpaidInvoice() {
    const { context, clientId } = await createClientContext();
    const invoice = await createTestInvoice(context, clientId);
    return { context, clientId, invoice };
}

describe('an issued invoice', () => {
    it('rejects a change to every column except the payment and the void time', async () => {
        const { database } = (await createUnpaidInvoice()).context;
        const row = await database.selectFrom('invoice').selectAll().executeTakeFirstOrThrow();
        const columns = Object.keys(row).filter((column) => !MUTABLE_COLUMNS.includes(column));

        for (const column of columns) {
            const update = database.updateTable('invoice').set({ [column]: 777 });
            await expect(update.execute()).rejects.toThrow('immutable');
        }
    });

    it('cannot be deleted', async () => {
        const { database } = (await createUnpaidInvoice()).context;

        await expect(database.deleteFrom('invoice').execute()).rejects.toThrow('immutable');
    });
});

describe('setInvoicePayment', () => {
    it.each([
        [5000, 'partlyPaid'],
        [12000, 'paid'],
        [0, 'unpaid'],
    ])('with %i of 12000 cents gives the status %s', async (amountCents, expectedStatus) => {
        const { context, invoice } = await createUnpaidInvoice();

        await setInvoicePayment(context, invoice.id, { ...PART_PAYMENT, amountCents });

        expect(getInvoiceStatus(await getInvoice(context, invoice.id))).toBe(expectedStatus);
    });

    it('rejects an amount above the total', async () => {
        const { context, invoice } = await createUnpaidInvoice();
        const payment = { ...PART_PAYMENT, amountCents: 12001 };

        await expect(setInvoicePayment(context, invoice.id, payment)).rejects.toThrow('CHECK');
    });

    it('rejects a void invoice', async () => {
        const { context, invoice } = await createUnpaidInvoice();
        await voidInvoice(context, invoice.id);

        await expect(setInvoicePayment(context, invoice.id, PART_PAYMENT)).rejects.toThrow(
            'immutable',
        );
    });
});

describe('voidInvoice', () => {
    it('keeps the invoice in the list with its number', async () => {
        const { context, clientId, invoice } = await createUnpaidInvoice();

        await voidInvoice(context, invoice.id);

        const invoices = await listInvoices(context, clientId, FIRST_PAGE);
        expect(invoices).toMatchObject([{ number: '0001', voidedAt: expect.any(String) }]);
    });

    it('records an audit event after that of the issue', async () => {
        const { context, clientId, invoice } = await createUnpaidInvoice();

        await voidInvoice(context, invoice.id);

        expect(await context.database.selectFrom('auditEvent').selectAll().execute()).toMatchObject(
            [
                { type: 'invoiceIssued', clientId, recordId: invoice.id },
                { type: 'invoiceVoided', clientId, recordId: invoice.id },
            ],
        );
    });
});

describe('listUnpaidBalances', () => {
    it('subtracts part payments and ignores void invoices', async () => {
        const { context, clientId } = await createUnpaidInvoice();
        await createTestInvoice(context, clientId, { payment: PART_PAYMENT });
        await voidInvoice(context, (await createTestInvoice(context, clientId)).id);

        expect(await listUnpaidBalances(context, clientId)).toEqual([
            { currencyCode: 'USD', balanceCents: 19000, invoiceCount: 2 },
        ]);
    });

    it('does not add amounts of different currencies', async () => {
        const { context, clientId } = await createUnpaidInvoice();
        await updateBillingSettings(context, { currencyCode: 'CAD' });
        await createTestInvoice(context, clientId);

        expect(await listUnpaidBalances(context, clientId)).toMatchObject([
            { currencyCode: 'CAD', balanceCents: 12000 },
            { currencyCode: 'USD', balanceCents: 12000 },
        ]);
    });
});

describe('listInvoicesInRange', () => {
    it('matches an invoice by any of its service dates', async () => {
        const { context, clientId } = await createUnpaidInvoice();
        const lines = [buildInvoiceLine({ serviceDate: '2026-11-30' }), buildInvoiceLine()];
        await createTestInvoice(context, clientId, { lines });
        const range = { startDate: '2026-11-01', endDate: '2026-11-30' };

        expect(await listInvoicesInRange(context, clientId, range)).toMatchObject([
            { number: '0002' },
        ]);
    });
});
