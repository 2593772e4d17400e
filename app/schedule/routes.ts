export type ScheduleRoutes = {
    NewAppointment: { clientId?: string; date?: string };
};
