import { i18n } from '../../i18n/i18n';
import type { CalendarDate } from '../../utils/dates';
import { truncateText } from '../../utils/text';
import { TEXT_LIMITS } from '../../utils/textLimits';
import { formatClientName, parseFullName, type Client, type ClientName } from '../clients/client';
import {
    createBirthDateParser,
    createDaysAgoParser,
    createVisitDateParser,
    parseArchivedCell,
    parseEmailCell,
    parsePhoneCell,
    parseRebookDaysCell,
    type CellParser,
} from './cellParsers';
import { MULTI_COLUMN_MODES, type ColumnMapping, type ImportField } from './columnMapping';
import { getCellText, isFilledCell, type CsvRow } from './csvTable';
import type { DateOrder } from './importedDate';

const MAX_QUOTED_LENGTH = 40;

const EMPTY_VALUE_PATTERN = /^([-–—?.]*|#?n\/?a|nan|none|null|\\n|unknown|never|no e-?mail)$/i;
/** Narrower than EMPTY_VALUE_PATTERN, because Na, Nan and Null are names. */
const EMPTY_NAME_PATTERN = /^([-–—?.]+|#?[nN]\/[aA]|NULL|\\N)$/;
const TOTAL_LABEL_PATTERN = /^(grand |sub)?totals?\b/i;
/** A comment, a count or label, a separator line, a sentence, or a report's last line. */
const REPORT_TEXT_PATTERN =
    /^[#*]|[\d:]|^\P{L}+$|^(\S+ ){6}|^(end of|exported|generated|printed)\b/iu;

export type ImportedClient = Omit<Client, 'id' | 'createdAt' | 'updatedAt'>;

export interface RowFormat {
    mapping: ColumnMapping;
    columnCount: number;
    dateOrder: DateOrder;
    today: CalendarDate;
}

interface ParsedRow {
    name: string;
    /** Null if the row is unusable. Otherwise, each invalid field is null. */
    client: ImportedClient | null;
    errorMessages: string[];
}

function readName(row: CsvRow, mapping: ColumnMapping): ClientName {
    function readPart([columnIndex = -1]: number[]): string {
        return getCellText(row, columnIndex).replace(EMPTY_NAME_PATTERN, '').replace(/\s+/g, ' ');
    }

    const name = { firstName: readPart(mapping.firstName), lastName: readPart(mapping.lastName) };
    const fullName = readPart(mapping.fullName);
    const hasSeparateParts =
        mapping.firstName.length > 0 &&
        mapping.lastName.length > 0 &&
        formatClientName(name) !== '';
    return hasSeparateParts || fullName === '' ? name : parseFullName(fullName);
}

function findRowError({ cells }: CsvRow, name: string, columnCount: number): string | null {
    if (name === '') {
        return i18n.t('clientImport:reasons.noName');
    }
    if (name.length > TEXT_LIMITS.line) {
        return i18n.t('clientImport:reasons.nameTooLong', { max: TEXT_LIMITS.line });
    }
    if (cells.slice(columnCount).some(isFilledCell)) {
        return i18n.t('clientImport:reasons.extraCells');
    }
    const isReportText =
        TOTAL_LABEL_PATTERN.test(name) ||
        (REPORT_TEXT_PATTERN.test(name) && cells.filter(isFilledCell).length === 1);
    return isReportText ? i18n.t('clientImport:reasons.notClient') : null;
}

function describeInvalidValue(field: ImportField, text: string, maxLength: number): string {
    const label = i18n.t(`clientImport:fields.${field}`);
    if (text.length > maxLength) {
        return i18n.t('clientImport:reasons.valueTooLong', { label, max: maxLength });
    }
    const excerpt = truncateText(text, MAX_QUOTED_LENGTH);
    return i18n.t('clientImport:reasons.invalidValue', { label, text: excerpt });
}

export function parseClientRow(
    row: CsvRow,
    { mapping, columnCount, dateOrder, today }: RowFormat,
): ParsedRow {
    const clientName = readName(row, mapping);
    const name = formatClientName(clientName);
    const rowError = findRowError(row, name, columnCount);
    if (rowError !== null) {
        return { name: name.slice(0, TEXT_LIMITS.line), client: null, errorMessages: [rowError] };
    }

    const errorMessages: string[] = [];
    function readField<Value>(field: ImportField, parseCell: CellParser<Value>): Value | null {
        const texts = mapping[field]
            .map((columnIndex) => getCellText(row, columnIndex))
            .filter((text) => !EMPTY_VALUE_PATTERN.test(text));
        if (texts.length === 0) {
            return null;
        }
        const isJoined = MULTI_COLUMN_MODES[field] === 'joined';
        const maxLength = isJoined ? TEXT_LIMITS.paragraph : TEXT_LIMITS.line;
        const value = (isJoined ? [texts.join(', ')] : texts)
            .filter((text) => text.length <= maxLength)
            .map(parseCell)
            .find((candidate) => candidate !== undefined);
        if (value === undefined) {
            errorMessages.push(describeInvalidValue(field, texts.join(', '), maxLength));
        }
        return value ?? null;
    }

    const client = {
        ...clientName,
        dob: readField('dob', createBirthDateParser(dateOrder, today)),
        phone: readField('phone', parsePhoneCell),
        email: readField('email', parseEmailCell),
        address: readField('address', String),
        emergencyContact: readField('emergencyContact', String),
        insuranceMemberId: readField('insuranceMemberId', String),
        alert: readField('alert', String),
        rebookDays: readField('rebookDays', parseRebookDaysCell),
        importedLastVisitDate:
            readField('lastVisit', createVisitDateParser(dateOrder, today)) ??
            readField('daysSinceLastVisit', createDaysAgoParser(today)),
        isArchived: readField('archived', parseArchivedCell) ?? false,
    };
    return { name, client, errorMessages };
}
