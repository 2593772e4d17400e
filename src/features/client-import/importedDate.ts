import { addDays, buildCalendarDate, type CalendarDate } from '../../utils/dates';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date under each order, or null where it does not exist. */
type DateCandidates = Record<DateOrder, CalendarDate | null>;

const MONTH_NAMES =
    'january february march april may june july august september october november december'.split(
        ' ',
    );
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_PATTERN = /(t|,? (at )?)\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b( of)?/;
/** Outlook's empty date, and the forms in which contact apps store a birthday without a year. */
const YEARLESS_PATTERN = /^([0\s/.:-]+|(-|0000|1604)-\d\d-\d\d)$/;

function splitDate(text: string): string[] {
    const dateText = text
        .normalize('NFKC')
        .toLowerCase()
        .replace(TIME_PATTERN, '')
        .replace(WEEKDAY_PATTERN, '')
        .replace(ORDINAL_PATTERN, '$1')
        .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    return dateText.match(/\d+|[a-z]+/g) ?? [];
}

/** Returns 1 to 12 for a month's name or abbreviation, and otherwise 0. */
function parseMonthName(token: string): number {
    return token.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(token)) + 1;
}

/** A two-digit `year` is the latest one that does not put the date after `today`. */
function buildDate(
    year: string,
    month: string,
    day: string,
    today: CalendarDate,
): CalendarDate | null {
    const monthNumber = parseMonthName(month) || Number(month);
    if (year.length !== 2) {
        return year.length === 4 ? buildCalendarDate(Number(year), monthNumber, Number(day)) : null;
    }
    const date = buildCalendarDate(2000 + Number(year), monthNumber, Number(day));
    return date !== null && date > today
        ? buildCalendarDate(1900 + Number(year), monthNumber, Number(day))
        : date;
}

/** True for an empty date and for a birthday without a year. Neither is an error. */
export function isYearlessDate(text: string): boolean {
    const tokens = splitDate(text);
    const isDayAndMonth =
        tokens.length === 2 &&
        tokens.every((token) => (parseMonthName(token) || Number(token)) <= 31);
    return isDayAndMonth || YEARLESS_PATTERN.test(text);
}

/** Reads numeric dates, English month names and spreadsheet serial numbers. Ignores a time. */
export function parseDateCandidates(text: string, today: CalendarDate): DateCandidates {
    if (/^\d{5}(\.\d+)?$/.test(text)) {
        const date = addDays(SPREADSHEET_EPOCH, Math.floor(Number(text)));
        return { dayFirst: date, monthFirst: date };
    }
    const tokens = splitDate(text);
    const [first = '', second = '', third = ''] = tokens.length === 3 ? tokens : [];
    if (first.length === 4 && parseMonthName(first) === 0) {
        const date = buildDate(first, second, third, today);
        return { dayFirst: date, monthFirst: date };
    }
    const dayFirst = buildDate(third, second, first, today);
    const monthFirst = buildDate(third, first, second, today);
    return tokens.some(parseMonthName)
        ? { dayFirst: dayFirst ?? monthFirst, monthFirst: dayFirst ?? monthFirst }
        : { dayFirst, monthFirst };
}

/**
 * Returns the order that fits every date in `texts`. If both fit with different results, or the
 * dates contradict each other, it returns a date with which to ask the user.
 */
export function detectDateOrder(
    texts: readonly string[],
    today: CalendarDate,
): { order: DateOrder } | { order: null; exampleText: string } {
    const requiredOrders = new Set<DateOrder>();
    let ambiguousText: string | undefined;
    let unambiguousText = '';
    for (const text of texts) {
        const { dayFirst, monthFirst } = parseDateCandidates(text, today);
        if (dayFirst === monthFirst) {
            continue;
        }
        if (dayFirst !== null && monthFirst !== null) {
            ambiguousText ??= text;
        } else {
            requiredOrders.add(dayFirst === null ? 'monthFirst' : 'dayFirst');
            unambiguousText = text;
        }
    }

    const [order = 'dayFirst'] = requiredOrders;
    const isUndecided =
        requiredOrders.size === 2 || (requiredOrders.size === 0 && ambiguousText !== undefined);
    return isUndecided ? { order: null, exampleText: ambiguousText ?? unambiguousText } : { order };
}
