import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import type { CalendarDate } from '../../utils/dates';
import {
    ACTIVE_STATUSES,
    type Appointment,
    type AppointmentStatus,
    type NewAppointment,
} from './appointment';
import { getDayRange } from './scheduleDates';

export function createAppointment(
    { database, services }: DataContext,
    details: NewAppointment & { status?: AppointmentStatus },
): Promise<Appointment> {
    return database
        .insertInto('appointment')
        .values({ status: 'booked', ...details, id: services.cryptography.createUuid() })
        .returningAll()
        .executeTakeFirstOrThrow();
}

export function getAppointment(
    { database }: DataContext,
    appointmentId: string,
): Promise<Appointment> {
    return database
        .selectFrom('appointment')
        .selectAll()
        .where('id', '=', appointmentId)
        .executeTakeFirstOrThrow();
}

/** Finds the client's earliest booked or done appointment on `date` that has no note. */
export async function findAppointmentWithoutNote(
    { database }: DataContext,
    clientId: string,
    date: CalendarDate,
): Promise<Appointment | null> {
    const { start, end } = getDayRange(date);
    const appointment = await database
        .selectFrom('appointment')
        .selectAll()
        .where('clientId', '=', clientId)
        .where('status', 'in', ACTIVE_STATUSES)
        .where('start', '>=', start)
        .where('start', '<', end)
        .where(sql<boolean>`NOT EXISTS (SELECT 1 FROM note WHERE appointment_id = appointment.id)`)
        .orderBy('start')
        .executeTakeFirst();
    return appointment ?? null;
}

export function updateAppointment(
    { database }: DataContext,
    appointmentId: string,
    changes: Partial<Omit<Appointment, 'id' | 'clientId'>>,
): Promise<Appointment> {
    return database
        .updateTable('appointment')
        .set(changes)
        .where('id', '=', appointmentId)
        .returningAll()
        .executeTakeFirstOrThrow();
}

export async function markAppointmentDone(
    context: DataContext,
    appointmentId: string,
): Promise<void> {
    await updateAppointment(context, appointmentId, { status: 'done' });
}
