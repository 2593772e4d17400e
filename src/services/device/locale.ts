import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '../system';

export function getDeviceLocale(): DeviceLocale {
    const [{ languageTag, regionCode, currencyCode }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
        languageTag,
        regionCode,
        currencyCode,
        uses24HourClock: uses24hourClock ?? false,
        firstWeekdayIndex: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
}
