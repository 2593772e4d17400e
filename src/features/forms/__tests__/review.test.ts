import { createClientContext } from '../../../../test/factories/clients';
import {
    createSignedResponse,
    TEST_ANSWERS,
    TEST_SIGNATURE,
} from '../../../../test/factories/forms';
import { TEST_START_DATE } from '../../../../test/fakes/systemServices';
import { FIRST_PAGE } from '../../../database/page';
import type { FormKind } from '../../../database/tables/forms';
import { getClient, setClientArchived } from '../../clients/clientRepository';
import { findOrCreateDraftResponse } from '../draftRepository';
import { listClientResponses, listSendableTemplates } from '../responseListRepository';
import { getResponse } from '../responseRepository';
import { appendClientAlert, markFlagReviewed, withdrawConsent } from '../reviewRepository';
import { signResponses } from '../signResponses';
import { listResponsesToReview, summarizeUnreviewedFlags } from '../unreviewedFlagRepository';

const WITHDRAWAL = { withdrawalDate: '2027-01-12', comment: ' By phone ' };

async function arrangeTwoFlags(kind: FormKind = 'history') {
    const { context, clientId } = await createClientContext({ alert: 'Light pressure.' });
    const answers = { ...TEST_ANSWERS, bloodThinners: { values: ['yes'], text: '' } };
    const response = await createSignedResponse(context, clientId, { kind, answers });
    return { context, clientId, response, firstFlagId: response.flags[0]!.id };
}

/** Two signed responses to one consent template, a day apart. */
async function arrangeRenewedConsent() {
    const { context, clientId, response } = await arrangeTwoFlags('consent');
    const { id: earlierId, templateId } = response;
    context.services.clock.advanceTime(86_400_000);
    const latestId = await findOrCreateDraftResponse(context, clientId, templateId);
    const answersByResponseId = { [latestId]: TEST_ANSWERS };
    await signResponses(context, { ...TEST_SIGNATURE, clientId, answersByResponseId });
    return { context, clientId, templateId, earlierId, latestId };
}

describe('flag review', () => {
    it('marks one flag with its comment and time, and leaves the other', async () => {
        const { context, response, firstFlagId } = await arrangeTwoFlags();

        await markFlagReviewed(context, firstFlagId, ' Discussed. ');

        expect((await getResponse(context, response.id)).flags).toMatchObject([
            { reviewedAt: TEST_START_DATE.toISOString(), reviewComment: 'Discussed.' },
            { reviewedAt: null, reviewComment: null },
        ]);
    });

    it('counts the remaining flag in each list', async () => {
        const { context, clientId, response, firstFlagId } = await arrangeTwoFlags();

        await markFlagReviewed(context, firstFlagId, '');

        const expectedSummary = { responseId: response.id, flagCount: 1 };
        expect(await summarizeUnreviewedFlags(context, clientId)).toEqual(expectedSummary);
        expect(await listResponsesToReview(context, 5)).toMatchObject([expectedSummary]);
        expect(await listClientResponses(context, clientId, FIRST_PAGE)).toMatchObject([
            { flagCount: 2, unreviewedFlagCount: 1 },
        ]);
    });

    it('lists nothing to review once every flag is reviewed', async () => {
        const { context, clientId, response } = await arrangeTwoFlags();

        await Promise.all(response.flags.map(({ id }) => markFlagReviewed(context, id, '')));

        expect(await summarizeUnreviewedFlags(context, clientId)).toBeNull();
        expect(await listResponsesToReview(context, 5)).toEqual([]);
    });

    it('omits an archived client from the responses to review', async () => {
        const { context, clientId } = await arrangeTwoFlags();

        await setClientArchived(context, clientId, true);

        expect(await listResponsesToReview(context, 5)).toEqual([]);
    });

    it('rejects a second review of the same flag', async () => {
        const { context, firstFlagId } = await arrangeTwoFlags();
        await markFlagReviewed(context, firstFlagId, 'First');

        await expect(markFlagReviewed(context, firstFlagId, 'Second')).rejects.toThrow('immutable');
    });

    it('pins an answer once, after the existing alert', async () => {
        const { context, clientId } = await arrangeTwoFlags();

        await appendClientAlert(context, clientId, 'Allergy? Yes');
        await appendClientAlert(context, clientId, 'Allergy? Yes');

        expect((await getClient(context, clientId)).alert).toBe('Light pressure.\nAllergy? Yes');
    });
});

describe('withdrawConsent', () => {
    it('appends the withdrawal and leaves the response unchanged', async () => {
        const { context, response } = await arrangeTwoFlags('consent');

        await withdrawConsent(context, response.id, WITHDRAWAL);

        expect(await getResponse(context, response.id)).toMatchObject({
            ...response,
            withdrawal: { withdrawalDate: '2027-01-12', comment: 'By phone' },
        });
    });

    it('offers the template again as unsigned', async () => {
        const { context, clientId, response } = await arrangeTwoFlags('consent');

        await withdrawConsent(context, response.id, WITHDRAWAL);

        expect(await listSendableTemplates(context, clientId)).toContainEqual(
            expect.objectContaining({
                id: response.templateId,
                lastSignedAt: null,
                hasDraft: false,
            }),
        );
    });

    it('does not fall back to an earlier signature of the template', async () => {
        const { context, clientId, templateId, latestId } = await arrangeRenewedConsent();

        await withdrawConsent(context, latestId, WITHDRAWAL);

        expect(await listSendableTemplates(context, clientId)).toContainEqual(
            expect.objectContaining({ id: templateId, lastSignedAt: null }),
        );
    });

    it('keeps a later signature of the template', async () => {
        const { context, clientId, templateId, earlierId } = await arrangeRenewedConsent();
        const lastSignedAt = context.services.clock.getCurrentDate().toISOString();

        await withdrawConsent(context, earlierId, WITHDRAWAL);

        expect(await listSendableTemplates(context, clientId)).toContainEqual(
            expect.objectContaining({ id: templateId, lastSignedAt }),
        );
    });

    it('rejects a response that is not a consent', async () => {
        const { context, response } = await arrangeTwoFlags('history');

        await expect(withdrawConsent(context, response.id, WITHDRAWAL)).rejects.toThrow(
            'not a signed consent',
        );
    });
});

it('records an audit event for a review and for a withdrawal', async () => {
    const { context, response, firstFlagId } = await arrangeTwoFlags('consent');

    await markFlagReviewed(context, firstFlagId, '');
    await withdrawConsent(context, response.id, WITHDRAWAL);

    const events = await context.database
        .selectFrom('auditEvent')
        .select('type')
        .where('recordId', '=', response.id)
        .orderBy('id')
        .execute();
    expect(events.map(({ type }) => type)).toEqual([
        'formSigned',
        'formReviewed',
        'consentWithdrawn',
    ]);
});
