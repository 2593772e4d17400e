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

export interface Rebooking {
    appointment: Appointment;
    hasOverlap: boolean;
    isIntervalNew: boolean;
}

/** Duplicates the appointment at the next future multiple of the interval. */
export function rebookAppointment(
    outerContext: DataContext,
    { appointmentId, intervalDays }: RebookRequest,
): Promise<Rebooking> {
    return runInTransaction(outerContext, async (context) => {
        const source = await getAppointment(context, appointmentId);
        const { clientId, durationMin, reminderMin } = source;
        const isIntervalNew = (await getClient(context, clientId)).rebookDays === null;
        if (isIntervalNew) {
            await updateClient(context, clientId, { rebookDays: intervalDays });
        }
        const now = getTimestamp(context.services.clock);
        const slot = { start: calculateRebookStart(source.start, intervalDays, now), durationMin };
        const hasOverlap = (await listOverlappingVisits(context, [slot])).length > 0;
        const appointment = await createAppointment(context, { ...slot, clientId, reminderMin });
        return { appointment, hasOverlap, isIntervalNew };
    });
}

export function undoRebooking(
    outerContext: DataContext,
    { appointment, isIntervalNew }: Rebooking,
): Promise<void> {
    return runInTransaction(outerContext, async (context) => {
        await deleteAppointment(context, appointment.id);
        if (isIntervalNew) {
            await updateClient(context, appointment.clientId, { rebookDays: null });
        }
    });
}
