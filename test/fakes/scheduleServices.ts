import { createElement } from 'react';

import {
    createMemoryCalendarExporter,
    createMemoryReminderScheduler,
} from '../../dev/services/memorySchedule';
import type { DateTimePickerProps } from '../../src/services/scheduleServices';

/** Tests select a time by firing its "confirm" event. */
function FakeDateTimePicker(pickerProps: DateTimePickerProps) {
    return createElement('DateTimePicker', { ...pickerProps, 'aria-label': pickerProps.title });
}

function createFakeSmsComposer() {
    const composer = {
        isAvailable: true,
        composedMessages: [] as { phoneNumbers: string[]; message: string }[],
        async openComposer(phoneNumbers: string[], message: string) {
            if (!composer.isAvailable) {
                return 'unavailable' as const;
            }
            composer.composedMessages.push({ phoneNumbers, message });
            return 'opened' as const;
        },
    };
    return composer;
}

export function createFakeScheduleServices() {
    return {
        calendarExporter: createMemoryCalendarExporter(),
        DateTimePicker: FakeDateTimePicker,
        reminderScheduler: createMemoryReminderScheduler(),
        smsComposer: createFakeSmsComposer(),
    };
}
