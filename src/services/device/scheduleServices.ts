import type { ScheduleServices } from '../scheduleServices';

export function createDeviceScheduleServices(): ScheduleServices {
    return {};
}
