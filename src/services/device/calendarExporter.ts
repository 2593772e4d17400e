import {
    EntityTypes,
    ExpoCalendarEvent,
    getCalendars,
    getDefaultCalendarSync,
    requestCalendarPermissions,
    type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarExporter } from '../scheduleServices';

async function findWritableCalendar(): Promise<ExpoCalendar | undefined> {
    // Without an entity type, iOS also requires access to Reminders.
    const calendars = await getCalendars(EntityTypes.EVENT);
    const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
    if (Platform.OS === 'ios' && writableCalendars.length > 0) {
        return getDefaultCalendarSync();
    }
    return (
        writableCalendars.find((calendar) => calendar.isPrimary && calendar.isVisible) ??
        writableCalendars[0]
    );
}

export const calendarExporter: CalendarExporter = {
    // Write-only access cannot update or delete an event, so this requests full access.
    requestPermission: async () => (await requestCalendarPermissions(false)).granted,

    // A missing event rejects with ERR_EVENT_NOT_FOUND on iOS and an uncoded TypeError on Android.
    findEventNotes: (eventId) =>
        ExpoCalendarEvent.get(eventId).then(
            (event) => event.notes ?? '',
            () => null,
        ),

    async createEvent(event) {
        const calendar = await findWritableCalendar();
        return calendar ? (await calendar.createEvent(event)).id : null;
    },

    updateEvent: async (eventId, event) => (await ExpoCalendarEvent.get(eventId)).update(event),
    deleteEvent: async (eventId) => (await ExpoCalendarEvent.get(eventId)).delete(),
};
