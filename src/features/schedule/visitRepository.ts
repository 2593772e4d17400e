import type { SelectQueryBuilder } from 'kysely';

import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import type { CountedPage, Page } from '../../database/page';
import type { Schema } from '../../database/schema';
import { getToday, type CalendarDate, type Timestamp } from '../../utils/dates';
import { formatClientName } from '../clients/client';
import { ACTIVE_STATUSES, type TimeSlot } from './appointment';
import { getDayRange, type TimeRange } from './scheduleDates';
import type { Visit } from './visit';
import {
    buildOverlapCondition,
    DERIVED_VISIT_COLUMNS,
    VISIT_DATE,
    VISIT_NOTE_ID,
} from './visitSql';

type VisitQuery = SelectQueryBuilder<Schema, 'appointment' | 'client', object>;

function selectVisits({ database }: DataContext): VisitQuery {
    return database
        .selectFrom('appointment')
        .innerJoin('client', 'client.id', 'appointment.clientId');
}

function selectVisitsInRange(context: DataContext, { start, end }: TimeRange): VisitQuery {
    return selectVisits(context).where('start', '>=', start).where('start', '<', end);
}

async function readVisits(query: VisitQuery): Promise<Visit[]> {
    const rows = await query
        .selectAll('appointment')
        .select(['firstName', 'lastName', 'alert as clientAlert', 'rebookDays'])
        .select(DERIVED_VISIT_COLUMNS)
        .execute();
    return rows.map(({ firstName, lastName, noteJson, ...columns }) => ({
        ...columns,
        clientName: formatClientName({ firstName, lastName }),
        note: noteJson === null ? null : (JSON.parse(noteJson) as Visit['note']),
        hasLaterVisit: columns.hasLaterVisit === 1,
        hasClientNotes: columns.hasClientNotes === 1,
        hasSignedForms: columns.hasSignedForms === 1,
        isDeletable: columns.isDeletable === 1,
    }));
}

/** Chronological, with every status. */
export function listVisits(context: DataContext, range: TimeRange): Promise<Visit[]> {
    return readVisits(selectVisitsInRange(context, range).orderBy('start'));
}

/** Visits from today onwards, earliest first, followed by past visits, latest first. */
export function listClientVisits(
    context: DataContext,
    clientId: string,
    { offset, limit }: Page,
): Promise<Visit[]> {
    const todayStart = getDayRange(getToday(context.services.clock)).start;
    const order = sql`iif(start >= ${todayStart}, start, NULL) NULLS LAST, start DESC`;
    // Paging in a subquery keeps SQLite from deriving the columns of every row before it sorts.
    const pageIds = context.database
        .selectFrom('appointment')
        .select('id')
        .where('clientId', '=', clientId)
        .orderBy(order)
        .limit(limit)
        .offset(offset);
    return readVisits(selectVisits(context).where('appointment.id', 'in', pageIds).orderBy(order));
}

export async function findFirstBookedVisit(
    context: DataContext,
    earliestStart: Timestamp,
): Promise<Visit | null> {
    const [visit] = await readVisits(
        selectVisits(context)
            .where('start', '>=', earliestStart)
            .where('status', '=', 'booked')
            .orderBy('start')
            .limit(1),
    );
    return visit ?? null;
}

/** Booked and done visits only, latest first. */
export async function listVisitsWithoutNote(
    context: DataContext,
    range: TimeRange,
    { offset, limit }: Page,
): Promise<CountedPage<Visit>> {
    const rows = await selectVisitsInRange(context, range)
        .select('appointment.id')
        .where('status', 'in', ACTIVE_STATUSES)
        .where(VISIT_NOTE_ID, 'is', null)
        .orderBy('start', 'desc')
        .execute();
    const pageIds = rows.slice(offset, offset + limit).map((row) => row.id);
    const pageQuery = selectVisits(context).where('appointment.id', 'in', pageIds);
    return { items: await readVisits(pageQuery.orderBy('start', 'desc')), totalCount: rows.length };
}

/** Counts booked and done visits. */
export async function countVisitsByDate(
    context: DataContext,
    range: TimeRange,
): Promise<Record<CalendarDate, number>> {
    const rows = await selectVisitsInRange(context, range)
        .select((builder) => [VISIT_DATE.as('date'), builder.fn.countAll<number>().as('count')])
        .where('status', 'in', ACTIVE_STATUSES)
        .groupBy('date')
        .execute();
    return Object.fromEntries(rows.map(({ date, count }) => [date, count]));
}

/** Lists the booked and done visits that intersect any of `slots`. Adjacent visits do not. */
export async function listOverlappingVisits(
    context: DataContext,
    slots: readonly TimeSlot[],
): Promise<Pick<Visit, 'id' | 'start' | 'clientName'>[]> {
    const rows = await selectVisits(context)
        .select(['appointment.id', 'start', 'firstName', 'lastName'])
        .where('status', 'in', ACTIVE_STATUSES)
        .where(({ or }) => or(slots.map(buildOverlapCondition)))
        .execute();
    // ORDER BY would make SQLite scan the whole index on `start` instead of each slot's range.
    rows.sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
    return rows.map(({ id, start, ...name }) => ({
        id,
        start,
        clientName: formatClientName(name),
    }));
}
