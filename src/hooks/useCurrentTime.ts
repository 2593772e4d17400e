import dayjs from 'dayjs';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';
import { toCalendarDate, type CalendarDate, type Timestamp } from '../utils/dates';

const POLL_INTERVAL_MS = 5_000;

function useClockValue(selectValue: (currentDate: Date) => string): string {
    const { appLifecycle, clock } = useServices();
    const subscribeToClock = useCallback(
        (onChange: () => void) => {
            const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
            const removeListener = appLifecycle.addListener(onChange);
            return () => {
                clearInterval(intervalId);
                removeListener();
            };
        },
        [appLifecycle],
    );
    return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getCurrentDate()));
}

/** Re-renders at midnight, and on resume if the date has changed. */
export function useToday(): CalendarDate {
    return useClockValue(toCalendarDate);
}

/** The current time truncated to the minute. */
export function useCurrentMinute(): Timestamp {
    return useClockValue((currentDate) => dayjs(currentDate).startOf('minute').toISOString());
}
