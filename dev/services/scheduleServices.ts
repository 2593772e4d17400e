import type { ScheduleServices } from '../../src/services/scheduleServices';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createMemoryCalendarExporter, createMemoryReminderScheduler } from './memorySchedule';
import type { PreviewEnvironment } from './previewEnvironment';

export function createPreviewScheduleServices({ options }: PreviewEnvironment): ScheduleServices {
    const { deniedPermissions, unavailableServices } = options;
    return {
        calendarExporter: createMemoryCalendarExporter(!deniedPermissions.includes('calendar')),
        DateTimePicker: BrowserTimePicker,
        reminderScheduler: createMemoryReminderScheduler(
            !deniedPermissions.includes('notifications'),
        ),
        smsComposer: {
            async openComposer(phoneNumbers, message) {
                if (unavailableServices.includes('sms')) {
                    return 'unavailable';
                }
                window.alert(
                    `A device opens its message composer here.\n\nTo: ${phoneNumbers.join()}\n${message}`,
                );
                return 'opened';
            },
        },
    };
}
