import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { DeviceLocale } from '../services/system';
import type { CalendarDate, Timestamp } from './dates';
import { getNumericDateFormat, type NumericDateFormat } from './numericDate';

dayjs.extend(utc);

type DateValue = CalendarDate | Timestamp | Date;

/** English month and weekday names in the device's date order and hour cycle. */
export interface DateFormatter {
    numericDateFormat: NumericDateFormat;
    /** "12 Jan" */
    formatDayAndMonth(value: DateValue): string;
    /** "12 Jan 2027" */
    formatDate(value: DateValue): string;
    /** "12 Jan" in the year of `today`, otherwise "12 Jan 2026". */
    formatCompactDate(value: DateValue, today: CalendarDate): string;
    /** "Tuesday, 12 Jan", with the year unless it is the year of `today`. */
    formatWeekdayDate(value: DateValue, today: CalendarDate): string;
    /** "Tuesday, 12 January" */
    formatLongDate(value: DateValue): string;
    /** "13:15" or "1:15 PM" */
    formatTime(value: DateValue): string;
    /** "12 Jan 2027, 13:15" */
    formatDateTime(value: DateValue): string;
    /** "12 Jan 2027, 13:15 (UTC-08:00)", regardless of the device's current time zone. */
    formatDateTimeWithOffset(value: Timestamp, utcOffsetMinutes: number): string;
}

function getRegionalLanguageTag({ languageTag, regionCode }: DeviceLocale): string {
    const [languageCode = 'en'] = languageTag.split('-');
    return regionCode === null ? languageCode : `${languageCode}-${regionCode}`;
}

function createDateFormatter(locale: DeviceLocale): DateFormatter {
    const numericDateFormat = getNumericDateFormat(getRegionalLanguageTag(locale));
    const isDayFirst = numericDateFormat === 'DD/MM/YYYY';
    const dayAndMonthFormat = isDayFirst ? 'D MMM' : 'MMM D';
    const dateFormat = isDayFirst ? 'D MMM YYYY' : 'MMM D, YYYY';
    const longDateFormat = isDayFirst ? 'dddd, D MMMM' : 'dddd, MMMM D';
    const timeFormat = locale.uses24HourClock ? 'H:mm' : 'h:mm A';
    const dateTimeFormat = `${dateFormat}, ${timeFormat}`;

    function formatCompactDate(value: DateValue, today: CalendarDate): string {
        const date = dayjs(value);
        return date.format(date.year() === dayjs(today).year() ? dayAndMonthFormat : dateFormat);
    }

    return {
        numericDateFormat,
        formatDayAndMonth: (value) => dayjs(value).format(dayAndMonthFormat),
        formatDate: (value) => dayjs(value).format(dateFormat),
        formatCompactDate,
        formatWeekdayDate: (value, today) =>
            `${dayjs(value).format('dddd')}, ${formatCompactDate(value, today)}`,
        formatLongDate: (value) => dayjs(value).format(longDateFormat),
        formatTime: (value) => dayjs(value).format(timeFormat),
        formatDateTime: (value) => dayjs(value).format(dateTimeFormat),
        formatDateTimeWithOffset(value, utcOffsetMinutes) {
            // utcOffset() shifts through local time and is off by an hour near a DST change.
            const localTime = dayjs.utc(value).add(utcOffsetMinutes, 'minute');
            const offset = dayjs.utc(value).utcOffset(utcOffsetMinutes).format('Z');
            // A line can break after a hyphen, but not after a minus sign.
            return `${localTime.format(dateTimeFormat)} (UTC${offset.replace('-', '−')})`;
        },
    };
}

const formatterCache = new WeakMap<DeviceLocale, DateFormatter>();

export function getDateFormatter(locale: DeviceLocale): DateFormatter {
    const formatter = formatterCache.get(locale) ?? createDateFormatter(locale);
    formatterCache.set(locale, formatter);
    return formatter;
}
