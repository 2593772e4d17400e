import dayjs from 'dayjs';

import type { Clock } from '../services/system';

/** `YYYY-MM-DD` in the device's time zone. It never passes through UTC. */
export type CalendarDate = string;

/** An instant in the format of `Date.prototype.toISOString`. */
export type Timestamp = string;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
    return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

export function getToday(clock: Clock): CalendarDate {
    return toCalendarDate(clock.getCurrentDate());
}

export function getTimestamp(clock: Clock): Timestamp {
    return clock.getCurrentDate().toISOString();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
    return dayjs(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

export function calculateAge(birthDate: CalendarDate, today: CalendarDate): number {
    return dayjs(today).diff(birthDate, 'year');
}

/** Returns null if the date does not exist. `month` starts at 1. */
export function buildCalendarDate(year: number, month: number, day: number): CalendarDate | null {
    const date = new Date(year, month - 1, day);
    const exists =
        date.getFullYear() === year && date.getMonth() === month - 1 && date.getDate() === day;
    return exists ? toCalendarDate(date) : null;
}
