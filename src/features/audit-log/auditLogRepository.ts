import type { DataContext } from '../../database/dataContext';
import type { AuditEventType } from '../../database/tables/core';
import { getTimestamp } from '../../utils/dates';

interface AuditEventInput {
    type: AuditEventType;
    clientId?: string;
    recordId?: string;
}

/** Call it in the transaction of the change that it records. */
export async function recordAuditEvent(
    { database, services }: DataContext,
    event: AuditEventInput,
): Promise<void> {
    await database
        .insertInto('auditEvent')
        .values({ ...event, occurredAt: getTimestamp(services.clock) })
        .execute();
}
