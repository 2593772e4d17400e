import type { DataContext } from '../../database/dataContext';
import { IS_ENTERED_IN_ERROR } from '../../database/noteConditions';
import type { Page } from '../../database/page';
import type { CalendarDate } from '../../utils/dates';
import type { NoteDraft, NoteRecord, PainScores } from './note';
import { listFilledSections, type NoteSections } from './noteFormats';
import { getNoteRecord } from './noteRecordRepository';

const PREVIEW_LENGTH = 300;
const PAIN_TREND_VISIT_COUNT = 12;

interface VisitPainScores extends PainScores {
    visitDate: CalendarDate;
}

export interface NoteSummary extends VisitPainScores {
    id: string;
    status: 'draft' | 'signed' | 'enteredInError';
    /** The start of the first section that has text. */
    previewText: string;
    addendumCount: number;
}

/** One page of a client's notes, newest first. */
export async function listNoteSummaries(
    { database }: DataContext,
    clientId: string,
    { offset, limit }: Page,
): Promise<NoteSummary[]> {
    const rows = await database
        .selectFrom('note')
        .select(['id', 'visitDate', 'status', 'format', 'sections', 'painBefore', 'painAfter'])
        .select(({ selectFrom, fn }) => [
            IS_ENTERED_IN_ERROR.as('isEnteredInError'),
            selectFrom('addendum')
                .select(fn.countAll<number>().as('rowCount'))
                .whereRef('addendum.noteId', '=', 'note.id')
                .as('addendumCount'),
        ])
        .$narrowType<{ addendumCount: number }>()
        .where('clientId', '=', clientId)
        .orderBy('visitDate', 'desc')
        .orderBy('createdAt', 'desc')
        .offset(offset)
        .limit(limit)
        .execute();
    return rows.map(({ format, sections, isEnteredInError, ...columns }) => {
        const [section] = listFilledSections({
            format,
            sections: JSON.parse(sections) as NoteSections,
        });
        return {
            ...columns,
            status: isEnteredInError ? 'enteredInError' : columns.status,
            previewText: section?.text.slice(0, PREVIEW_LENGTH).replaceAll('\n', ' ') ?? '',
        };
    });
}

/** The latest visits that have a pain score, oldest first. */
export async function listRecentPainScores(
    { database }: DataContext,
    clientId: string,
): Promise<VisitPainScores[]> {
    const rows = await database
        .selectFrom('note')
        .select(['visitDate', 'painBefore', 'painAfter'])
        .where('clientId', '=', clientId)
        .where(({ fn }) => fn.coalesce('painBefore', 'painAfter'), 'is not', null)
        .where(({ not }) => not(IS_ENTERED_IN_ERROR))
        .orderBy('visitDate', 'desc')
        .orderBy('createdAt', 'desc')
        .limit(PAIN_TREND_VISIT_COUNT)
        .execute();
    return rows.reverse();
}

/** The client's latest note by visit date, other than `draft` and notes entered in error. */
export async function findMostRecentNote(
    context: DataContext,
    draft: Pick<NoteDraft, 'id' | 'clientId'>,
): Promise<NoteRecord | null> {
    const row = await context.database
        .selectFrom('note')
        .select('id')
        .where('clientId', '=', draft.clientId)
        .where('id', '<>', draft.id)
        .where(({ not }) => not(IS_ENTERED_IN_ERROR))
        .orderBy('visitDate', 'desc')
        .orderBy('createdAt', 'desc')
        .limit(1)
        .executeTakeFirst();
    return row ? getNoteRecord(context, row.id) : null;
}
