import { runInTransaction, type DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { IS_ENTERED_IN_ERROR } from '../../database/noteConditions';
import type { ChartMarkTable } from '../../database/tables/chart';
import type { CalendarDate } from '../../utils/dates';
import { ARTWORK_VERSION } from './artwork';
import type { ChartMark, MarkContent } from './chartMark';

function toMarkContent({ symbolIndex, text }: ChartMarkTable): MarkContent {
    if (symbolIndex !== null) {
        return { kind: 'symbol', symbolIndex };
    }
    return text === null ? { kind: 'stroke' } : { kind: 'label', text };
}

function toChartMark(row: ChartMarkTable): ChartMark {
    return {
        id: row.id,
        view: row.view,
        customImageId: row.customImageId,
        ...toMarkContent(row),
        points: JSON.parse(row.points),
        color: row.color,
        region: row.region === null ? null : JSON.parse(row.region),
    };
}

/** One query for any number of notes. The result has an entry for every id in `noteIds`. */
export async function listChartMarksByNote(
    { database }: DataContext,
    noteIds: readonly string[],
): Promise<Map<string, ChartMark[]>> {
    const rows = await database
        .selectFrom('chartMark')
        .selectAll()
        .where(
            'noteId',
            'in',
            sql<string>`(SELECT value FROM json_each(${JSON.stringify(noteIds)}))`,
        )
        .orderBy('sortIndex')
        .execute();
    const marksByNoteId = new Map<string, ChartMark[]>(noteIds.map((noteId) => [noteId, []]));
    for (const row of rows) {
        marksByNoteId.get(row.noteId)?.push(toChartMark(row));
    }
    return marksByNoteId;
}

export async function listChartMarks(context: DataContext, noteId: string): Promise<ChartMark[]> {
    return (await listChartMarksByNote(context, [noteId])).get(noteId) ?? [];
}

/** The marks of the latest signed note up to `visitDate` that is not entered in error. */
export async function listPreviousChartMarks(
    { database }: DataContext,
    { clientId, visitDate }: { clientId: string; visitDate: CalendarDate },
): Promise<ChartMark[]> {
    const previousNoteId = database
        .selectFrom('note')
        .select('note.id')
        .where('note.clientId', '=', clientId)
        .where('status', '=', 'signed')
        .where('visitDate', '<=', visitDate)
        .where(({ not }) => not(IS_ENTERED_IN_ERROR))
        .orderBy('visitDate', 'desc')
        .orderBy('createdAt', 'desc')
        .limit(1);
    const rows = await database
        .selectFrom('chartMark')
        .selectAll()
        .where('noteId', '=', previousNoteId)
        .orderBy('sortIndex')
        .execute();
    return rows.map(toChartMark);
}

/** Two statements for any number of marks. The note must exist and be a draft. */
export function replaceChartMarks(
    context: DataContext,
    { noteId, clientId }: { noteId: string; clientId: string },
    marks: readonly ChartMark[],
): Promise<void> {
    return runInTransaction(context, async ({ database }) => {
        await database.deleteFrom('chartMark').where('noteId', '=', noteId).execute();
        await sql`
            INSERT INTO chart_mark (
                id, note_id, client_id, sort_index, artwork_version,
                view, custom_image_id, kind, symbol_index, text, color, region, points
            )
            SELECT
                value ->> 'id', ${noteId}, ${clientId}, key, ${ARTWORK_VERSION},
                value ->> 'view', value ->> 'customImageId', value ->> 'kind',
                value ->> 'symbolIndex', value ->> 'text', value ->> 'color',
                value ->> 'region', value ->> 'points'
            FROM json_each(${JSON.stringify(marks)})
        `.execute(database);
    });
}
