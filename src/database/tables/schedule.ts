import type { Timestamp } from '../../utils/dates';

export interface AppointmentTable {
    id: string;
    clientId: string;
    start: Timestamp;
    durationMin: number;
    status: 'booked' | 'done' | 'cancelled' | 'noShow';
    reminderMin: number | null;
    calendarEventId: string | null;
}

export interface ScheduleTables {
    appointment: AppointmentTable;
}
