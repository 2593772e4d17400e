import { countRows } from '../../database/countRows';
import { runInTransaction, type DataContext } from '../../database/dataContext';
import { getTimestamp, toCalendarDate } from '../../utils/dates';
import { writeWithAuditEvent } from '../audit-log/auditLogRepository';
import type { Appointment, AppointmentStatus, Booking, NewAppointment } from './appointment';
import { listWeeklyStarts } from './scheduleDates';

export function createAppointment(
    context: DataContext,
    details: NewAppointment & { status?: AppointmentStatus },
): Promise<Appointment> {
    const id = context.services.cryptography.createUuid();
    return writeWithAuditEvent(context, 'appointmentBooked', (database) =>
        database
            .insertInto('appointment')
            .values({ status: 'booked', ...details, id })
            .returningAll()
            .executeTakeFirstOrThrow(),
    );
}

export function createWeeklyAppointments(
    context: DataContext,
    { visitCount, ...details }: Booking,
): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        for (const start of listWeeklyStarts(details.start, visitCount)) {
            await createAppointment(transactionContext, { ...details, start });
        }
    });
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
    context: DataContext,
    appointmentId: string,
    changes: Partial<Omit<Appointment, 'id' | 'clientId' | 'calendarEventId'>>,
): Promise<Appointment> {
    return writeWithAuditEvent(context, 'appointmentChanged', (database) =>
        database
            .updateTable('appointment')
            .set(changes)
            .where('id', '=', appointmentId)
            .returningAll()
            .executeTakeFirstOrThrow(),
    );
}

/** Clears `appointmentId` in each draft whose `visitDate` is not the date of `start`. */
export async function unlinkDraftsOnOtherDates(
    { database }: DataContext,
    { id, start }: Appointment,
): Promise<void> {
    await database
        .updateTable('note')
        .set({ appointmentId: null })
        .where('appointmentId', '=', id)
        .where('status', '=', 'draft')
        .where('visitDate', '<>', toCalendarDate(start))
        .execute();
}

export async function setCalendarEventId(
    { database }: DataContext,
    appointmentId: string,
    calendarEventId: string | null,
): Promise<void> {
    await database
        .updateTable('appointment')
        .set({ calendarEventId })
        .where('id', '=', appointmentId)
        .execute();
}

/** Part of signing a note, which records its own audit event. */
export async function markAppointmentDone(
    { database }: DataContext,
    appointmentId: string,
): Promise<void> {
    await database
        .updateTable('appointment')
        .set({ status: 'done' })
        .where('id', '=', appointmentId)
        .execute();
}

/** A foreign key rejects the call if a note refers to the appointment. */
export function deleteAppointment(
    context: DataContext,
    appointmentId: string,
): Promise<Appointment> {
    return writeWithAuditEvent(context, 'appointmentDeleted', (database) =>
        database
            .deleteFrom('appointment')
            .where('id', '=', appointmentId)
            .returningAll()
            .executeTakeFirstOrThrow(),
    );
}
