import { createTestContext } from '../../../../test/createTestContext';
import { createClientContext, createTestClient } from '../../../../test/factories/clients';
import { createDraftResponse } from '../../../../test/factories/forms';
import { rejectWrites } from '../../../../test/rejectWrites';
import { FIRST_PAGE } from '../../../database/page';
import { createAnswerStore } from '../answerStore';
import { listContactDifferences } from '../contactDetails';
import { INTAKE_TEMPLATE } from '../default-templates/intake';
import { startKioskSession } from '../kioskSession';
import { listClientResponses } from '../responseListRepository';
import { getResponse } from '../responseRepository';

const YES_ANSWER = { values: ['yes'], text: 'Nuts' };

async function arrangeDraft() {
    const context = await createTestContext();
    const draft = await createDraftResponse(context, (await createTestClient(context)).id);
    return { context, draft, store: createAnswerStore(context, [draft]) };
}

describe('a draft response', () => {
    it('stores the last of several overlapping changes', async () => {
        const { context, draft, store } = await arrangeDraft();

        await Promise.all(
            ['N', 'Nu', 'Nuts'].map((text) =>
                store.getState().setAnswer(draft.id, 'allergy', { values: ['yes'], text }),
            ),
        );

        expect((await getResponse(context, draft.id)).answers).toEqual({ allergy: YES_ANSWER });
    });

    it('stores an answer when its failed save is retried', async () => {
        const { context, draft, store } = await arrangeDraft();
        const allowWrites = await rejectWrites(context, 'form_response');
        await store.getState().setAnswer(draft.id, 'allergy', YES_ANSWER);
        await allowWrites();

        await store.getState().retryFailedSaves();

        expect((await getResponse(context, draft.id)).answers).toEqual({ allergy: YES_ANSWER });
        expect(store.getState().unsavedResponseIds).toEqual([]);
    });

    it('is listed with the count of its flagged answers', async () => {
        const { context, draft, store } = await arrangeDraft();

        await store.getState().setAnswer(draft.id, 'allergy', YES_ANSWER);

        expect(await listClientResponses(context, draft.clientId, FIRST_PAGE)).toMatchObject([
            { signedAt: null, draftFlagCount: 1 },
        ]);
    });

    it('is resumed when its template is sent again', async () => {
        const { context, draft } = await arrangeDraft();

        const session = await startKioskSession(context, draft.clientId, [draft.templateId]);

        expect(session.responseIds).toEqual([draft.id]);
    });

    it('is not resumed for another client', async () => {
        const { context, draft } = await arrangeDraft();
        const otherClient = await createTestClient(context, { firstName: 'Tom' });

        const session = await startKioskSession(context, otherClient.id, [draft.templateId]);

        expect(session.responseIds).not.toContain(draft.id);
    });
});

describe('contact details', () => {
    it('are prefilled from the client record', async () => {
        const { context, client } = await createClientContext({ dob: '1985-03-14' });

        const draft = await createDraftResponse(context, client.id, INTAKE_TEMPLATE);

        expect(draft.answers).toEqual({
            firstName: { values: [], text: 'Maya' },
            lastName: { values: [], text: 'Okafor' },
            dob: { values: [], text: '03/14/1985' },
        });
    });

    it('differ only where the form has a new value', async () => {
        const client = await createTestClient(await createTestContext(), {
            phone: '(503) 555-0142',
            email: 'maya@example.com',
        });
        const answers = {
            firstName: { values: [], text: 'maya' },
            lastName: { values: [], text: 'Okafor-Lee' },
            dob: { values: [], text: '1985-03-14' },
            phone: { values: [], text: '503.555.0142' },
        };

        const differences = listContactDifferences({ ...INTAKE_TEMPLATE, answers }, client);

        expect(differences).toEqual([
            { field: 'lastName', recordValue: 'Okafor', formValue: 'Okafor-Lee' },
            { field: 'dob', recordValue: null, formValue: '1985-03-14' },
        ]);
    });
});
