import dayjs from 'dayjs';

import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { IS_ENTERED_IN_ERROR } from '../../database/noteConditions';
import type { InvoiceKind } from '../../database/tables/billing';
import { toCalendarDate, type CalendarDate } from '../../utils/dates';
import { formatInvoiceNumber, type Invoice } from './invoice';

/** More than a year of weekly visits. An earlier date is selected in the calendar. */
const MAX_VISIT_COUNT = 60;

/** A service date that an invoice already covers. */
export interface BilledDate {
    date: CalendarDate;
    kind: InvoiceKind;
    number: string;
    balanceCents: number;
}

/** The dates of the client's notes and of their appointments up to today, latest first. */
export async function listVisitDates(
    { database, services }: DataContext,
    clientId: string,
): Promise<CalendarDate[]> {
    const notes = await database
        .selectFrom('note')
        .select('visitDate')
        .where('clientId', '=', clientId)
        .where((builder) => builder.not(IS_ENTERED_IN_ERROR))
        .orderBy('visitDate', 'desc')
        .limit(MAX_VISIT_COUNT)
        .execute();
    const appointments = await database
        .selectFrom('appointment')
        .select('start')
        .where('clientId', '=', clientId)
        .where('status', 'in', ['booked', 'done'])
        .where('start', '<=', dayjs(services.clock.getCurrentDate()).endOf('day').toISOString())
        .orderBy('start', 'desc')
        .limit(MAX_VISIT_COUNT)
        .execute();

    const dates = new Set([
        ...notes.map(({ visitDate }) => visitDate),
        ...appointments.map(({ start }) => toCalendarDate(start)),
    ]);
    return [...dates].sort().reverse().slice(0, MAX_VISIT_COUNT);
}

/** Resolves to null if neither record exists. */
export async function findVisitDate(
    { database }: DataContext,
    { noteId, appointmentId }: { noteId?: string; appointmentId?: string },
): Promise<CalendarDate | null> {
    const { noteDate, appointmentStart } = await database
        .selectNoFrom((builder) => [
            builder
                .selectFrom('note')
                .select('visitDate')
                .where('id', '=', noteId ?? null)
                .as('noteDate'),
            builder
                .selectFrom('appointment')
                .select('start')
                .where('id', '=', appointmentId ?? null)
                .as('appointmentStart'),
        ])
        .executeTakeFirstOrThrow();
    return noteDate ?? (appointmentStart && toCalendarDate(appointmentStart));
}

/** Excludes void invoices. */
export async function listBilledDates(
    { database }: DataContext,
    clientId: string,
): Promise<BilledDate[]> {
    const { rows } = await sql<Omit<BilledDate, 'number'> & { number: number }>`
        SELECT DISTINCT line.value ->> 'serviceDate' AS date, kind, number,
            total_cents - paid_cents AS balance_cents
        FROM invoice, json_each(invoice.lines) AS line
        WHERE client_id = ${clientId} AND voided_at IS NULL
        ORDER BY number
    `.execute(database);
    return rows.map((row) => ({ ...row, number: formatInvoiceNumber(row.number) }));
}

/** The latest invoice that has a line on `visitDate` and is not void. */
export async function findVisitInvoice(
    { database }: DataContext,
    clientId: string,
    visitDate: CalendarDate,
): Promise<Pick<Invoice, 'id' | 'kind' | 'number'> | null> {
    const { rows } = await sql<{ id: string; kind: InvoiceKind; number: number }>`
        SELECT invoice.id, kind, number
        FROM invoice, json_each(invoice.lines) AS line
        WHERE client_id = ${clientId} AND voided_at IS NULL
            AND line.value ->> 'serviceDate' = ${visitDate}
        ORDER BY number DESC
        LIMIT 1
    `.execute(database);
    return rows[0] ? { ...rows[0], number: formatInvoiceNumber(rows[0].number) } : null;
}
