import { createTestContext } from '../../../../test/createTestContext';
import { createClientContext, createTestClient } from '../../../../test/factories/clients';
import type { DataContext } from '../../../database/dataContext';
import { FIRST_PAGE } from '../../../database/page';
import { formatClientName } from '../client';
import { listClients } from '../clientListRepository';
import { findLikelyDuplicate, setClientArchived, updateClient } from '../clientRepository';

async function listClientNames(context: DataContext, searchText = '') {
    const clients = await listClients(context, { searchText, isArchived: false }, FIRST_PAGE);
    return clients.map(formatClientName);
}

describe('listClients', () => {
    it('sorts names regardless of case and accents', async () => {
        const context = await createTestContext();
        for (const firstName of ['Zoe', 'Łukasz', 'émile', 'Adam']) {
            await createTestClient(context, { firstName, lastName: '' });
        }

        expect(await listClientNames(context)).toEqual(['Adam', 'émile', 'Łukasz', 'Zoe']);
    });

    it.each([
        'siobhan',
        "o'brien",
        'OBRIEN',
        'O’Brien, Siobhán',
        '07700 900123',
        '+44 7700-900-123',
        'sob@example.com',
    ])('finds a client by %s', async (searchText) => {
        const context = await createTestContext();
        await createTestClient(context);
        await createTestClient(context, {
            firstName: 'Siobhán',
            lastName: 'O’Brien',
            phone: '+44 7700 900123',
            email: 'SOB@example.com',
        });

        expect(await listClientNames(context, searchText)).toEqual(['Siobhán O’Brien']);
    });

    it.each(['m-okafor@example.com', 'maya@north-clinic.com', "m.o'kafor@example.com"])(
        'finds a client by the punctuated email address %s',
        async (email) => {
            const { context } = await createClientContext({ email });

            expect(await listClientNames(context, email)).toEqual(['Maya Okafor']);
        },
    );

    it('treats SQL wildcards as text', async () => {
        const context = await createTestContext();
        await createTestClient(context);

        expect(await listClientNames(context, '%')).toEqual([]);
    });

    it('omits archived clients', async () => {
        const { context, client } = await createClientContext();

        await setClientArchived(context, client.id, true);

        expect(await listClientNames(context)).toEqual([]);
    });

    it('finds a renamed client by the new name', async () => {
        const { context, client } = await createClientContext();

        await updateClient(context, client.id, { lastName: 'Adeyemi' });

        expect(await listClientNames(context, 'maya adey')).toEqual(['Maya Adeyemi']);
    });
});

describe('findLikelyDuplicate', () => {
    it.each([
        { dob: '1985-03-14', isDuplicate: true },
        { dob: null, isDuplicate: true },
        { dob: '2012-01-01', isDuplicate: false },
    ])('is $isDuplicate for the same name with dob $dob', async ({ dob, isDuplicate }) => {
        const context = await createTestContext();
        await createTestClient(context, { dob: '1985-03-14' });

        const duplicate = await findLikelyDuplicate(context, {
            firstName: 'MAYA',
            lastName: 'Okafor',
            dob,
        });

        expect(duplicate !== null).toBe(isDuplicate);
    });

    it('ignores the client that is being edited', async () => {
        const { context, client } = await createClientContext();

        expect(await findLikelyDuplicate(context, client, client.id)).toBeNull();
    });
});
