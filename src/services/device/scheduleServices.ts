import type { ScheduleServices } from '../scheduleServices';
import { calendarExporter } from './calendarExporter';
import { DateTimePicker } from './DateTimePicker';
import { reminderScheduler } from './reminderScheduler';
import { smsComposer } from './smsComposer';

export function createDeviceScheduleServices(): ScheduleServices {
    return { calendarExporter, DateTimePicker, reminderScheduler, smsComposer };
}
