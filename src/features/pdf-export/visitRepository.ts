import type { DataContext } from '../../database/dataContext';
import { IS_ENTERED_IN_ERROR } from '../../database/noteConditions';
import type { NoteFields } from '../notes/note';
import type { DateRange } from './documentRequest';

export interface PrintedVisit extends Pick<
    NoteFields,
    'visitDate' | 'treatmentMinutes' | 'painBefore' | 'painAfter' | 'areas'
> {
    status: 'draft' | 'signed' | 'enteredInError';
}

/** One element for each note, oldest first. */
export async function listPrintedVisits(
    { database }: DataContext,
    clientId: string,
    range?: DateRange,
): Promise<PrintedVisit[]> {
    let query = database
        .selectFrom('note')
        .select(['visitDate', 'treatmentMinutes', 'painBefore', 'painAfter', 'areas', 'status'])
        .select(IS_ENTERED_IN_ERROR.as('isEnteredInError'))
        .where('clientId', '=', clientId);
    if (range !== undefined) {
        query = query.where((builder) =>
            builder.between('visitDate', range.startDate, range.endDate),
        );
    }
    const rows = await query.orderBy('visitDate').orderBy('createdAt').execute();
    return rows.map(({ areas, isEnteredInError, status, ...fields }) => ({
        ...fields,
        areas: JSON.parse(areas) as string[],
        status: isEnteredInError ? 'enteredInError' : status,
    }));
}
