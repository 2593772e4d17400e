import { createClientContext } from '../../../../test/factories/clients';
import { buildPsfsContent, createTestMeasure } from '../../../../test/factories/measures';
import { createDraftNote, createTestAddendum } from '../../../../test/factories/notes';
import { deleteClient } from '../../client-deletion/deleteClient';
import { discardDraft, saveDraft } from '../../notes/draftRepository';
import { signNote } from '../../notes/signNote';
import {
    countClientMeasures,
    deleteMeasure,
    findMeasure,
    listClientMeasures,
    listMeasuresByNote,
    updateMeasure,
} from '../measureRepository';

async function createDraftWithMeasure() {
    const { context, clientId } = await createClientContext();
    const draft = await createDraftNote(context, clientId);
    const measure = await createTestMeasure(context, {
        clientId,
        noteId: draft.id,
        content: buildPsfsContent(),
    });
    return { context, clientId, draft, measure };
}

async function createSignedMeasure() {
    const fixture = await createDraftWithMeasure();
    await signNote(fixture.context, fixture.draft.id);
    return fixture;
}

const CORRECTION = { content: buildPsfsContent({ Driving: 6, Golf: 7 }), takenDate: '2027-01-12' };

describe('an unlocked measure', () => {
    it('is listed by the date taken, not the time of entry', async () => {
        const { context, clientId, measure } = await createDraftWithMeasure();

        const backdatedMeasure = await createTestMeasure(context, {
            clientId,
            takenDate: '2026-11-03',
        });

        expect(await listClientMeasures(context, clientId)).toEqual([backdatedMeasure, measure]);
    });

    it('is listed under its own note only', async () => {
        const { context, clientId, draft, measure } = await createDraftWithMeasure();
        const otherDraft = await createDraftNote(context, clientId);

        const measuresByNote = await listMeasuresByNote(context, [draft.id, otherDraft.id]);

        expect([...measuresByNote]).toMatchObject([[draft.id, [{ id: measure.id }]]]);
    });

    it('is rescored by a correction', async () => {
        const { context, measure } = await createDraftWithMeasure();

        await updateMeasure(context, measure.id, CORRECTION);

        expect(await findMeasure(context, measure.id)).toMatchObject({
            score: 6.5,
            isLocked: false,
        });
    });

    it('leaves an audit event when it is deleted', async () => {
        const { context, measure } = await createDraftWithMeasure();

        await deleteMeasure(context, measure.id);

        expect(await findMeasure(context, measure.id)).toBeNull();
        expect(await context.database.selectFrom('auditEvent').selectAll().execute()).toMatchObject(
            [{ type: 'measureDeleted', recordId: measure.id }],
        );
    });

    it('follows the visit date of its draft', async () => {
        const { context, draft, measure } = await createDraftWithMeasure();

        await saveDraft(context, { ...draft, visitDate: '2027-01-08' });

        expect(await findMeasure(context, measure.id)).toMatchObject({ takenDate: '2027-01-08' });
    });

    it('stays in the client file when its draft is discarded', async () => {
        const { context, clientId, draft, measure } = await createDraftWithMeasure();

        await discardDraft(context, draft.id);

        expect(await listClientMeasures(context, clientId)).toEqual([{ ...measure, noteId: null }]);
    });
});

describe('a measure in a signed note', () => {
    it('cannot be corrected', async () => {
        const { context, measure } = await createSignedMeasure();

        await expect(updateMeasure(context, measure.id, CORRECTION)).rejects.toThrow('immutable');
    });

    it('cannot be deleted', async () => {
        const { context, measure } = await createSignedMeasure();

        await expect(deleteMeasure(context, measure.id)).rejects.toThrow('immutable');
    });

    it('cannot be added after signing', async () => {
        const { context, clientId, draft } = await createSignedMeasure();

        await expect(createTestMeasure(context, { clientId, noteId: draft.id })).rejects.toThrow(
            'immutable',
        );
    });

    it('is excluded from trends once the note is marked as entered in error', async () => {
        const { context, clientId, draft } = await createSignedMeasure();

        await createTestAddendum(context, draft.id, { kind: 'enteredInError' });

        expect(await listClientMeasures(context, clientId)).toEqual([]);
        expect(await countClientMeasures(context, clientId)).toBe(0);
    });

    it('is deleted with its client', async () => {
        const { context, clientId, measure } = await createSignedMeasure();

        await deleteClient(context, clientId);

        expect(await findMeasure(context, measure.id)).toBeNull();
    });
});
