import dayjs from 'dayjs';

import { addDays, toCalendarDate, type CalendarDate, type Timestamp } from '../../utils/dates';
import type { TimeSlot } from './appointment';

/** Local time as `HH:mm`. */
export type TimeOfDay = string;

/** Includes `start` and excludes `end`. */
export interface TimeRange {
    start: Timestamp;
    end: Timestamp;
}

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Covers `dayCount` local days, which last 23 or 25 hours at a daylight-saving change. */
export function getDayRange(firstDate: CalendarDate, dayCount = 1): TimeRange {
    return {
        start: dayjs(firstDate).toISOString(),
        end: dayjs(addDays(firstDate, dayCount)).toISOString(),
    };
}

export function getMonthRange(date: CalendarDate): TimeRange {
    const firstDay = dayjs(date).startOf('month');
    return getDayRange(toCalendarDate(firstDay.toDate()), firstDay.daysInMonth());
}

/** `firstWeekdayIndex` 0 is Sunday. */
export function getWeekStart(date: CalendarDate, firstWeekdayIndex: number): CalendarDate {
    const dayOffset = (dayjs(date).day() - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return addDays(date, -dayOffset);
}

export function toTimeOfDay(instant: Date | Timestamp): TimeOfDay {
    return dayjs(instant).format('HH:mm');
}

/** A time that a daylight-saving change skips resolves to the time one hour later. */
export function buildTimestamp(date: CalendarDate, time: TimeOfDay): Timestamp {
    return dayjs(`${date}T${time}`).toISOString();
}

export function addMinutes(timestamp: Timestamp, minuteCount: number): Timestamp {
    return dayjs(timestamp).add(minuteCount, 'minute').toISOString();
}

export function getSlotEnd({ start, durationMin }: TimeSlot): Timestamp {
    return addMinutes(start, durationMin);
}

/** Keeps the local time of day, also across a daylight-saving change. */
function addLocalDays(start: Timestamp, dayCount: number): Timestamp {
    return buildTimestamp(addDays(toCalendarDate(start), dayCount), toTimeOfDay(start));
}

export function listWeeklyStarts(firstStart: Timestamp, visitCount: number): Timestamp[] {
    return Array.from({ length: visitCount }, (_, weekIndex) =>
        addLocalDays(firstStart, weekIndex * DAYS_PER_WEEK),
    );
}

/** Adds the smallest positive multiple of `intervalDays` that gives a time after `now`. */
export function calculateRebookStart(
    start: Timestamp,
    intervalDays: number,
    now: Timestamp,
): Timestamp {
    const elapsedDays = dayjs(toCalendarDate(now)).diff(toCalendarDate(start), 'day');
    const dayCount = Math.max(1, Math.ceil(elapsedDays / intervalDays)) * intervalDays;
    const rebookStart = addLocalDays(start, dayCount);
    return rebookStart > now ? rebookStart : addLocalDays(start, dayCount + intervalDays);
}
