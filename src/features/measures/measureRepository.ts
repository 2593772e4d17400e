import type { SelectQueryBuilder } from 'kysely';

import { countRows } from '../../database/countRows';
import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { IS_ENTERED_IN_ERROR } from '../../database/noteConditions';
import type { Schema } from '../../database/schema';
import type { MeasureTable } from '../../database/tables/measures';
import { getTimestamp, type CalendarDate } from '../../utils/dates';
import { writeWithAuditEvent } from '../audit-log/auditLogRepository';
import type { Measure, MeasureContent, MeasureSnapshot } from './measure';
import { calculateMeasureScore } from './scoring';

export interface MeasureInput {
    content: MeasureContent;
    takenDate: CalendarDate;
}

export interface NewMeasure extends MeasureInput {
    clientId: string;
    /** A stored draft. */
    noteId?: string | null;
}

export type MeasureDetails = Measure & { isLocked: boolean };

const IS_NOT_ENTERED_IN_ERROR = sql<boolean>`NOT EXISTS (
    SELECT 1 FROM note WHERE note.id = measure.note_id AND ${IS_ENTERED_IN_ERROR}
)`;

function toMeasure(row: MeasureTable): Measure {
    return { ...row, data: JSON.parse(row.data) };
}

function toInputColumns({
    content,
    takenDate,
}: MeasureInput): Pick<MeasureTable, 'type' | 'data' | 'score' | 'takenDate'> {
    const score = calculateMeasureScore(content);
    return { type: content.type, data: JSON.stringify(content.data), score, takenDate };
}

function selectMeasures({
    database,
}: DataContext): SelectQueryBuilder<Schema, 'measure', MeasureTable> {
    return database
        .selectFrom('measure')
        .selectAll()
        .orderBy('takenDate')
        .orderBy('takenAt')
        .orderBy(sql`rowid`);
}

/** One query for any number of notes. A note without measures has no entry. */
export async function listMeasuresByNote(
    context: DataContext,
    noteIds: readonly string[],
): Promise<Map<string, MeasureSnapshot[]>> {
    const rows = await selectMeasures(context)
        .where(
            'noteId',
            'in',
            sql<string>`(SELECT value FROM json_each(${JSON.stringify(noteIds)}))`,
        )
        .$narrowType<{ noteId: string }>()
        .execute();
    const measuresByNote = new Map<string, MeasureSnapshot[]>();
    for (const { noteId, id, type, data, score, takenAt } of rows) {
        const snapshot = { id, type, data: JSON.parse(data), score, takenAt };
        measuresByNote.set(noteId, [...(measuresByNote.get(noteId) ?? []), snapshot]);
    }
    return measuresByNote;
}

/** In the order taken. */
export async function listNoteMeasures(
    context: DataContext,
    noteId: string,
): Promise<MeasureSnapshot[]> {
    return (await listMeasuresByNote(context, [noteId])).get(noteId) ?? [];
}

/** Oldest first, without the measures of notes that are marked as entered in error. */
export async function listClientMeasures(
    context: DataContext,
    clientId: string,
): Promise<Measure[]> {
    const rows = await selectMeasures(context)
        .where('clientId', '=', clientId)
        .where(IS_NOT_ENTERED_IN_ERROR)
        .execute();
    return rows.map(toMeasure);
}

export function countClientMeasures({ database }: DataContext, clientId: string): Promise<number> {
    return countRows(
        database
            .selectFrom('measure')
            .where('clientId', '=', clientId)
            .where(IS_NOT_ENTERED_IN_ERROR),
    );
}

/** Resolves to null if the measure has been deleted. */
export async function findMeasure(
    { database }: DataContext,
    measureId: string,
): Promise<MeasureDetails | null> {
    const result = await database
        .selectFrom('measure')
        .leftJoin('note', 'note.id', 'measure.noteId')
        .selectAll('measure')
        .select('note.status as noteStatus')
        .where('measure.id', '=', measureId)
        .executeTakeFirst();
    if (result === undefined) {
        return null;
    }
    const { noteStatus, ...row } = result;
    return { ...toMeasure(row), isLocked: noteStatus === 'signed' };
}

export async function createMeasure(
    { database, services }: DataContext,
    { clientId, noteId = null, ...input }: NewMeasure,
): Promise<Measure> {
    const row = {
        ...toInputColumns(input),
        id: services.cryptography.createUuid(),
        clientId,
        noteId,
        takenAt: getTimestamp(services.clock),
    };
    await database.insertInto('measure').values(row).execute();
    return toMeasure(row);
}

/** The database rejects the update if the measure belongs to a signed note. */
export async function updateMeasure(
    context: DataContext,
    measureId: string,
    input: MeasureInput,
): Promise<Measure> {
    const row = await writeWithAuditEvent(context, 'measureCorrected', (database) =>
        database
            .updateTable('measure')
            .set(toInputColumns(input))
            .where('id', '=', measureId)
            .returningAll()
            .executeTakeFirstOrThrow(),
    );
    return toMeasure(row);
}

/** The database rejects the deletion if the measure belongs to a signed note. */
export async function deleteMeasure(context: DataContext, measureId: string): Promise<void> {
    await writeWithAuditEvent(context, 'measureDeleted', (database) =>
        database
            .deleteFrom('measure')
            .where('id', '=', measureId)
            .returning(['id', 'clientId'])
            .executeTakeFirstOrThrow(),
    );
}
