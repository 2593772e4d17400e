export type ScheduleServices = Record<never, never>;
