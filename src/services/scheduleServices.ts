import type { ComponentType } from 'react';

export interface Reminder {
    id: string;
    title: string;
    body: string;
    triggerDate: Date;
}

/** Local notifications. Tapping one opens the app and never navigates. */
export interface ReminderScheduler {
    hasPermission(): Promise<boolean>;
    /** Prompts only if the system still allows it. Resolves to true if permission is granted. */
    requestPermission(): Promise<boolean>;
    listPendingReminderIds(): Promise<string[]>;
    /** `triggerDate` must be in the future. */
    scheduleReminder(reminder: Reminder): Promise<void>;
    cancelReminder(reminderId: string): Promise<void>;
    dismissDeliveredReminders(): Promise<void>;
    /** Reminders appear in the foreground only until the returned function is called. */
    enableForegroundDisplay(): () => void;
}

export interface CalendarEvent {
    title: string;
    notes: string;
    startDate: Date;
    endDate: Date;
}

/** Every method except `requestPermission` requires the permission. */
export interface CalendarExporter {
    requestPermission(): Promise<boolean>;
    /** Resolves to null if the event does not exist. */
    findEventNotes(eventId: string): Promise<string | null>;
    /** Resolves to the event's id, or to null if the device has no writable calendar. */
    createEvent(event: CalendarEvent): Promise<string | null>;
    updateEvent(eventId: string, event: Omit<CalendarEvent, 'notes'>): Promise<void>;
    deleteEvent(eventId: string): Promise<void>;
}

export interface SmsComposer {
    /** Does not report whether the user sent the message. */
    openComposer(phoneNumbers: string[], message: string): Promise<'opened' | 'unavailable'>;
}

export interface DateTimePickerProps {
    title: string;
    value: Date;
    /** Receives `value` with the selected time of day. */
    onConfirm: (value: Date) => void;
    onCancel: () => void;
}

export interface ScheduleServices {
    calendarExporter: CalendarExporter;
    /** The system's time picker. Open while mounted. */
    DateTimePicker: ComponentType<DateTimePickerProps>;
    reminderScheduler: ReminderScheduler;
    smsComposer: SmsComposer;
}
