import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { getTimestamp, getToday, type Timestamp } from '../../utils/dates';
import type { ClientName } from '../clients/client';
import { getDayRange } from './scheduleDates';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

const TRIGGER_TIME = sql<Timestamp>`strftime(
    '%Y-%m-%dT%H:%M:%fZ', start, -reminder_min || ' minutes'
)`;

export interface ReminderRow extends ClientName {
    appointmentId: string;
    start: Timestamp;
    localStart: string;
    triggerTime: Timestamp;
    clientUpdatedAt: Timestamp;
}

/** The nearest reminders whose trigger time is in the future. */
export function listReminderRows({ database, services }: DataContext): Promise<ReminderRow[]> {
    const now = getTimestamp(services.clock);
    return database
        .selectFrom('appointment')
        .innerJoin('client', 'client.id', 'appointment.clientId')
        .select(['appointment.id as appointmentId', 'start', 'firstName', 'lastName'])
        .select(['client.updatedAt as clientUpdatedAt', TRIGGER_TIME.as('triggerTime')])
        .select(sql<string>`datetime(start, 'localtime')`.as('localStart'))
        .where('start', '>', now)
        .where('status', '=', 'booked')
        .where(TRIGGER_TIME, '>', now)
        .orderBy('triggerTime')
        .limit(MAX_REMINDER_COUNT)
        .execute();
}

/** True if a booking from today onwards has a reminder. */
export async function hasUpcomingReminder({ database, services }: DataContext): Promise<boolean> {
    const appointment = await database
        .selectFrom('appointment')
        .select('id')
        .where('start', '>=', getDayRange(getToday(services.clock)).start)
        .where('status', '=', 'booked')
        .where('reminderMin', 'is not', null)
        .limit(1)
        .executeTakeFirst();
    return appointment !== undefined;
}
