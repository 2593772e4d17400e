import { i18n } from '../../i18n/i18n';
import type { CalendarDate } from '../../utils/dates';
import { TEXT_LIMITS } from '../../utils/textLimits';
import { detectColumnMapping, hasNameColumn, type ColumnMapping } from './columnMapping';
import { getCellText, type CsvRow, type CsvTable } from './csvTable';
import { createDuplicateIndex, type ComparableClient } from './duplicateIndex';
import { detectDateOrder, type DateOrder } from './importedDate';
import { parseClientRow, type ImportedClient, type RowFormat } from './parseClientRow';

/** The choices that the user can change before importing. */
export interface ImportOptions {
    mapping: ColumnMapping;
    hasHeader: boolean;
    /** Used only if the dates in the file do not determine the order. */
    dateOrder: DateOrder | null;
    /** Imports a row without its invalid fields, instead of rejecting it. */
    omitsInvalidValues: boolean;
}

export interface RowReport {
    rowNumber: number;
    name: string;
    /** Why the row, or one of its values, is not imported. */
    reasons: string[];
}

export interface AcceptedRow extends RowReport {
    client: ImportedClient;
}

interface ClassifiedRows {
    accepted: AcceptedRow[];
    duplicates: RowReport[];
    rejected: RowReport[];
    hasInvalidValues: boolean;
}

export interface ImportPlan extends ClassifiedRows {
    /** A date from the file, if the user has to choose `dateOrder`. */
    ambiguousDateText: string | null;
    /** False while the name column or the date order is undecided. No row is classified then. */
    isComplete: boolean;
}

export function getDefaultImportOptions({ firstRow, isHeaderRecognized }: CsvTable): ImportOptions {
    const containsContactData = firstRow.cells.some((cell) => /@|\d{3}/.test(cell));
    return {
        mapping: detectColumnMapping(firstRow.cells),
        hasHeader: isHeaderRecognized || !containsContactData,
        dateOrder: null,
        omitsInvalidValues: false,
    };
}

/** Excludes repetitions of the header, which concatenated exports contain. */
export function listDataRows({ firstRow, remainingRows }: CsvTable, hasHeader: boolean): CsvRow[] {
    return hasHeader
        ? remainingRows.filter(({ cells }) =>
              cells.some((cell, index) => cell.trim() !== firstRow.cells[index]?.trim()),
          )
        : [firstRow, ...remainingRows];
}

/** Keeps each distinct line of both alerts: either may name an allergy. */
function mergeAlerts(first: string | null, second: string | null): string | null {
    if (first === null || second === null) {
        return first ?? second;
    }
    const lines = new Set([...first.split('\n'), ...second.split('\n')]);
    return [...lines].join('\n').slice(0, TEXT_LIMITS.paragraph);
}

/** `duplicate` supplies the fields that are null in `client`, and adds to its alert. */
function mergeClients(client: ImportedClient, duplicate: ImportedClient): ImportedClient {
    const presentFields = Object.entries(client).filter(([, value]) => value !== null);
    return {
        ...duplicate,
        ...Object.fromEntries(presentFields),
        alert: mergeAlerts(client.alert, duplicate.alert),
    };
}

function classifyRows(
    rows: readonly CsvRow[],
    format: RowFormat,
    omitsInvalidValues: boolean,
    existingClients: readonly ComparableClient[],
): ClassifiedRows {
    const existingIndex = createDuplicateIndex();
    existingClients.forEach((client) => existingIndex.addEntry({ client }));
    const acceptedIndex = createDuplicateIndex<AcceptedRow>();
    const result: ClassifiedRows = {
        accepted: [],
        duplicates: [],
        rejected: [],
        hasInvalidValues: false,
    };

    for (const row of rows) {
        const { name, client, errorMessages } = parseClientRow(row, format);
        const report = { rowNumber: row.rowNumber, name, reasons: errorMessages };
        result.hasInvalidValues ||= client !== null && errorMessages.length > 0;
        if (client !== null && existingIndex.findDuplicate(client)) {
            // An invalid value can be the one that distinguishes this row from the existing client.
            const reasons = [i18n.t('clientImport:reasons.exists'), ...errorMessages];
            result.duplicates.push({ ...report, reasons });
            continue;
        }
        if (client === null || (errorMessages.length > 0 && !omitsInvalidValues)) {
            result.rejected.push(report);
            continue;
        }
        const earlierRow = acceptedIndex.findDuplicate(client);
        if (earlierRow === undefined) {
            const acceptedRow = { ...report, client };
            acceptedIndex.addEntry(acceptedRow);
            result.accepted.push(acceptedRow);
        } else {
            const { rowNumber } = earlierRow;
            const reason = i18n.t('clientImport:reasons.repeated', { rowNumber });
            earlierRow.client = mergeClients(earlierRow.client, client);
            acceptedIndex.addEntry(earlierRow);
            result.duplicates.push({ ...report, reasons: [reason] });
        }
    }
    return result;
}

/** Decides what an import of `table` would do. It writes nothing. */
export function buildImportPlan(
    table: CsvTable,
    options: ImportOptions,
    existingClients: readonly ComparableClient[],
    today: CalendarDate,
): ImportPlan {
    const { mapping, hasHeader, omitsInvalidValues } = options;
    const rows = listDataRows(table, hasHeader);
    const dateTexts = [...mapping.dob, ...mapping.lastVisit].flatMap((columnIndex) =>
        rows.map((row) => getCellText(row, columnIndex)),
    );
    const detection = detectDateOrder(dateTexts, today);
    const ambiguousDateText = detection.order === null ? detection.exampleText : null;
    const dateOrder = detection.order ?? options.dateOrder;

    if (!hasNameColumn(mapping) || dateOrder === null) {
        return {
            accepted: [],
            duplicates: [],
            rejected: [],
            hasInvalidValues: false,
            ambiguousDateText,
            isComplete: false,
        };
    }
    const columnCount = hasHeader ? table.firstRow.cells.length : Infinity;
    const format = { mapping, columnCount, dateOrder, today };
    return {
        ...classifyRows(rows, format, omitsInvalidValues, existingClients),
        ambiguousDateText,
        isComplete: true,
    };
}
