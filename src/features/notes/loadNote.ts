import type { DataContext } from '../../database/dataContext';
import { toCalendarDate } from '../../utils/dates';
import { listChartMarks } from '../chart/chartMarkRepository';
import type { Client } from '../clients/client';
import { getClient } from '../clients/clientRepository';
import { getAppointment } from '../schedule/appointmentRepository';
import { buildEmptyDraft, findDraft, findVisitAppointment } from './draftRepository';
import type { DraftContent, NoteDraft, NoteRecord, VerifiedSignature } from './note';
import { copyNoteContent } from './noteCopy';
import { findMostRecentNote } from './noteHistoryRepository';
import { findNoteRecord } from './noteRecordRepository';

interface NewNoteOptions {
    clientId: string;
    appointmentId?: string;
    copiesLastNote?: boolean;
}

export interface LoadedDraft extends DraftContent {
    /** A new note has no row yet. */
    status: 'new' | 'draft';
    client: Client;
    mostRecentNote: NoteRecord | null;
    copySource: NoteRecord | null;
}

export interface LoadedSignedNote extends NoteRecord {
    status: 'signed';
    signature: VerifiedSignature;
}

export type LoadedNote = LoadedDraft | LoadedSignedNote;

/** Resolves to null if the note does not exist. */
export async function loadNote(context: DataContext, noteId: string): Promise<LoadedNote | null> {
    const draft = await findDraft(context, noteId);
    if (draft === null) {
        const note = await findNoteRecord(context, noteId);
        return note?.signature ? { ...note, status: 'signed', signature: note.signature } : null;
    }
    const sourceId = draft.copiedFromNoteId;
    return {
        status: 'draft',
        draft,
        marks: await listChartMarks(context, noteId),
        client: await getClient(context, draft.clientId),
        mostRecentNote: await findMostRecentNote(context, draft),
        copySource: sourceId === null ? null : await findNoteRecord(context, sourceId),
    };
}

/** The visit date is today, unless the appointment was on an earlier day. */
async function buildVisitDraft(
    context: DataContext,
    { clientId, appointmentId }: NewNoteOptions,
): Promise<NoteDraft> {
    const draft = await buildEmptyDraft(context, clientId);
    if (appointmentId !== undefined) {
        const date = toCalendarDate((await getAppointment(context, appointmentId)).start);
        draft.appointmentId = appointmentId;
        draft.visitDate = date < draft.visitDate ? date : draft.visitDate;
    }
    const appointment = await findVisitAppointment(context, draft);
    return { ...draft, treatmentMinutes: appointment?.durationMin ?? null };
}

/** Loads `noteId` once it is stored. Until then, builds its initial content without writing. */
export async function loadNewNote(
    context: DataContext,
    noteId: string,
    options: NewNoteOptions,
): Promise<LoadedNote> {
    const storedNote = await loadNote(context, noteId);
    if (storedNote !== null) {
        return storedNote;
    }
    const draft = { ...(await buildVisitDraft(context, options)), id: noteId };
    const mostRecentNote = await findMostRecentNote(context, draft);
    const copySource = options.copiesLastNote ? mostRecentNote : null;
    return {
        status: 'new',
        ...(copySource
            ? copyNoteContent(context.services, draft, copySource)
            : { draft, marks: [] }),
        client: await getClient(context, draft.clientId),
        mostRecentNote,
        copySource,
    };
}
