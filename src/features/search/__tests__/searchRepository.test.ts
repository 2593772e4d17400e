import type { TestContext } from '../../../../test/createTestContext';
import { createClientContext } from '../../../../test/factories/clients';
import { createSignedResponse } from '../../../../test/factories/forms';
import {
    createDraftNote,
    createSignedNote,
    createTestAddendum,
} from '../../../../test/factories/notes';
import { runInTransaction } from '../../../database/dataContext';
import { deleteClient } from '../../client-deletion/deleteClient';
import { updateClient } from '../../clients/clientRepository';
import { saveDraft } from '../../notes/draftRepository';
import { searchRecords } from '../searchRepository';

async function createContextWithNote(subjective: string) {
    const { context, client } = await createClientContext({
        firstName: 'Søren',
        lastName: 'O’Brien',
        phone: '(503) 555-0142',
    });
    const draft = await createDraftNote(context, client.id, { sections: { subjective } });
    return { context, client, draft };
}

async function listMatchingGroups(context: TestContext, searchText: string) {
    return (await searchRecords(context, searchText)).map((group) => group.name);
}

describe('clients', () => {
    it.each([
        "O'Brien",
        'O’Brien',
        'obrien',
        'obr',
        'soren',
        'SØREN',
        'obrien,soren',
        '5035550142',
        '503.555.0142',
        '+1 (503) 555-0142',
        '555 0142',
    ])('finds a client by %s', async (searchText) => {
        const { context } = await createContextWithNote('Neck ache');

        expect(await listMatchingGroups(context, searchText)).toEqual(['clients']);
    });

    it('does not find a client by a previous name', async () => {
        const { context, client } = await createContextWithNote('Neck ache');

        await updateClient(context, client.id, { lastName: 'Madsen' });

        expect(await listMatchingGroups(context, 'obrien')).toEqual([]);
    });
});

describe('notes', () => {
    it.each([
        ['L4-L5', 'Restricted at L4-L5.'],
        ['L4-L5', 'Restricted at L4/5.'],
        ['C5/6', 'Tender over C5/6.'],
        ['C5/6', 'Tender over C5-C6.'],
        ['M54.5', 'Referred with M54.50.'],
        ['AND', 'Heat and stretching.'],
        ['meniere', 'History of Ménière’s.'],
        ['head neck', 'Neck ache with headaches.'],
        ['"sharp', 'Says it is "sharp".'],
        ['шейный', 'Шейный отдел.'],
    ])('finds %s in "%s"', async (searchText, noteText) => {
        const { context } = await createContextWithNote(noteText);

        expect(await listMatchingGroups(context, searchText)).toEqual(['notes']);
    });

    it.each(['', '"', "'", '*', '-', '🙂', 'NOT', 'text:x', 'NEAR(a b)', 'L4-L5'])(
        'finds nothing and raises no error for %s',
        async (searchText) => {
            const { context } = await createContextWithNote('L5 tender, L4 clear.');

            expect(await listMatchingGroups(context, searchText)).toEqual([]);
        },
    );

    it('finds a selected technique', async () => {
        const { context, draft } = await createContextWithNote('Neck ache');

        await saveDraft(context, { ...draft, techniques: ['Cupping'] });

        expect(await listMatchingGroups(context, 'cupping')).toEqual(['notes']);
    });

    it('returns the latest visits first, whatever the order of entry', async () => {
        const { context, client } = await createContextWithNote('Unrelated');
        for (const visitDate of ['2026-12-01', '2026-11-01', '2020-01-01', '2019-01-01']) {
            await createSignedNote(context, client.id, { visitDate });
        }

        expect(await searchRecords(context, 'neck', { notes: 2 })).toMatchObject([
            { results: [{ date: '2026-12-01' }, { date: '2026-11-01' }], hasMore: true },
        ]);
    });

    it('does not index a note whose transaction rolls back', async () => {
        const { context, client } = await createContextWithNote('Unrelated');

        await runInTransaction(context, async (transactionContext) => {
            await createDraftNote(transactionContext, client.id);
            throw new Error('transaction failed');
        }).catch(() => undefined);

        expect(await listMatchingGroups(context, 'neck')).toEqual([]);
    });
});

it('links an addendum to its note', async () => {
    const { context, client } = await createContextWithNote('Unrelated');
    const note = await createSignedNote(context, client.id);
    await createTestAddendum(context, note.id, { text: 'Client phoned.' });

    expect(await searchRecords(context, 'phoned')).toMatchObject([
        { name: 'addenda', results: [{ targetId: note.id }] },
    ]);
});

it.each([
    ['the details of an answer', 'walnuts', ['forms']],
    ['a question answered Yes', 'allergy', ['forms']],
    ['a question answered No', 'thinners', []],
])('searches form answers for %s', async (_description, searchText, expectedGroups) => {
    const { context, client } = await createContextWithNote('Unrelated');
    await createSignedResponse(context, client.id);

    expect(await listMatchingGroups(context, searchText)).toEqual(expectedGroups);
});

it('removes the text of a deleted client from every database page', async () => {
    const { context, client } = await createContextWithNote('zygapophyseal');

    await deleteClient(context, client.id);
    await context.database.destroy();

    const storedBytes = Buffer.concat([...context.services.files.values()]);
    expect(storedBytes.includes('Harbour Massage Studio')).toBe(true);
    expect(storedBytes.includes('apophyseal')).toBe(false);
});
