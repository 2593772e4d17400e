import { runInTransaction, type DataContext } from '../../database/dataContext';
import { getTimestamp } from '../../utils/dates';
import type { AppointmentStatus, NewAppointment } from './appointment';
import {
    deleteAppointment,
    getAppointment,
    unlinkDraftsOnOtherDates,
    updateAppointment,
} from './appointmentRepository';
import { deleteCalendarEvents, syncCalendarEvent, type CalendarSyncResult } from './calendarExport';

/**
 * Moving an appointment to a future time books it again, whatever its status was. Moving it to
 * another date unlinks its draft, so that the visit is not documented under the previous date.
 */
export async function rescheduleAppointment(
    context: DataContext,
    appointmentId: string,
    { start, durationMin, reminderMin }: Omit<NewAppointment, 'clientId'>,
): Promise<CalendarSyncResult> {
    const previousAppointment = await getAppointment(context, appointmentId);
    const isMovedToFuture =
        start !== previousAppointment.start && start > getTimestamp(context.services.clock);
    const status = isMovedToFuture ? 'booked' : previousAppointment.status;
    const changes = { start, durationMin, reminderMin, status };
    const appointment = await runInTransaction(context, async (transactionContext) => {
        const movedAppointment = await updateAppointment(
            transactionContext,
            appointmentId,
            changes,
        );
        await unlinkDraftsOnOtherDates(transactionContext, movedAppointment);
        return movedAppointment;
    });
    return syncCalendarEvent(context, appointment);
}

export async function changeAppointmentStatus(
    context: DataContext,
    appointmentId: string,
    status: AppointmentStatus,
): Promise<CalendarSyncResult> {
    const appointment = await updateAppointment(context, appointmentId, { status });
    return status === 'cancelled'
        ? syncCalendarEvent(context, appointment)
        : { isCalendarStale: false };
}

export async function deleteAppointmentAndEvent(
    context: DataContext,
    appointmentId: string,
): Promise<CalendarSyncResult> {
    const appointment = await deleteAppointment(context, appointmentId);
    return deleteCalendarEvents(context.services, [appointment]);
}
