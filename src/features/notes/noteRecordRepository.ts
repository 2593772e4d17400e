import { countRows } from '../../database/countRows';
import type { DataContext } from '../../database/dataContext';
import type { Page } from '../../database/page';
import type { CalendarDate } from '../../utils/dates';
import { listChartMarksByNote } from '../chart/chartMarkRepository';
import { buildChartSnapshot } from '../chart/chartSnapshot';
import { getChartDefinitions } from '../chart/createChartSnapshot';
import { getClient } from '../clients/clientRepository';
import { listMeasuresByNote } from '../measures/measureRepository';
import { listAddenda } from './addendumRepository';
import type { NoteContent, NoteRecord, SignedContent } from './note';
import { parseNoteFields, type NoteRow } from './noteRow';

/** Both dates are inclusive. An omitted date leaves that end of the range open. */
interface NoteRange {
    clientId: string;
    startDate?: CalendarDate;
    endDate?: CalendarDate;
}

const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-12-31';

/** Loads the related rows of all `draftIds` at once. */
async function createDraftContentBuilder(
    context: DataContext,
    clientId: string,
    draftIds: string[],
): Promise<(row: NoteRow) => NoteContent> {
    const { firstName, lastName, dob } = await getClient(context, clientId);
    const marksByNote = await listChartMarksByNote(context, draftIds);
    const chartDefinitions = await getChartDefinitions(context, [...marksByNote.values()].flat());
    const measuresByNote = await listMeasuresByNote(context, draftIds);
    return (row) => ({
        ...parseNoteFields(row),
        client: { firstName, lastName, dob },
        chart: buildChartSnapshot(marksByNote.get(row.id) ?? [], chartDefinitions),
        measures: measuresByNote.get(row.id) ?? [],
    });
}

/** All `rows` must belong to one client. The query count does not depend on their number. */
async function buildNoteRecords(context: DataContext, rows: NoteRow[]): Promise<NoteRecord[]> {
    if (rows[0] === undefined) {
        return [];
    }
    const noteIds = rows.map((row) => row.id);
    const draftIds = rows.filter((row) => row.status === 'draft').map((row) => row.id);
    const allAddenda = await listAddenda(context, noteIds);
    let pendingBuilder: Promise<(row: NoteRow) => NoteContent> | undefined;

    async function buildRecord(row: NoteRow): Promise<NoteRecord> {
        const { id, clientId, appointmentId, signedContent, contentHash } = row;
        const addenda = allAddenda.filter((addendum) => addendum.noteId === id);
        const isEnteredInError = addenda.some((addendum) => addendum.kind === 'enteredInError');
        const record = { id, clientId, appointmentId, addenda, isEnteredInError };
        if (signedContent === null || contentHash === null) {
            pendingBuilder ??= createDraftContentBuilder(context, clientId, draftIds);
            const buildDraftContent = await pendingBuilder;
            return { ...record, content: buildDraftContent(row), signature: null };
        }
        const { noteId, content, signature } = JSON.parse(signedContent) as SignedContent;
        const actualHash = await context.services.cryptography.hashText(signedContent);
        const isHashValid = actualHash === contentHash && noteId === id;
        return { ...record, content, signature: { ...signature, contentHash, isHashValid } };
    }

    return Promise.all(rows.map(buildRecord));
}

/** Resolves to null if the note does not exist. */
export async function findNoteRecord(
    context: DataContext,
    noteId: string,
): Promise<NoteRecord | null> {
    const rows = await context.database
        .selectFrom('note')
        .selectAll()
        .where('id', '=', noteId)
        .execute();
    const [record] = await buildNoteRecords(context, rows);
    return record ?? null;
}

export async function getNoteRecord(context: DataContext, noteId: string): Promise<NoteRecord> {
    const record = await findNoteRecord(context, noteId);
    if (record === null) {
        throw new Error(`No note has noteId ${noteId}.`);
    }
    return record;
}

/** One page of a client's notes, oldest first. */
export async function listNoteRecords(
    context: DataContext,
    { clientId, startDate = MIN_DATE, endDate = MAX_DATE }: NoteRange,
    { offset, limit }: Page,
): Promise<NoteRecord[]> {
    const rows = await context.database
        .selectFrom('note')
        .selectAll()
        .where('clientId', '=', clientId)
        .where((builder) => builder.between('visitDate', startDate, endDate))
        .orderBy('visitDate')
        .orderBy('createdAt')
        .offset(offset)
        .limit(limit)
        .execute();
    return buildNoteRecords(context, rows);
}

export function countNotes(
    { database }: DataContext,
    { clientId, startDate = MIN_DATE, endDate = MAX_DATE }: NoteRange,
): Promise<number> {
    return countRows(
        database
            .selectFrom('note')
            .where('clientId', '=', clientId)
            .where((builder) => builder.between('visitDate', startDate, endDate)),
    );
}
