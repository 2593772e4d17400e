import { createClientContext, createTestClient } from '../../../../test/factories/clients';
import {
    createDraftResponse,
    createSignedResponse,
    TEST_ANSWERS,
    TEST_SIGNATURE,
} from '../../../../test/factories/forms';
import { TEST_START_DATE } from '../../../../test/fakes/systemServices';
import { rejectWrites } from '../../../../test/rejectWrites';
import { deleteClient } from '../../client-deletion/deleteClient';
import { listClientFileIds, readStoredFile } from '../../file-storage/storedFiles';
import { deleteDraftResponse, saveDraftAnswers } from '../draftRepository';
import { listSignedResponses } from '../responseRepository';
import { markFlagReviewed, withdrawConsent } from '../reviewRepository';
import { signResponses } from '../signResponses';

async function arrangeTwoDrafts() {
    const { context, clientId } = await createClientContext();
    const history = await createDraftResponse(context, clientId);
    const consent = await createDraftResponse(context, clientId, { kind: 'consent' });
    const answersByResponseId = { [history.id]: TEST_ANSWERS, [consent.id]: TEST_ANSWERS };
    const request = { ...TEST_SIGNATURE, clientId, answersByResponseId };
    return { context, clientId, history, consent, request };
}

async function arrangeSignedResponse(options?: Parameters<typeof createSignedResponse>[2]) {
    const { context, client } = await createClientContext();
    return { context, response: await createSignedResponse(context, client.id, options) };
}

describe('signResponses', () => {
    it('signs every draft and records an audit event for each', async () => {
        const { context, history, consent, request } = await arrangeTwoDrafts();

        await signResponses(context, request);

        expect(
            await context.database.selectFrom('auditEvent').select(['type', 'recordId']).execute(),
        ).toEqual([
            { type: 'formSigned', recordId: history.id },
            { type: 'formSigned', recordId: consent.id },
        ]);
    });

    it('flags only the answers that match contraFlagValues', async () => {
        const { response } = await arrangeSignedResponse();

        expect(response.flags).toMatchObject([{ questionId: 'allergy', reviewedAt: null }]);
    });

    it('stores the time and the name and relationship of a guardian', async () => {
        const signer = { signerName: 'Rachel Feldman', signerRelationship: 'Mother' };

        const { response } = await arrangeSignedResponse({ signature: signer });

        expect(response.signature).toMatchObject({
            ...signer,
            signedAt: TEST_START_DATE.toISOString(),
        });
    });

    it('stores the signature as an encrypted file', async () => {
        const { context, response } = await arrangeSignedResponse();

        const { bytes } = await readStoredFile(context, response.signature.fileId);

        expect(Buffer.from(bytes).includes('<svg')).toBe(true);
        expect(Buffer.concat([...context.services.files.values()]).includes('<svg')).toBe(false);
    });

    it('signs nothing if one draft lacks a required answer', async () => {
        const { context, clientId, consent, request } = await arrangeTwoDrafts();
        request.answersByResponseId[consent.id] = {};

        await expect(signResponses(context, request)).rejects.toThrow('2 missing or invalid');

        expect(await listSignedResponses(context, clientId)).toEqual([]);
    });

    it('rejects a draft of another client', async () => {
        const { context, request } = await arrangeTwoDrafts();
        const { id: clientId } = await createTestClient(context, { firstName: 'Tom' });

        await expect(signResponses(context, { ...request, clientId })).rejects.toThrow(
            'does not belong',
        );
    });

    it.each(['stored_file', 'form_response', 'form_flag', 'audit_event'])(
        'leaves no signature when the write to %s fails',
        async (tableName) => {
            const { context, clientId, request } = await arrangeTwoDrafts();
            await rejectWrites(context, tableName);

            await expect(signResponses(context, request)).rejects.toThrow('injected write failure');

            expect(await listSignedResponses(context, clientId)).toEqual([]);
            expect(await listClientFileIds(context, clientId)).toEqual([]);
        },
    );
});

describe('a signed response', () => {
    it('rejects a change of answers', async () => {
        const { context, response } = await arrangeSignedResponse();

        await expect(saveDraftAnswers(context, response.id, {})).rejects.toThrow('immutable');
    });

    it('rejects deletion', async () => {
        const { context, response } = await arrangeSignedResponse();

        await expect(deleteDraftResponse(context, response.id)).rejects.toThrow('immutable');
    });

    it('is deleted with its client, even after a review and a withdrawal', async () => {
        const { context, response } = await arrangeSignedResponse({ kind: 'consent' });
        await markFlagReviewed(context, response.flags[0]!.id, '');
        await withdrawConsent(context, response.id, { withdrawalDate: '2027-01-12', comment: '' });

        await deleteClient(context, response.clientId);

        expect(await listSignedResponses(context, response.clientId)).toEqual([]);
    });
});
