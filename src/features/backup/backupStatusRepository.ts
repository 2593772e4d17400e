import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import type { AuditEventType } from '../../database/tables/core';
import type { Timestamp } from '../../utils/dates';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import type { BackupStatus } from './backupStatus';

const RECORD_CHANGE_EVENT_TYPES: AuditEventType[] = [
    'noteSigned',
    'addendumAdded',
    'formSigned',
    'formReviewed',
    'consentWithdrawn',
    'invoiceIssued',
    'invoiceVoided',
    'paymentChanged',
    'appointmentBooked',
    'appointmentChanged',
    'appointmentDeleted',
    'captionChanged',
    'attachmentDeleted',
    'measureCorrected',
    'measureDeleted',
    'clientDeleted',
];

/** Resolves to null if no record has changed after `timestamp`. */
export async function findFirstChangeAfter(
    { database }: DataContext,
    timestamp: Timestamp,
): Promise<Timestamp | null> {
    const { rows } = await sql<{ changedAt: Timestamp | null }>`
        SELECT min(changed_at) AS changed_at FROM (
            SELECT min(occurred_at) AS changed_at FROM audit_event
            WHERE type IN (${sql.join(RECORD_CHANGE_EVENT_TYPES)}) AND occurred_at > ${timestamp}
            UNION ALL SELECT min(updated_at) FROM client WHERE updated_at > ${timestamp}
            UNION ALL SELECT min(updated_at) FROM note WHERE updated_at > ${timestamp}
            UNION ALL SELECT min(taken_at) FROM measure WHERE taken_at > ${timestamp}
            UNION ALL SELECT min(created_at) FROM attachment WHERE created_at > ${timestamp}
        )
    `.execute(database);
    return rows[0]?.changedAt ?? null;
}

export async function getBackupStatus(context: DataContext): Promise<BackupStatus> {
    const { lastBackupAt, hasSignedNote } = await context.database
        .selectNoFrom(({ exists, selectFrom }) => [
            selectFrom('auditEvent')
                .select('occurredAt')
                .where('type', '=', 'backupCreated')
                .orderBy('id', 'desc')
                .limit(1)
                .as('lastBackupAt'),
            exists(selectFrom('note').select('id').where('status', '=', 'signed')).as(
                'hasSignedNote',
            ),
        ])
        .executeTakeFirstOrThrow();
    return {
        lastBackupAt,
        hasSignedNote: Boolean(hasSignedNote),
        firstChangeAt: lastBackupAt && (await findFirstChangeAfter(context, lastBackupAt)),
    };
}

/** Call it only once the backup is known to exist outside the app. */
export function recordBackup(context: DataContext, createdAt: Timestamp): Promise<void> {
    return recordAuditEvent(context, { type: 'backupCreated', occurredAt: createdAt });
}
