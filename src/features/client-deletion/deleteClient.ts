import type { DataContext } from '../../database/dataContext';
import { purgeDeletedData } from '../../database/purgeDeletedData';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { deleteStoredFiles, listClientFileIds } from '../file-storage/storedFiles';
import { deletePlaintextCache } from '../file-storage/temporaryFiles';

export async function countSignedNotes(
    { database }: DataContext,
    clientId: string,
): Promise<number> {
    const { noteCount } = await database
        .selectFrom('note')
        .select((builder) => builder.fn.countAll<number>().as('noteCount'))
        .where('clientId', '=', clientId)
        .where('status', '=', 'signed')
        .executeTakeFirstOrThrow();
    return noteCount;
}

/** Deletes the client. Foreign keys cascade the deletion to every linked record. */
export async function deleteClient(context: DataContext, clientId: string): Promise<void> {
    const fileIds = await listClientFileIds(context, clientId);
    await deleteStoredFiles(context, fileIds, async (transactionContext) => {
        await transactionContext.database.deleteFrom('client').where('id', '=', clientId).execute();
        await recordAuditEvent(transactionContext, { type: 'clientDeleted', clientId });
    });

    try {
        await purgeDeletedData(context.database);
        await deletePlaintextCache(context.services);
    } catch (error) {
        // The deletion has committed, so it must not be shown as failed.
        context.services.crashReporter.capture(error);
    }
}
