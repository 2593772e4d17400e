import {
    createAppointmentFixture,
    createTestAppointment,
} from '../../../../test/factories/appointments';
import { buildSymbolMark } from '../../../../test/factories/chart';
import { createClientContext } from '../../../../test/factories/clients';
import {
    createDraftNote,
    createSignedNote,
    createTestAddendum,
} from '../../../../test/factories/notes';
import type { DataContext } from '../../../database/dataContext';
import { FIRST_PAGE } from '../../../database/page';
import { replaceChartMarks } from '../../chart/chartMarkRepository';
import { getAppointment } from '../../schedule/appointmentRepository';
import { discardDraft, findDraft, saveDraft } from '../draftRepository';
import { loadNewNote } from '../loadNote';
import {
    findMostRecentNote,
    listNoteSummaries,
    listRecentPainScores,
} from '../noteHistoryRepository';
import { listNoteRecords } from '../noteRecordRepository';

/** A signed note, a later draft and a still later note entered in error, created in reverse. */
async function createHistory() {
    const { context, clientId } = await createClientContext();
    const erroneousNote = await createSignedNote(context, clientId, {
        visitDate: '2027-01-09',
        painBefore: 9,
    });
    await createTestAddendum(context, erroneousNote.id, { kind: 'enteredInError' });
    const draft = await createDraftNote(context, clientId, {
        visitDate: '2027-01-05',
        painAfter: 0,
    });
    const signedNote = await createSignedNote(context, clientId, {
        visitDate: '2027-01-01',
        painBefore: 7,
    });
    return { context, clientId, draft, signedNote };
}

describe('the appointment link', () => {
    it('skips a cancelled appointment and one that has a note', async () => {
        const { context, clientId } = await createClientContext();
        await createTestAppointment(context, clientId, {
            start: '2027-01-12T08:00',
            status: 'cancelled',
        });
        await createTestAppointment(context, clientId, { start: '2027-01-12T09:00' });
        const lateAppointment = await createTestAppointment(context, clientId, {
            start: '2027-01-12T23:30',
        });
        await createSignedNote(context, clientId);

        const note = await createSignedNote(context, clientId);

        expect(note.appointmentId).toBe(lateAppointment.id);
    });

    it('prefers the appointment that the note was started from', async () => {
        const { context, clientId } = await createClientContext();
        await createTestAppointment(context, clientId, { start: '2027-01-12T09:00' });
        const { id: appointmentId } = await createTestAppointment(context, clientId);

        const note = await createSignedNote(context, clientId, { appointmentId });

        expect(note.appointmentId).toBe(appointmentId);
    });

    it('is removed when the visit date changes to another day', async () => {
        const { context, clientId } = await createClientContext();
        const { id: appointmentId } = await createTestAppointment(context, clientId);
        const draft = await createDraftNote(context, clientId, { appointmentId });

        await saveDraft(context, { ...draft, visitDate: '2027-01-11' });

        expect((await findDraft(context, draft.id))?.appointmentId).toBeNull();
    });
});

describe('discardDraft', () => {
    it('marks the appointment done if a second note of that visit was signed', async () => {
        const { context, clientId, appointment } = await createAppointmentFixture();
        const draft = await createDraftNote(context, clientId);
        await createSignedNote(context, clientId);

        await discardDraft(context, draft.id);

        expect((await getAppointment(context, appointment.id)).status).toBe('done');
    });

    it('keeps the appointment booked if the signed note documents another one', async () => {
        const { context, clientId, appointment } = await createAppointmentFixture();
        await createTestAppointment(context, clientId, { start: '2027-01-12T08:00' });
        const draft = await createDraftNote(context, clientId, { appointmentId: appointment.id });
        await createSignedNote(context, clientId);

        await discardDraft(context, draft.id);

        expect((await getAppointment(context, appointment.id)).status).toBe('booked');
    });
});

describe('loadNewNote', () => {
    it.each([
        ['2027-01-11T15:00', { visitDate: '2027-01-11', treatmentMinutes: 60 }],
        ['2027-01-13T15:00', { visitDate: '2027-01-12', treatmentMinutes: null }],
    ])('starts from an appointment at %s with %j', async (start, expectedDraft) => {
        const { context, clientId } = await createClientContext();
        const { id: appointmentId } = await createTestAppointment(context, clientId, { start });

        const note = await loadNewNote(context, 'new', { clientId, appointmentId });

        expect(note).toMatchObject({ draft: expectedDraft });
    });

    it('copies the format, sections, chips and marks, with today’s date and blank pain', async () => {
        const { context, clientId } = await createClientContext();
        const content = {
            format: 'DAP' as const,
            sections: { data: 'Stiff.' },
            techniques: ['Cupping'],
        };
        const source = await createDraftNote(context, clientId, {
            ...content,
            visitDate: '2027-01-05',
            painBefore: 7,
        });
        const mark = buildSymbolMark('back', 'left-upper-trapezius');
        await replaceChartMarks(context, { noteId: source.id, clientId }, [mark]);

        const note = await loadNewNote(context, 'new', { clientId, copiesLastNote: true });

        expect(note).toMatchObject({
            draft: { ...content, visitDate: '2027-01-12', painBefore: null },
            marks: [{ points: mark.points, id: expect.not.stringMatching(mark.id) }],
        });
    });
});

describe('note history', () => {
    it('finds the most recent note by visit date, skipping one entered in error', async () => {
        const { context, clientId, draft } = await createHistory();

        expect((await findMostRecentNote(context, { id: 'new', clientId }))?.id).toBe(draft.id);
    });

    it('skips the open draft when it finds the most recent note', async () => {
        const { context, draft, signedNote } = await createHistory();

        expect((await findMostRecentNote(context, draft))?.id).toBe(signedNote.id);
    });

    it('lists summaries newest first', async () => {
        const { context, clientId } = await createHistory();

        expect(await listNoteSummaries(context, clientId, FIRST_PAGE)).toMatchObject([
            { status: 'enteredInError', addendumCount: 1 },
            { status: 'draft', previewText: 'Neck ache after desk work.' },
            { status: 'signed', addendumCount: 0 },
        ]);
    });

    it('excludes a note entered in error from the pain trend', async () => {
        const { context, clientId } = await createHistory();

        expect(await listRecentPainScores(context, clientId)).toEqual([
            { visitDate: '2027-01-01', painBefore: 7, painAfter: null },
            { visitDate: '2027-01-05', painBefore: null, painAfter: 0 },
        ]);
    });
});

describe('listNoteRecords', () => {
    async function countQueries(context: DataContext, clientId: string) {
        const transformQuery = jest.fn(({ node }) => node);
        const database = context.database.withPlugin({
            transformQuery,
            transformResult: async ({ result }) => result,
        });
        await listNoteRecords({ ...context, database }, { clientId }, FIRST_PAGE);
        return transformQuery.mock.calls.length;
    }

    it('includes both ends of the range, oldest first', async () => {
        const { context, clientId, draft, signedNote } = await createHistory();
        const range = { clientId, startDate: '2027-01-01', endDate: '2027-01-05' };

        const notes = await listNoteRecords(context, range, FIRST_PAGE);

        expect(notes.map(({ id }) => id)).toEqual([signedNote.id, draft.id]);
    });

    it('runs no additional query for additional notes', async () => {
        const { context, clientId } = await createHistory();
        const queryCount = await countQueries(context, clientId);

        await createDraftNote(context, clientId);
        await createSignedNote(context, clientId);

        expect(await countQueries(context, clientId)).toBe(queryCount);
    });
});
