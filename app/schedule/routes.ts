import type { CalendarDate } from '../../src/utils/dates';

export type ScheduleRoutes = {
    NewAppointment: { clientId?: string; date?: CalendarDate };
    EditAppointment: { appointmentId: string };
};
