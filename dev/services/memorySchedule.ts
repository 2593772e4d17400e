import type {
    CalendarEvent,
    CalendarExporter,
    Reminder,
    ReminderScheduler,
} from '../../src/services/scheduleServices';

interface MemoryReminderScheduler extends ReminderScheduler {
    isPermissionGranted: boolean;
    isForegroundDisplayEnabled: boolean;
    pendingReminders: Reminder[];
    deliveredReminders: Reminder[];
}

/** Records reminders and never delivers them. */
export function createMemoryReminderScheduler(isPermissionGranted = true): MemoryReminderScheduler {
    const scheduler: MemoryReminderScheduler = {
        isPermissionGranted,
        isForegroundDisplayEnabled: false,
        pendingReminders: [],
        deliveredReminders: [],
        hasPermission: async () => scheduler.isPermissionGranted,
        requestPermission: async () => scheduler.isPermissionGranted,
        listPendingReminderIds: async () => scheduler.pendingReminders.map(({ id }) => id),
        scheduleReminder: async (reminder) => void scheduler.pendingReminders.push(reminder),
        async cancelReminder(reminderId) {
            scheduler.pendingReminders = scheduler.pendingReminders.filter(
                ({ id }) => id !== reminderId,
            );
        },
        async dismissDeliveredReminders() {
            scheduler.deliveredReminders = [];
        },
        enableForegroundDisplay() {
            scheduler.isForegroundDisplayEnabled = true;
            return () => {
                scheduler.isForegroundDisplayEnabled = false;
            };
        },
    };
    return scheduler;
}

interface MemoryCalendarExporter extends CalendarExporter {
    isPermissionGranted: boolean;
    events: Map<string, CalendarEvent>;
}

/** Assigns sequential event ids, as Android does. */
export function createMemoryCalendarExporter(isPermissionGranted = true): MemoryCalendarExporter {
    const events = new Map<string, CalendarEvent>();
    let lastEventNumber = 0;
    const exporter: MemoryCalendarExporter = {
        isPermissionGranted,
        events,
        requestPermission: async () => exporter.isPermissionGranted,
        findEventNotes: async (eventId) => events.get(eventId)?.notes ?? null,
        async createEvent(event) {
            lastEventNumber += 1;
            events.set(String(lastEventNumber), event);
            return String(lastEventNumber);
        },
        async updateEvent(eventId, event) {
            events.set(eventId, { notes: '', ...events.get(eventId), ...event });
        },
        deleteEvent: async (eventId) => void events.delete(eventId),
    };
    return exporter;
}
