import dayjs from 'dayjs';
import { unparse } from 'papaparse';

import type { ExportLookups } from './exportRepository';
import type { ExportRecord } from './exportTables';

const LINE_BREAK = '\r\n';
/** Excel reads a file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Text that a spreadsheet would evaluate, or convert to a number with fewer digits. */
const UNSAFE_CELL_PATTERN = /^[=+\-@\t\r]|^0\d+$|^\d{12,}$/;

export function splitCamelCase(name: string, separator: string): string {
    return name.replace(/[A-Z]/g, (letter) => `${separator}${letter.toLowerCase()}`);
}

/** "insuranceMemberId" becomes "Insurance member ID", and "feeCents" becomes "Fee". */
function formatHeader(key: string): string {
    return splitCamelCase(key, ' ')
        .replace(/ cents$/, '')
        .replace(/file id$/, 'file')
        .replace(/\b(id|cpt|npi)\b|^./g, (text) => text.toUpperCase())
        .replace(/^Dob$/, 'Date of birth');
}

/** The suffix of `key` identifies timestamps, amounts and file references. */
function formatCell(key: string, value: unknown, { files }: ExportLookups): unknown {
    if (value === null || value === undefined) {
        return '';
    }
    if (typeof value === 'boolean') {
        return value ? 'Yes' : 'No';
    }
    if (typeof value === 'number') {
        return key.endsWith('Cents') ? value / 100 : value;
    }
    if (typeof value === 'string') {
        if (key.endsWith('At') || key === 'start') {
            return dayjs(value).format('YYYY-MM-DD HH:mm:ss');
        }
        return key === 'fileId' || key.endsWith('FileId') ? files.get(value)?.path : value;
    }
    const isTextList = Array.isArray(value) && value.every((item) => typeof item === 'string');
    return isTextList ? value.join('; ') : JSON.stringify(value);
}

function formatLines(rows: unknown[][]): string {
    return unparse(rows, { newline: LINE_BREAK, escapeFormulae: UNSAFE_CELL_PATTERN }) + LINE_BREAK;
}

export function formatCsvHeader(keys: readonly string[]): string {
    return BYTE_ORDER_MARK + formatLines([keys.map(formatHeader)]);
}

export function formatCsvRecords(
    keys: readonly string[],
    records: readonly ExportRecord[],
    lookups: ExportLookups,
): string {
    return formatLines(
        records.map((record) => keys.map((key) => formatCell(key, record[key], lookups))),
    );
}
