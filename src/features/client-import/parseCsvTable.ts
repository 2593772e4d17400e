import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import Papa from 'papaparse';

import { i18n } from '../../i18n/i18n';
import { UserFacingError } from '../../utils/UserFacingError';
import { detectColumnMapping, hasNameColumn, listMappedFields } from './columnMapping';
import { isFilledCell, type CsvRow, type CsvTable } from './csvTable';

const MAX_ROW_COUNT = 50_000;
const HEADER_SEARCH_ROW_COUNT = 25;
const SAMPLE_LENGTH = 1_024;
const DELIMITERS = [',', ';', '\t', '|'];

/** A zip (xlsx, ods, numbers), an OLE file (xls), or HTML or XML saved as xls. */
const WORKBOOK_PATTERN = /^(PK\x03\x04|ÐÏ\x11|\s*<(\?xml|!doctype|html|table))/i;
const OTHER_FORMAT_PATTERN = /^(%PDF|BEGIN:VCARD|\s*[[{]\s*["{\\])|[\x01-\x08]/;

/** A byte order mark overrides the encoding argument; that is how UTF-16 is read. */
function decodeText(bytes: Uint8Array): string {
    return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

/** The number of fields that `cells` name, or 0 if the row could as well be data. */
function scoreHeader(cells: readonly string[]): number {
    const mapping = detectColumnMapping(cells);
    const fieldCount = listMappedFields(mapping).length;
    return hasNameColumn(mapping) || fieldCount > 1 ? fieldCount : 0;
}

/** Finds the delimiter and the row that give the most known column names. */
function findHeader(text: string): { delimiter: string; rowNumber: number } | undefined {
    return DELIMITERS.flatMap((delimiter) => {
        const { data } = Papa.parse<string[]>(text, {
            delimiter,
            preview: HEADER_SEARCH_ROW_COUNT,
        });
        return data.map((cells, index) => ({
            delimiter,
            rowNumber: index + 1,
            score: scoreHeader(cells),
        }));
    })
        .filter(({ score }) => score > 0)
        .sort((first, second) => second.score - first.score)[0];
}

/** Returns the non-empty rows from `firstRowNumber` on. Papa guesses an undefined `delimiter`. */
function parseRows(text: string, delimiter: string | undefined, firstRowNumber: number): CsvRow[] {
    const rows: CsvRow[] = [];
    let rowNumber = 0;
    Papa.parse<string[]>(text, {
        delimiter,
        step({ data: cells, errors }) {
            rowNumber += 1;
            // After an unbalanced quote, the following rows would become part of one cell.
            if (errors.some((error) => error.type === 'Quotes')) {
                throw new UserFacingError(i18n.t('clientImport:errors.quotes', { rowNumber }));
            }
            if (rowNumber >= firstRowNumber && cells.some(isFilledCell)) {
                rows.push({ rowNumber, cells });
            }
            if (rows.length - 1 > MAX_ROW_COUNT) {
                const message = i18n.t('clientImport:errors.tooManyRows', { max: MAX_ROW_COUNT });
                throw new UserFacingError(message);
            }
        },
    });
    return rows;
}

/** Throws a UserFacingError if `bytes` is not a readable CSV file. */
export function parseCsvTable(bytes: Uint8Array): CsvTable {
    const text = decodeText(bytes).replace(/\r\n?/g, '\n').trimEnd();
    const textStart = text.slice(0, SAMPLE_LENGTH);
    if (WORKBOOK_PATTERN.test(textStart)) {
        throw new UserFacingError(i18n.t('clientImport:errors.workbook'));
    }
    if (OTHER_FORMAT_PATTERN.test(textStart)) {
        throw new UserFacingError(i18n.t('clientImport:errors.notCsv'));
    }
    if (textStart.includes('\0')) {
        throw new UserFacingError(i18n.t('clientImport:errors.encoding'));
    }

    const header = findHeader(text);
    const [firstRow, ...remainingRows] = parseRows(text, header?.delimiter, header?.rowNumber ?? 1);
    if (firstRow === undefined || (header !== undefined && remainingRows.length === 0)) {
        throw new UserFacingError(i18n.t('clientImport:errors.noRows'));
    }
    return { firstRow, remainingRows, isHeaderRecognized: header !== undefined };
}
