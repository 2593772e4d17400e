import { countRows } from '../../database/countRows';
import type { DataContext } from '../../database/dataContext';
import { purgeSearchIndexes, purgeWriteAheadLog } from '../../database/purgeDeletedData';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { deleteStoredFiles, listClientFileIds } from '../file-storage/storedFiles';
import { deletePlaintextCache } from '../file-storage/temporaryFiles';
import { readPreferences } from '../preferences/preferences';
import { listExportedAppointments } from '../schedule/appointmentRepository';
import { deleteCalendarEvents, type CalendarSyncResult } from '../schedule/calendarExport';
import { reconcileReminders } from '../schedule/reminders';

export function countSignedNotes({ database }: DataContext, clientId: string): Promise<number> {
    return countRows(
        database.selectFrom('note').where('clientId', '=', clientId).where('status', '=', 'signed'),
    );
}

async function cancelObsoleteReminders(context: DataContext): Promise<void> {
    await reconcileReminders(context, await readPreferences(context.services.preferenceStore));
}

/** Deletes the client. Foreign keys cascade the deletion to every linked record. */
export async function deleteClient(
    context: DataContext,
    clientId: string,
): Promise<CalendarSyncResult> {
    const { services } = context;
    const exportedAppointments = await listExportedAppointments(context, clientId);
    const fileIds = await listClientFileIds(context, clientId);
    await deleteStoredFiles(context, fileIds, async (transactionContext) => {
        await transactionContext.database.deleteFrom('client').where('id', '=', clientId).execute();
        await recordAuditEvent(transactionContext, { type: 'clientDeleted', clientId });
        await purgeSearchIndexes(transactionContext.database);
    });

    // The deletion has committed, so a failed cleanup step must not reject or skip the others.
    const reportError = (error: unknown): void => services.crashReporter.capture(error);
    await purgeWriteAheadLog(context.database).catch(reportError);
    await deletePlaintextCache(services).catch(reportError);
    await cancelObsoleteReminders(context).catch(reportError);
    await services.reminderScheduler.dismissDeliveredReminders().catch(reportError);
    return deleteCalendarEvents(services, exportedAppointments);
}
