import type { SelectQueryBuilder, Updateable } from 'kysely';

import { countRows } from '../../database/countRows';
import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import type { Page } from '../../database/page';
import type { Schema } from '../../database/schema';
import type { InvoiceTable } from '../../database/tables/billing';
import type { AuditEventType } from '../../database/tables/core';
import { getTimestamp, type CalendarDate } from '../../utils/dates';
import { writeWithAuditEvent } from '../audit-log/auditLogRepository';
import type { Invoice, Payment } from './invoice';
import { toInvoice, toPaymentColumns } from './invoiceRow';

const RECENT_INVOICE_COUNT = 2_000;

/** Inclusive. An invoice matches if any of its service dates does. */
interface ServiceDateRange {
    startDate: CalendarDate;
    endDate: CalendarDate;
}

interface UnpaidBalance {
    currencyCode: string;
    balanceCents: number;
    invoiceCount: number;
}

export async function getInvoice({ database }: DataContext, invoiceId: string): Promise<Invoice> {
    const row = await database
        .selectFrom('invoice')
        .selectAll()
        .where('id', '=', invoiceId)
        .executeTakeFirstOrThrow();
    return toInvoice(row);
}

/** Skips void invoices. */
export async function findLatestInvoice(
    { database }: DataContext,
    clientId: string,
): Promise<Invoice | null> {
    const row = await database
        .selectFrom('invoice')
        .selectAll()
        .where('clientId', '=', clientId)
        .where('voidedAt', 'is', null)
        .orderBy('number', 'desc')
        .limit(1)
        .executeTakeFirst();
    return row ? toInvoice(row) : null;
}

/** Newest first, void invoices included. */
export async function listInvoices(
    { database }: DataContext,
    clientId: string,
    { offset, limit }: Page,
): Promise<Invoice[]> {
    const rows = await database
        .selectFrom('invoice')
        .selectAll()
        .where('clientId', '=', clientId)
        .orderBy('number', 'desc')
        .limit(limit)
        .offset(offset)
        .execute();
    return rows.map(toInvoice);
}

function selectInvoicesInRange(
    { database }: DataContext,
    clientId: string,
    range?: ServiceDateRange,
): SelectQueryBuilder<Schema, 'invoice', object> {
    const query = database.selectFrom('invoice').where('clientId', '=', clientId);
    if (range === undefined) {
        return query;
    }
    return query.where(sql<boolean>`EXISTS (
        SELECT 1 FROM json_each(lines)
        WHERE value ->> 'serviceDate' BETWEEN ${range.startDate} AND ${range.endDate}
    )`);
}

/** Oldest first, void invoices included. */
export async function listInvoicesInRange(
    context: DataContext,
    clientId: string,
    range?: ServiceDateRange,
): Promise<Invoice[]> {
    const query = selectInvoicesInRange(context, clientId, range);
    return (await query.selectAll().orderBy('number').execute()).map(toInvoice);
}

export function countInvoices(
    context: DataContext,
    clientId: string,
    range?: ServiceDateRange,
): Promise<number> {
    return countRows(selectInvoicesInRange(context, clientId, range));
}

/** One element for each currency in which the client owes money. */
export function listUnpaidBalances(
    { database }: DataContext,
    clientId: string,
): Promise<UnpaidBalance[]> {
    return database
        .selectFrom('invoice')
        .select((builder) => [
            'currencyCode',
            sql<number>`sum(total_cents - paid_cents)`.as('balanceCents'),
            builder.fn.countAll<number>().as('invoiceCount'),
        ])
        .where('clientId', '=', clientId)
        .where('voidedAt', 'is', null)
        .whereRef('paidCents', '<', 'totalCents')
        .groupBy('currencyCode')
        .execute();
}

async function updateInvoice(
    context: DataContext,
    invoiceId: string,
    columns: Updateable<InvoiceTable>,
    eventType: AuditEventType,
): Promise<void> {
    await writeWithAuditEvent(context, eventType, (database) =>
        database
            .updateTable('invoice')
            .set(columns)
            .where('id', '=', invoiceId)
            .returning(['id', 'clientId'])
            .executeTakeFirstOrThrow(),
    );
}

/** A null `payment` marks the invoice as unpaid. */
export function setInvoicePayment(
    context: DataContext,
    invoiceId: string,
    payment: Payment | null,
): Promise<void> {
    return updateInvoice(context, invoiceId, toPaymentColumns(payment), 'paymentChanged');
}

export function voidInvoice(context: DataContext, invoiceId: string): Promise<void> {
    const voidedAt = getTimestamp(context.services.clock);
    return updateInvoice(context, invoiceId, { voidedAt }, 'invoiceVoided');
}

/** The codes on the practice's recent invoices, most recently used first. */
export async function listUsedDiagnosisCodes({ database }: DataContext): Promise<string[]> {
    const { rows } = await sql<{ code: string }>`
        SELECT diagnosis.value AS code
        FROM (
            SELECT number, icd10 FROM invoice WHERE voided_at IS NULL
            ORDER BY number DESC LIMIT ${RECENT_INVOICE_COUNT}
        ) AS recent, json_each(recent.icd10) AS diagnosis
        GROUP BY code ORDER BY max(recent.number) DESC, code
    `.execute(database);
    return rows.map(({ code }) => code);
}

export async function isFileUsedByInvoice(
    { database }: DataContext,
    fileId: string,
): Promise<boolean> {
    const invoice = await database
        .selectFrom('invoice')
        .select('id')
        .where((builder) => builder.or({ logoFileId: fileId, signatureFileId: fileId }))
        .limit(1)
        .executeTakeFirst();
    return invoice !== undefined;
}
