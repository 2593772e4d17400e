import { Mutex } from 'async-mutex';

import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { i18n } from '../../i18n/i18n';
import type { Reminder } from '../../services/scheduleServices';
import { getDateFormatter } from '../../utils/dateFormatter';
import { getTimestamp, getToday, toCalendarDate, type Timestamp } from '../../utils/dates';
import { formatClientName, type ClientName } from '../clients/client';
import type { Preferences } from '../preferences/preferences';
import { getDayRange } from './scheduleDates';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

const TRIGGER_TIME = sql<Timestamp>`strftime(
    '%Y-%m-%dT%H:%M:%fZ', start, -reminder_min || ' minutes'
)`;

const reconciliationMutex = new Mutex();

type ReminderOptions = Pick<Preferences, 'includesClientNamesOutsideApp'>;

interface ReminderRow extends ClientName {
    appointmentId: string;
    start: Timestamp;
    localStart: string;
    triggerTime: Timestamp;
    clientUpdatedAt: Timestamp;
}

function listReminderRows({ database, services }: DataContext): Promise<ReminderRow[]> {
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

/** The id changes whenever the reminder's time or text does, and contains no client name. */
function buildReminderId(row: ReminderRow, options: ReminderOptions): string {
    const titleVersion = options.includesClientNamesOutsideApp ? row.clientUpdatedAt : 'anonymous';
    return [row.appointmentId, row.triggerTime, row.localStart, titleVersion].join('_');
}

function buildReminder(context: DataContext, row: ReminderRow, options: ReminderOptions): Reminder {
    const formatter = getDateFormatter(context.services.locale);
    const triggerDay = toCalendarDate(row.triggerTime);
    const isSameDay = triggerDay === toCalendarDate(row.start);
    return {
        id: buildReminderId(row, options),
        title: options.includesClientNamesOutsideApp
            ? formatClientName(row)
            : i18n.t('schedule:anonymousTitle'),
        body: i18n.t('schedule:dateAndTime', {
            date: isSameDay
                ? i18n.t('schedule:today')
                : formatter.formatWeekdayDate(row.start, triggerDay),
            time: formatter.formatTime(row.start),
        }),
        triggerDate: new Date(row.triggerTime),
    };
}

/** Makes the device's pending reminders equal to the nearest ones in the database. */
export function reconcileReminders(context: DataContext, options: ReminderOptions): Promise<void> {
    const { reminderScheduler } = context.services;
    return reconciliationMutex.runExclusive(async () => {
        const hasPermission = await reminderScheduler.hasPermission();
        const rows = hasPermission ? await listReminderRows(context) : [];
        const rowsById = new Map(rows.map((row) => [buildReminderId(row, options), row]));
        const pendingIds = await reminderScheduler.listPendingReminderIds();

        for (const reminderId of pendingIds.filter((id) => !rowsById.has(id))) {
            await reminderScheduler.cancelReminder(reminderId);
        }
        for (const [reminderId, row] of rowsById) {
            if (!pendingIds.includes(reminderId)) {
                await reminderScheduler.scheduleReminder(buildReminder(context, row, options));
            }
        }
    });
}

/** True if a booking from today onwards has a reminder and notifications are not permitted. */
export async function areRemindersBlocked({ database, services }: DataContext): Promise<boolean> {
    if (await services.reminderScheduler.hasPermission()) {
        return false;
    }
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
