import type { CalendarDate } from '../../src/utils/dates';

export type TodayListName = 'drafts' | 'visitsWithoutNote' | 'dueClients';

export type ScheduleRoutes = {
    NewAppointment: { clientId?: string; date?: CalendarDate };
    EditAppointment: { appointmentId: string };
    /** Every item of a section that Today truncates. */
    TodayList: { listName: TodayListName };
};
