import { createTestContext } from '../../../../test/createTestContext';
import { createTestClient } from '../../../../test/factories/clients';
import { createDraftNote } from '../../../../test/factories/notes';
import { setClientArchived } from '../../clients/clientRepository';
import { listRecentClients } from '../todayRepository';

const VISIT_DATES = {
    Archived: ['2027-01-11'],
    Frequent: ['2027-01-10', '2027-01-09', '2027-01-08'],
    Lapsed: ['2026-03-01'],
    Earliest: ['2025-03-01'],
};

async function createPractice() {
    const context = await createTestContext();
    for (const [firstName, visitDates] of Object.entries(VISIT_DATES)) {
        const { id } = await createTestClient(context, { firstName });
        await setClientArchived(context, id, firstName === 'Archived');
        for (const visitDate of visitDates) {
            await createDraftNote(context, id, { visitDate });
        }
    }
    await createTestClient(context, { firstName: 'Imported', importedLastVisitDate: '2026-06-01' });
    return context;
}

it.each([1, 2, 3, 4])('lists the %i active clients with the latest visits', async (limit) => {
    const clients = await listRecentClients(await createPractice(), limit);

    const expectedNames = ['Frequent', 'Imported', 'Lapsed', 'Earliest'].slice(0, limit);
    expect(clients.map((client) => client.firstName)).toEqual(expectedNames);
});
