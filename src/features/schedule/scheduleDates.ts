import dayjs from 'dayjs';

import { addDays, type CalendarDate, type Timestamp } from '../../utils/dates';

/** Includes `start` and excludes `end`. */
export interface TimeRange {
    start: Timestamp;
    end: Timestamp;
}

/** Covers `dayCount` local days, which last 23 or 25 hours at a daylight-saving change. */
export function getDayRange(firstDate: CalendarDate, dayCount = 1): TimeRange {
    return {
        start: dayjs(firstDate).toISOString(),
        end: dayjs(addDays(firstDate, dayCount)).toISOString(),
    };
}
