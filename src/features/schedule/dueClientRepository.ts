import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { LAST_DONE_VISIT_DATE } from '../../database/lastVisitDate';
import type { CountedPage, Page } from '../../database/page';
import { getToday } from '../../utils/dates';
import type { Client } from '../clients/client';
import { getDayRange } from './scheduleDates';

export interface DueClient extends Pick<Client, 'id' | 'firstName' | 'lastName' | 'phone'> {
    /** 0 on the due date. */
    overdueDays: number;
}

/**
 * Lists the active clients whose last done visit plus `rebookDays` is today or earlier, most
 * overdue first. A booking counts as a future appointment until the end of its day, so that a
 * client is not listed during the visit.
 */
export async function listDueClients(
    { database, services }: DataContext,
    { offset, limit }: Page,
): Promise<CountedPage<DueClient>> {
    const today = getToday(services.clock);
    const { rows } = await sql<DueClient & { totalCount: number }>`
        WITH candidate AS MATERIALIZED (
            SELECT id, first_name, last_name, normalized_name, phone,
                julianday(${today}) - julianday(${LAST_DONE_VISIT_DATE}) - rebook_days
                    AS overdue_days
            FROM client
            WHERE archived = 0 AND rebook_days IS NOT NULL AND id NOT IN (
                SELECT client_id FROM appointment
                WHERE status = 'booked' AND start >= ${getDayRange(today).start}
            )
        )
        SELECT id, first_name, last_name, phone, overdue_days,
            (SELECT count(*) FROM candidate WHERE overdue_days >= 0) AS total_count
        FROM candidate
        WHERE overdue_days >= 0
        ORDER BY overdue_days DESC, normalized_name
        LIMIT ${limit} OFFSET ${offset}
    `.execute(database);
    return { items: rows, totalCount: rows[0]?.totalCount ?? 0 };
}
