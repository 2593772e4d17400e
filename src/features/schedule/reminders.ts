import { Mutex } from 'async-mutex';

import type { DataContext } from '../../database/dataContext';
import { i18n } from '../../i18n/i18n';
import type { Reminder } from '../../services/scheduleServices';
import { getDateFormatter } from '../../utils/dateFormatter';
import { toCalendarDate } from '../../utils/dates';
import { formatClientName } from '../clients/client';
import type { Preferences } from '../preferences/preferences';
import { hasUpcomingReminder, listReminderRows, type ReminderRow } from './reminderRepository';

const reconciliationMutex = new Mutex();

type ReminderOptions = Pick<Preferences, 'includesClientNamesOutsideApp'>;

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
export async function areRemindersBlocked(context: DataContext): Promise<boolean> {
    const hasPermission = await context.services.reminderScheduler.hasPermission();
    return !hasPermission && hasUpcomingReminder(context);
}
