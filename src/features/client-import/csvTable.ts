export interface CsvRow {
    /** The row's number in a spreadsheet, starting at 1. */
    rowNumber: number;
    /** Raw text. Read it with `getCellText`. */
    cells: string[];
}

export interface CsvTable {
    /** The recognised header, or else the first row of the file. */
    firstRow: CsvRow;
    /** The non-empty rows after `firstRow`. */
    remainingRows: CsvRow[];
    isHeaderRecognized: boolean;
}

/** Control characters other than tab and line feed, direction marks and zero-width spaces. */
const INVISIBLE_PATTERN = /[\0-\x08\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
/** The apostrophe with which an export stops a spreadsheet from evaluating a cell. */
const TEXT_PREFIX_PATTERN = /^'(?=[=+@\d-])/;
/** `="0412"`, or quotes that the CSV parser kept because a space preceded them. */
const QUOTED_TEXT_PATTERN = /^=?"([^"]*)"$/;
/** An integer as a spreadsheet formats it: "14.0" or "5,035,550,142". */
const FORMATTED_INTEGER_PATTERN = /^(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?$/;

export function getCellText({ cells }: CsvRow, columnIndex: number): string {
    const text = cells[columnIndex];
    if (!text) {
        return '';
    }
    return text
        .normalize('NFC')
        .replace(INVISIBLE_PATTERN, '')
        .replace(/[^\S\n]+/g, ' ')
        .trim()
        .replace(TEXT_PREFIX_PATTERN, '')
        .replace(QUOTED_TEXT_PATTERN, '$1')
        .replace(FORMATTED_INTEGER_PATTERN, (_match, digits: string) => digits.replaceAll(',', ''));
}

export function isFilledCell(cell: string): boolean {
    return cell.trim() !== '';
}
