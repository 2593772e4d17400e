import { createTestContext } from '../../../../test/createTestContext';
import { createTestAppointment } from '../../../../test/factories/appointments';
import { createTestClient } from '../../../../test/factories/clients';
import { buildInvoiceLine, createTestInvoice } from '../../../../test/factories/invoices';
import { createSignedNote, createTestAddendum } from '../../../../test/factories/notes';
import { updateBillingSettings } from '../billingSettingsRepository';
import { loadInvoiceEditor } from '../editor/loadInvoiceEditor';
import { voidInvoice } from '../invoiceRepository';

/** Today is 2027-01-12. */
async function createClientWithVisits() {
    const context = await createTestContext();
    const { id: clientId } = await createTestClient(context);
    const note = await createSignedNote(context, clientId, { visitDate: '2026-12-08' });
    await createSignedNote(context, clientId, { visitDate: '2027-01-05' });
    const appointment = await createTestAppointment(context, clientId, {
        start: '2026-12-22T23:30',
        status: 'done',
    });
    return { context, clientId, noteId: note.id, appointmentId: appointment.id };
}

describe('loadInvoiceEditor', () => {
    it('lists visits up to today, without cancelled appointments', async () => {
        const { context, clientId } = await createClientWithVisits();
        await createTestAppointment(context, clientId, { start: '2027-01-05T09:00' });
        await createTestAppointment(context, clientId, { start: '2027-01-13T09:00' });
        await createTestAppointment(context, clientId, {
            start: '2027-01-08T09:00',
            status: 'cancelled',
        });

        const { visitDates } = await loadInvoiceEditor(context, { clientId });

        expect(visitDates).toEqual(['2027-01-05', '2026-12-22', '2026-12-08']);
    });

    it('omits the visit of a note that was entered in error', async () => {
        const { context, clientId, noteId } = await createClientWithVisits();
        await createTestAddendum(context, noteId, { kind: 'enteredInError' });

        const { visitDates } = await loadInvoiceEditor(context, { clientId });

        expect(visitDates).toEqual(['2027-01-05', '2026-12-22']);
    });

    it.each([
        ['noteId', '2026-12-08'],
        ['appointmentId', '2026-12-22'],
    ] as const)('starts from the visit of %s', async (optionName, expectedDate) => {
        const { context, clientId, ...ids } = await createClientWithVisits();

        const data = await loadInvoiceEditor(context, { clientId, [optionName]: ids[optionName] });

        expect(data.initialForm.visits).toEqual([{ date: expectedDate, lines: [] }]);
    });

    it('repeats the previous invoice today if the latest visit is billed', async () => {
        const { context, clientId } = await createClientWithVisits();
        await createTestInvoice(context, clientId, { icd10: ['M54.2'], placeOfService: '12' });

        expect((await loadInvoiceEditor(context, { clientId })).initialForm).toMatchObject({
            kind: 'superbill',
            icd10: ['M54.2'],
            placeOfService: '12',
            visits: [{ date: '2027-01-12', lines: [{ cpt: '97140', units: 2, feeCents: 6000 }] }],
        });
    });

    it('reports each billed date with the balance of its invoice', async () => {
        const { context, clientId } = await createClientWithVisits();
        await createTestInvoice(context, clientId);

        expect((await loadInvoiceEditor(context, { clientId })).billedDates).toEqual([
            { date: '2027-01-05', kind: 'superbill', number: '0001', balanceCents: 12000 },
        ]);
    });

    it('treats the visit of a void invoice as unbilled', async () => {
        const { context, clientId } = await createClientWithVisits();
        await voidInvoice(context, (await createTestInvoice(context, clientId)).id);

        expect(await loadInvoiceEditor(context, { clientId })).toMatchObject({
            billedDates: [],
            initialForm: { visits: [{ date: '2027-01-05' }] },
        });
    });

    it('copies every visit and the payment of copiedInvoiceId', async () => {
        const { context, clientId } = await createClientWithVisits();
        const { id: copiedInvoiceId } = await createTestInvoice(context, clientId, {
            lines: [buildInvoiceLine({ serviceDate: '2026-12-22' }), buildInvoiceLine()],
            payment: { amountCents: 5000, date: '2027-01-06', method: 'cash' },
        });

        const { initialForm } = await loadInvoiceEditor(context, { clientId, copiedInvoiceId });

        expect(initialForm).toMatchObject({
            visits: [{ date: '2026-12-22' }, { date: '2027-01-05' }],
            payment: { status: 'partlyPaid', amountText: '50.00', date: '2027-01-06' },
        });
    });

    it('repeats no fees after a change of currency', async () => {
        const { context, clientId } = await createClientWithVisits();
        await createTestInvoice(context, clientId);
        await updateBillingSettings(context, { currencyCode: 'CAD' });

        const { initialForm } = await loadInvoiceEditor(context, { clientId });

        expect(initialForm.visits).toMatchObject([{ lines: [] }]);
    });

    it('does not increase a copied payment by a tax that was enabled later', async () => {
        const { context, clientId } = await createClientWithVisits();
        const { id: copiedInvoiceId } = await createTestInvoice(context, clientId, {
            payment: { amountCents: 12000, date: '2027-01-06', method: 'cash' },
        });
        await updateBillingSettings(context, {
            tax: { label: 'HST', rateThousandths: 13_000, isIncluded: false },
        });

        const { initialForm } = await loadInvoiceEditor(context, { clientId, copiedInvoiceId });

        expect(initialForm.payment).toMatchObject({ status: 'partlyPaid', amountText: '120.00' });
    });
});
