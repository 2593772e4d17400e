import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { createTestAppointment } from '../../../../test/factories/appointments';
import { createClientContext, createTestClient } from '../../../../test/factories/clients';
import {
    createDraftNote,
    createSignedNote,
    createTestAddendum,
} from '../../../../test/factories/notes';
import { FIRST_PAGE } from '../../../database/page';
import { setClientArchived, updateClient } from '../../clients/clientRepository';
import { listDueClients } from '../dueClientRepository';

/** The client's interval is 14 days, and the last visit was 15 days ago. */
async function createOverdueClient() {
    const { context, clientId } = await createClientContext({ rebookDays: 14 });
    await createTestAppointment(context, clientId, { start: '2026-12-28T10:30', status: 'done' });
    return { context, clientId };
}

async function listOverdueDays(context: TestContext) {
    const { items } = await listDueClients(context, FIRST_PAGE);
    return items.map((client) => client.overdueDays);
}

describe('listDueClients', () => {
    it.each([
        { status: 'booked', start: '2027-01-20T10:00', expectedDays: [] },
        { status: 'booked', start: '2027-01-12T10:00', expectedDays: [] },
        { status: 'done', start: '2027-01-05T10:00', expectedDays: [] },
        { status: 'booked', start: '2027-01-05T10:00', expectedDays: [1] },
        { status: 'noShow', start: '2027-01-05T10:00', expectedDays: [1] },
        { status: 'cancelled', start: '2027-01-20T10:00', expectedDays: [1] },
    ] as const)(
        'gives overdue days $expectedDays with a $status appointment at $start',
        async ({ expectedDays, ...appointment }) => {
            const { context, clientId } = await createOverdueClient();
            await createTestAppointment(context, clientId, appointment);

            expect(await listOverdueDays(context)).toEqual(expectedDays);
        },
    );

    it('counts a signed note as a visit', async () => {
        const { context, clientId } = await createOverdueClient();
        await createSignedNote(context, clientId, { visitDate: '2026-12-29' });

        expect(await listOverdueDays(context)).toEqual([0]);
    });

    it('does not count a draft as a visit', async () => {
        const { context, clientId } = await createOverdueClient();
        await createDraftNote(context, clientId);

        expect(await listOverdueDays(context)).toEqual([1]);
    });

    it('does not count a note that was entered in error', async () => {
        const { context, clientId } = await createOverdueClient();
        const note = await createSignedNote(context, clientId);
        await createTestAddendum(context, note.id, { kind: 'enteredInError' });

        expect(await listOverdueDays(context)).toEqual([1]);
    });

    it('omits an archived client', async () => {
        const { context, clientId } = await createOverdueClient();
        await setClientArchived(context, clientId, true);

        expect(await listOverdueDays(context)).toEqual([]);
    });

    it('omits a client without an interval', async () => {
        const { context, clientId } = await createOverdueClient();
        await updateClient(context, clientId, { rebookDays: null });

        expect(await listOverdueDays(context)).toEqual([]);
    });

    it('omits a client without a visit', async () => {
        const context = await createTestContext();
        await createTestClient(context, { rebookDays: 1 });

        expect(await listOverdueDays(context)).toEqual([]);
    });

    it('pages imported clients most overdue first, with the total count', async () => {
        const { context } = await createOverdueClient();
        await createTestClient(context, { rebookDays: 30, importedLastVisitDate: '2026-12-10' });
        await createTestClient(context, { rebookDays: 7, importedLastVisitDate: '2026-12-30' });

        expect(await listDueClients(context, { offset: 0, limit: 2 })).toMatchObject({
            items: [{ overdueDays: 6 }, { overdueDays: 3 }],
            totalCount: 3,
        });
    });
});
