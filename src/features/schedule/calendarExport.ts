import type { DataContext } from '../../database/dataContext';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import { UserFacingError } from '../../utils/UserFacingError';
import { formatClientName } from '../clients/client';
import { getClient } from '../clients/clientRepository';
import { readPreferences } from '../preferences/preferences';
import type { Appointment } from './appointment';
import { getAppointment, setCalendarEventId } from './appointmentRepository';
import { getSlotEnd } from './scheduleDates';

/**
 * Resolves to null if the user has deleted the event. After a restore on another device,
 * `calendarEventId` may identify an unrelated event, so its notes must name the appointment.
 */
async function findVerifiedEventId(
    { calendarExporter }: Services,
    { id, calendarEventId }: Appointment,
): Promise<string | null> {
    const notes = calendarEventId && (await calendarExporter.findEventNotes(calendarEventId));
    return notes?.includes(id) ? calendarEventId : null;
}

async function buildEventTitle(context: DataContext, clientId: string): Promise<string> {
    const preferences = await readPreferences(context.services.preferenceStore);
    return preferences.includesClientNamesOutsideApp
        ? formatClientName(await getClient(context, clientId))
        : i18n.t('schedule:anonymousTitle');
}

async function saveEvent(context: DataContext, appointment: Appointment): Promise<void> {
    const { calendarExporter } = context.services;
    const event = {
        title: await buildEventTitle(context, appointment.clientId),
        startDate: new Date(appointment.start),
        endDate: new Date(getSlotEnd(appointment)),
    };
    const existingEventId = await findVerifiedEventId(context.services, appointment);
    if (existingEventId !== null) {
        return calendarExporter.updateEvent(existingEventId, event);
    }

    const notes = i18n.t('schedule:calendar.eventNotes', { reference: appointment.id });
    const calendarEventId = await calendarExporter.createEvent({ ...event, notes });
    if (calendarEventId === null) {
        throw new UserFacingError(i18n.t('schedule:calendar.noCalendar'));
    }
    try {
        await setCalendarEventId(context, appointment.id, calendarEventId);
    } catch (error) {
        // Without its id stored, the event could never be updated or removed.
        await calendarExporter.deleteEvent(calendarEventId);
        throw error;
    }
}

/** Creates the appointment's calendar event, or updates the one exported earlier. */
export async function exportAppointment(
    context: DataContext,
    appointmentId: string,
): Promise<'exported' | 'denied'> {
    if (!(await context.services.calendarExporter.requestPermission())) {
        return 'denied';
    }
    await saveEvent(context, await getAppointment(context, appointmentId));
    return 'exported';
}

export interface CalendarSyncResult {
    /** True if an exported event could not be updated or removed. */
    isCalendarStale: boolean;
}

/** Never rejects: it follows a committed change, which must not be shown as failed. */
async function runCalendarSync(
    services: Services,
    appointments: readonly Appointment[],
    syncEvent: (eventId: string) => Promise<void>,
): Promise<CalendarSyncResult> {
    if (appointments.every(({ calendarEventId }) => calendarEventId === null)) {
        return { isCalendarStale: false };
    }
    try {
        if (!(await services.calendarExporter.requestPermission())) {
            return { isCalendarStale: true };
        }
        for (const appointment of appointments) {
            const eventId = await findVerifiedEventId(services, appointment);
            if (eventId !== null) {
                await syncEvent(eventId);
            }
        }
        return { isCalendarStale: false };
    } catch (error) {
        services.crashReporter.capture(error);
        return { isCalendarStale: true };
    }
}

/** Removes the exported event of a cancelled appointment, and updates that of any other. */
export function syncCalendarEvent(
    context: DataContext,
    appointment: Appointment,
): Promise<CalendarSyncResult> {
    return runCalendarSync(context.services, [appointment], async (eventId) => {
        if (appointment.status !== 'cancelled') {
            return saveEvent(context, appointment);
        }
        await context.services.calendarExporter.deleteEvent(eventId);
        await setCalendarEventId(context, appointment.id, null);
    });
}

export function deleteCalendarEvents(
    services: Services,
    deletedAppointments: readonly Appointment[],
): Promise<CalendarSyncResult> {
    return runCalendarSync(services, deletedAppointments, (eventId) =>
        services.calendarExporter.deleteEvent(eventId),
    );
}
