import { createHash } from 'node:crypto';

import { createTestAppointment } from '../../../../test/factories/appointments';
import { buildSymbolMark } from '../../../../test/factories/chart';
import { createClientContext } from '../../../../test/factories/clients';
import { createTestMeasure } from '../../../../test/factories/measures';
import { createDraftNote, createTestAddendum } from '../../../../test/factories/notes';
import { rejectWrites } from '../../../../test/rejectWrites';
import { dropImmutabilityTriggers } from '../../../database/immutabilityTriggers';
import { sql } from '../../../database/kysely';
import { replaceChartMarks } from '../../chart/chartMarkRepository';
import { updateClient } from '../../clients/clientRepository';
import { updatePractice } from '../../practice/practiceRepository';
import { getAppointment } from '../../schedule/appointmentRepository';
import { discardDraft, saveDraft } from '../draftRepository';
import type { NoteDraft } from '../note';
import { getNoteRecord } from '../noteRecordRepository';
import { signNote } from '../signNote';

async function createBookedDraft(fields: Partial<NoteDraft> = {}) {
    const { context, clientId } = await createClientContext();
    const appointment = await createTestAppointment(context, clientId);
    const draft = await createDraftNote(context, clientId, fields);
    return { context, clientId, appointment, draft, noteId: draft.id };
}

async function createSignedVisit() {
    const visit = await createBookedDraft();
    await signNote(visit.context, visit.noteId);
    return visit;
}

describe('signNote', () => {
    it('stores the SHA-256 of a snapshot that holds the text, marks and measures', async () => {
        const { context, clientId, noteId } = await createBookedDraft();
        await replaceChartMarks(context, { noteId, clientId }, [
            buildSymbolMark('back', 'left-upper-trapezius'),
        ]);
        const measure = await createTestMeasure(context, { clientId, noteId });

        await signNote(context, noteId);

        const row = await context.database.selectFrom('note').selectAll().executeTakeFirstOrThrow();
        expect(row.contentHash).toBe(createHash('sha256').update(row.signedContent!).digest('hex'));
        expect(JSON.parse(row.signedContent!).content).toMatchObject({
            sections: { subjective: 'Neck ache after desk work.' },
            chart: { marks: [{ kind: 'symbol' }], legend: [{ name: 'Trigger point' }] },
            measures: [{ id: measure.id }],
        });
    });

    it('keeps the signer and client names of the time of signing', async () => {
        const { context, clientId, noteId } = await createSignedVisit();

        await updatePractice(context, { practitionerName: 'Dana Reyes' });
        await updateClient(context, clientId, { lastName: 'Adeyemi' });

        expect(await getNoteRecord(context, noteId)).toMatchObject({
            content: { client: { lastName: 'Okafor' } },
            signature: { practitionerName: 'Dana Whitfield', isHashValid: true },
        });
    });

    it('preserves emoji, right-to-left text, markup, NUL and a lone surrogate', async () => {
        const sections = { plan: '😀 שלום <b>"x"</b> \0 \ud83d' };
        const { context, noteId } = await createBookedDraft({ sections });

        await signNote(context, noteId);

        expect(await getNoteRecord(context, noteId)).toMatchObject({
            content: { sections },
            signature: { isHashValid: true },
        });
    });

    it('rejects a note with only whitespace and a pain score', async () => {
        const { context, noteId } = await createBookedDraft({
            sections: { plan: ' \n' },
            painBefore: 4,
        });

        await expect(signNote(context, noteId)).rejects.toThrow('This note is empty.');
    });

    it('marks the appointment done', async () => {
        const { context, appointment } = await createSignedVisit();

        expect((await getAppointment(context, appointment.id)).status).toBe('done');
    });

    it.each(['note', 'appointment', 'audit_event'])(
        'changes nothing if the write to %s fails',
        async (tableName) => {
            const { context, noteId, appointment } = await createBookedDraft();
            await rejectWrites(context, tableName);

            await expect(signNote(context, noteId)).rejects.toThrow('injected write failure');

            expect((await getNoteRecord(context, noteId)).signature).toBeNull();
            expect((await getAppointment(context, appointment.id)).status).toBe('booked');
        },
    );
});

describe('a signed note', () => {
    it('cannot be overwritten', async () => {
        const { context, draft } = await createSignedVisit();

        await expect(saveDraft(context, draft)).rejects.toThrow('note row is immutable');
    });

    it('cannot be discarded', async () => {
        const { context, noteId } = await createSignedVisit();

        await expect(discardDraft(context, noteId)).rejects.toThrow('note row is immutable');
    });

    it('fails the hash check after its snapshot is altered', async () => {
        const { context, noteId } = await createSignedVisit();
        await dropImmutabilityTriggers(context.database);

        await sql`UPDATE note SET signed_content = replace(signed_content, 'Neck', 'Knee')`.execute(
            context.database,
        );

        expect((await getNoteRecord(context, noteId)).signature?.isHashValid).toBe(false);
    });
});

describe('addAddendum', () => {
    it('keeps addenda in insertion order after the clock is set back', async () => {
        const { context, noteId } = await createSignedVisit();
        await createTestAddendum(context, noteId, { kind: 'enteredInError', text: 'First' });
        context.services.clock.setCurrentDate(new Date(2026, 0, 1));

        await createTestAddendum(context, noteId, { text: 'Second' });

        const { addenda } = await getNoteRecord(context, noteId);
        expect(addenda.map(({ text }) => text)).toEqual(['First', 'Second']);
    });

    it.each(["UPDATE addendum SET text = 'x'", 'DELETE FROM addendum'])(
        'makes the database reject %s',
        async (statement) => {
            const { context, noteId } = await createSignedVisit();
            await createTestAddendum(context, noteId);

            await expect(sql.raw(statement).execute(context.database)).rejects.toThrow('immutable');
        },
    );

    it('rejects blank text', async () => {
        const { context, noteId } = await createSignedVisit();

        await expect(createTestAddendum(context, noteId, { text: ' ' })).rejects.toThrow(
            'Write the addendum first.',
        );
    });

    it('rejects a draft', async () => {
        const { context, noteId } = await createBookedDraft();

        await expect(createTestAddendum(context, noteId)).rejects.toThrow('No signed note');
    });
});
