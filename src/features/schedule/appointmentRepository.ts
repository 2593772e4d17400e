import { countRows } from '../../database/countRows';
import type { DataContext } from '../../database/dataContext';
import { getTimestamp } from '../../utils/dates';
import type { Appointment, AppointmentStatus, Booking, NewAppointment } from './appointment';
import { listWeeklyStarts } from './scheduleDates';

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

export async function createWeeklyAppointments(
    { database, services }: DataContext,
    { visitCount, ...details }: Booking,
): Promise<void> {
    const rows = listWeeklyStarts(details.start, visitCount).map((start) => ({
        ...details,
        id: services.cryptography.createUuid(),
        start,
        status: 'booked' as const,
    }));
    await database.insertInto('appointment').values(rows).execute();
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

/** Finds the client's earliest booked appointment that has not started. */
export async function findNextAppointment(
    { database, services }: DataContext,
    clientId: string,
): Promise<Appointment | null> {
    const appointment = await database
        .selectFrom('appointment')
        .selectAll()
        .where('clientId', '=', clientId)
        .where('status', '=', 'booked')
        .where('start', '>=', getTimestamp(services.clock))
        .orderBy('start')
        .limit(1)
        .executeTakeFirst();
    return appointment ?? null;
}

export async function findLatestAppointment(
    { database }: DataContext,
    clientId: string,
): Promise<Appointment | null> {
    const appointment = await database
        .selectFrom('appointment')
        .selectAll()
        .where('clientId', '=', clientId)
        .orderBy('start', 'desc')
        .limit(1)
        .executeTakeFirst();
    return appointment ?? null;
}

export function listExportedAppointments(
    { database }: DataContext,
    clientId: string,
): Promise<Appointment[]> {
    return database
        .selectFrom('appointment')
        .selectAll()
        .where('clientId', '=', clientId)
        .where('calendarEventId', 'is not', null)
        .execute();
}

export function countAppointments({ database }: DataContext, clientId: string): Promise<number> {
    return countRows(database.selectFrom('appointment').where('clientId', '=', clientId));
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

/** A foreign key rejects the call if a note refers to the appointment. */
export function deleteAppointment(
    { database }: DataContext,
    appointmentId: string,
): Promise<Appointment> {
    return database
        .deleteFrom('appointment')
        .where('id', '=', appointmentId)
        .returningAll()
        .executeTakeFirstOrThrow();
}
