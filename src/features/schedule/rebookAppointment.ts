import { runInTransaction, type DataContext } from '../../database/dataContext';
import { getTimestamp } from '../../utils/dates';
import { getClient, updateClient } from '../clients/clientRepository';
import type { Appointment } from './appointment';
import { createAppointment, deleteAppointment, getAppointment } from './appointmentRepository';
import { calculateRebookStart } from './scheduleDates';
import { listOverlappingVisits } from './visitRepository';

interface RebookRequest {
    appointmentId: string;
    /** Saved as the client's rebook interval if the client has none. */
    intervalDays: number;
}

interface Rebooking {
    appointment: Appointment;
    hasOverlap: boolean;
    isIntervalNew: boolean;
}

/** Duplicates the appointment at the next future multiple of the interval. */
export function rebookAppointment(
    context: DataContext,
    { appointmentId, intervalDays }: RebookRequest,
): Promise<Rebooking> {
    return runInTransaction(context, async (transactionContext) => {
        const source = await getAppointment(transactionContext, appointmentId);
        const { clientId, durationMin, reminderMin } = source;
        const isIntervalNew = (await getClient(transactionContext, clientId)).rebookDays === null;
        if (isIntervalNew) {
            await updateClient(transactionContext, clientId, { rebookDays: intervalDays });
        }
        const now = getTimestamp(context.services.clock);
        const slot = { start: calculateRebookStart(source.start, intervalDays, now), durationMin };
        const hasOverlap = (await listOverlappingVisits(transactionContext, [slot])).length > 0;
        const appointment = await createAppointment(transactionContext, {
            ...slot,
            clientId,
            reminderMin,
        });
        return { appointment, hasOverlap, isIntervalNew };
    });
}

export function undoRebooking(
    context: DataContext,
    { appointment, isIntervalNew }: Rebooking,
): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        await deleteAppointment(transactionContext, appointment.id);
        if (isIntervalNew) {
            await updateClient(transactionContext, appointment.clientId, { rebookDays: null });
        }
    });
}
