import dayjs from 'dayjs';

import { buildCalendarDate, type CalendarDate } from './dates';

/** A dayjs format, also shown to the user as the placeholder of a date field. */
export type NumericDateFormat = 'DD/MM/YYYY' | 'MM/DD/YYYY' | 'YYYY/MM/DD';

export function getNumericDateFormat(languageTag: string): NumericDateFormat {
    const sample = new Intl.DateTimeFormat(`${languageTag}-u-ca-gregory-nu-latn`, {
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
    }).format(new Date(2033, 10, 22));
    const monthIndex = sample.indexOf('11');
    if (sample.indexOf('33') < monthIndex) {
        return 'YYYY/MM/DD';
    }
    return monthIndex < sample.indexOf('22') ? 'MM/DD/YYYY' : 'DD/MM/YYYY';
}

export function formatNumericDate(date: CalendarDate, format: NumericDateFormat): string {
    return dayjs(date).format(format);
}

/** Accepts any separator. Returns null unless the date exists and its year has four digits. */
export function parseNumericDate(text: string, format: NumericDateFormat): CalendarDate | null {
    const parts = text.match(/\d+/g) ?? [];
    const tokens = (parts[0]?.length === 4 ? 'YYYY/MM/DD' : format).split('/');
    const [year, month, day] = ['YYYY', 'MM', 'DD'].map((token) => parts[tokens.indexOf(token)]);
    if (parts.length !== 3 || year?.length !== 4) {
        return null;
    }
    return buildCalendarDate(Number(year), Number(month), Number(day));
}
