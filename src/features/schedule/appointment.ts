import type { AppointmentTable } from '../../database/tables/schedule';

export type Appointment = AppointmentTable;

export type AppointmentStatus = Appointment['status'];

export type TimeSlot = Pick<Appointment, 'start' | 'durationMin'>;

export type NewAppointment = TimeSlot & Pick<Appointment, 'clientId' | 'reminderMin'>;

/** The statuses of a visit that took place or is expected to. */
export const ACTIVE_STATUSES: readonly AppointmentStatus[] = ['booked', 'done'];

export const DEFAULT_DURATION_MIN = 60;
