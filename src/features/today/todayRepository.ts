import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { IS_ENTERED_IN_ERROR } from '../../database/noteConditions';
import type { CountedPage, Page } from '../../database/page';
import type { CalendarDate, Timestamp } from '../../utils/dates';
import type { ClientName } from '../clients/client';

export interface DraftListItem extends ClientName {
    id: string;
    updatedAt: Timestamp;
}

/** Most recently edited first. */
export async function listDrafts(
    { database }: DataContext,
    { offset, limit }: Page,
    excludedNoteIds: readonly string[] = [],
): Promise<CountedPage<DraftListItem>> {
    const rows = await database
        .selectFrom('note')
        .innerJoin('client', 'client.id', 'note.clientId')
        .select(['note.id', 'note.updatedAt', 'firstName', 'lastName'])
        .select((builder) => builder.fn.countAll<number>().over().as('totalCount'))
        // A literal, so that SQLite can use the partial index on drafts.
        .where('status', '=', sql.lit('draft'))
        .where('note.id', 'not in', excludedNoteIds)
        .orderBy('note.updatedAt', 'desc')
        .limit(limit)
        .offset(offset)
        .execute();
    return { items: rows, totalCount: rows[0]?.totalCount ?? 0 };
}

export interface RecentClient extends ClientName {
    id: string;
    lastNoteDate: CalendarDate | null;
    importedLastVisitDate: CalendarDate | null;
}

/** Active clients by their latest visit or, without one, by the time they were added. */
export function listRecentClients(
    { database }: DataContext,
    limit: number,
): Promise<RecentClient[]> {
    const sortKey = sql<string>`coalesce(
        (
            SELECT visit_date || created_at FROM note WHERE client_id = client.id
            ORDER BY visit_date DESC, created_at DESC LIMIT 1
        ),
        imported_last_visit_date,
        date(created_at, 'localtime') || created_at
    )`;
    // At least `limit` clients have a note from this date on, so no earlier key can be listed.
    const minDate = sql`coalesce((
        SELECT (SELECT max(visit_date) FROM note WHERE client_id = latest.id) FROM (
            SELECT DISTINCT client.id FROM note CROSS JOIN client ON client.id = note.client_id
            WHERE archived = 0 ORDER BY visit_date DESC LIMIT 1 OFFSET ${limit - 1}
        ) AS latest
    ), '0001-01-01')`;
    const isCandidate = sql<boolean>`(
        id IN (SELECT client_id FROM note WHERE visit_date >= ${minDate})
        OR coalesce(imported_last_visit_date, created_at) >= (SELECT date(${minDate}, '-1 day'))
    )`;
    const recentClients = database
        .selectFrom('client')
        .select(['id', 'firstName', 'lastName', 'importedLastVisitDate', sortKey.as('sortKey')])
        .where('archived', '=', 0)
        .where(isCandidate)
        .orderBy('sortKey', 'desc')
        .limit(limit);
    return database
        .selectFrom(recentClients.as('client'))
        .select(['id', 'firstName', 'lastName', 'importedLastVisitDate'])
        .select(
            sql<CalendarDate | null>`(
                SELECT visit_date FROM note WHERE client_id = client.id AND NOT ${IS_ENTERED_IN_ERROR}
                ORDER BY visit_date DESC LIMIT 1
            )`.as('lastNoteDate'),
        )
        .orderBy('sortKey', 'desc')
        .execute();
}
