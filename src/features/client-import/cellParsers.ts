import { addDays, type CalendarDate } from '../../utils/dates';
import {
    isValidBirthDate,
    isValidEmailAddress,
    isValidPhoneNumber,
    isValidRebookDays,
} from '../clients/clientFormSchema';
import { isYearlessDate, parseDateCandidates, type DateOrder } from './importedDate';

/** Returns undefined for invalid `text`, and null for valid `text` that holds no value. */
export type CellParser<Value> = (text: string) => Value | null | undefined;

/** Excludes a future date whose two-digit year was read as the previous century. */
const EARLIEST_VISIT_DATE = '1971-01-01';
/** Google Contacts joins several values in one cell with " ::: ". */
const VALUE_SEPARATOR_PATTERN = /\s*(?::::|;|\n)\s*/;
/** A spreadsheet has rounded the number, as in 4.47701E+11. */
const SCIENTIFIC_NOTATION_PATTERN = /^[\d.,]+e\+?\d+$/i;

export const parsePhoneCell: CellParser<string> = (text) =>
    text
        .split(VALUE_SEPARATOR_PATTERN)
        .find((phone) => isValidPhoneNumber(phone) && !SCIENTIFIC_NOTATION_PATTERN.test(phone));

export const parseEmailCell: CellParser<string> = (text) =>
    text
        .replaceAll(', ', ';')
        .split(VALUE_SEPARATOR_PATTERN)
        .map((email) => email.replace(/^.*<(.+)>$/, '$1').replace(/^mailto:/i, ''))
        .find(isValidEmailAddress);

export const parseRebookDaysCell: CellParser<number> = (text) =>
    isValidRebookDays(text) ? Number(text) : undefined;

export const parseArchivedCell: CellParser<boolean> = (text) => {
    if (/^(yes|y|true|1|archived|inactive)$/i.test(text)) {
        return true;
    }
    return /^(no|n|false|0|active)$/i.test(text) ? false : undefined;
};

export function createBirthDateParser(
    order: DateOrder,
    today: CalendarDate,
): CellParser<CalendarDate> {
    return (text) => {
        const date = parseDateCandidates(text, today)[order];
        if (date !== null && isValidBirthDate(date, today)) {
            return date;
        }
        return isYearlessDate(text) ? null : undefined;
    };
}

export function createVisitDateParser(
    order: DateOrder,
    today: CalendarDate,
): CellParser<CalendarDate> {
    const parseBirthDate = createBirthDateParser(order, today);
    return (text) => {
        const date = parseBirthDate(text);
        return date && date < EARLIEST_VISIT_DATE ? undefined : date;
    };
}

export function createDaysAgoParser(today: CalendarDate): CellParser<CalendarDate> {
    return (text) => (/^\d{1,4}$/.test(text) ? addDays(today, -Number(text)) : undefined);
}
