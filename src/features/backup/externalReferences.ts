import { runInTransaction, type DataContext } from '../../database/dataContext';
import { advanceInvoiceSequence, getInvoiceSequence } from '../billing/invoiceSequenceRepository';
import { setCalendarEventId } from '../schedule/appointmentRepository';

/** Clients hold the invoices that were issued after the backup, so their numbers stay allocated. */
async function copyInvoiceSequence(source: DataContext, target: DataContext): Promise<void> {
    const sequence = await getInvoiceSequence(source).catch(() => null);
    if (sequence !== null) {
        await advanceInvoiceSequence(target, sequence);
    }
}

/** Without its id, an event that was exported after the backup could not be updated or deleted. */
async function copyCalendarEventIds(source: DataContext, target: DataContext): Promise<void> {
    const appointments = await source.database
        .selectFrom('appointment')
        .select(['id', 'calendarEventId'])
        .where('calendarEventId', 'is not', null)
        .execute()
        .catch(() => []);
    for (const { id, calendarEventId } of appointments) {
        await setCalendarEventId(target, id, calendarEventId);
    }
}

/**
 * Copies the references to invoices and calendar events, which a restore cannot revert.
 * Read errors of `replacedContext` are ignored: corruption must not prevent its replacement.
 */
export function copyExternalReferences(
    replacedContext: DataContext,
    restoredContext: DataContext,
): Promise<void> {
    return runInTransaction(restoredContext, async (transactionContext) => {
        await copyInvoiceSequence(replacedContext, transactionContext);
        await copyCalendarEventIds(replacedContext, transactionContext);
    });
}
