import { runInTransaction, type DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import type { Page } from '../../database/page';
import type { Database } from '../../database/schema';
import type { AuditEventType } from '../../database/tables/core';
import { getTimestamp, type Timestamp } from '../../utils/dates';

interface AuditEventInput {
    type: AuditEventType;
    clientId?: string;
    recordId?: string;
    /** Defaults to the current time. */
    occurredAt?: Timestamp;
}

export interface AuditLogEntry {
    id: number;
    type: AuditEventType;
    occurredAt: Timestamp;
    clientId: string | null;
    /** The log stores no names, so this is null once the client has been deleted. */
    clientName: string | null;
}

/** Call it in the transaction of the change that it records. */
export async function recordAuditEvent(
    { database, services }: DataContext,
    { occurredAt = getTimestamp(services.clock), ...event }: AuditEventInput,
): Promise<void> {
    await database
        .insertInto('auditEvent')
        .values({ ...event, occurredAt })
        .execute();
}

/** Writes one record and its audit event in one transaction. */
export function writeWithAuditEvent<Row extends { id: string; clientId: string }>(
    context: DataContext,
    type: AuditEventType,
    writeRecord: (database: Database) => Promise<Row>,
): Promise<Row> {
    return runInTransaction(context, async (transactionContext) => {
        const row = await writeRecord(transactionContext.database);
        const { id: recordId, clientId } = row;
        await recordAuditEvent(transactionContext, { type, clientId, recordId });
        return row;
    });
}

export function listAuditLog({ database }: DataContext, page: Page): Promise<AuditLogEntry[]> {
    return database
        .selectFrom('auditEvent')
        .leftJoin('client', 'client.id', 'auditEvent.clientId')
        .select(['auditEvent.id', 'type', 'occurredAt', 'clientId'])
        .select(sql<string | null>`trim(first_name || ' ' || last_name)`.as('clientName'))
        .orderBy('occurredAt', 'desc')
        .orderBy('auditEvent.id', 'desc')
        .limit(page.limit)
        .offset(page.offset)
        .execute();
}
