import type { AppointmentTable } from '../../database/tables/schedule';

export type Appointment = AppointmentTable;

export type AppointmentStatus = Appointment['status'];

export type TimeSlot = Pick<Appointment, 'start' | 'durationMin'>;

export type NewAppointment = TimeSlot & Pick<Appointment, 'clientId' | 'reminderMin'>;

/** `visitCount` appointments one week apart, the first at `start`. */
export interface Booking extends NewAppointment {
    visitCount: number;
}

export const APPOINTMENT_STATUSES = ['booked', 'done', 'noShow', 'cancelled'] as const;

/** The statuses of a visit that took place or is expected to. */
export const ACTIVE_STATUSES: readonly AppointmentStatus[] = ['booked', 'done'];

export const MAX_DURATION_MIN = 480;
