import { i18n } from '../../i18n/i18n';
import { getCellText, type CsvTable } from './csvTable';
import { listDataRows } from './importPlan';

const SAMPLE_ROW_COUNT = 500;
const MAX_LABEL_LENGTH = 60;

export interface CsvColumn {
    index: number;
    label: string;
    /** The first value in the column, or an empty string. */
    sampleText: string;
}

function toLabel(text: string): string {
    return text.replaceAll('\n', ' ').slice(0, MAX_LABEL_LENGTH);
}

export function listColumns(table: CsvTable, hasHeader: boolean): CsvColumn[] {
    const { firstRow } = table;
    const remainingRows = table.remainingRows.slice(0, SAMPLE_ROW_COUNT);
    const rows = listDataRows({ ...table, remainingRows }, hasHeader);
    const columnCount = Math.max(...(hasHeader ? [firstRow] : rows).map((row) => row.cells.length));

    return Array.from({ length: columnCount }, (_, index) => {
        const header = hasHeader ? toLabel(getCellText(firstRow, index)) : '';
        const sampleRow = rows.find((row) => getCellText(row, index) !== '');
        return {
            index,
            label: header || i18n.t('clientImport:columns.number', { columnNumber: index + 1 }),
            sampleText: sampleRow ? toLabel(getCellText(sampleRow, index)) : '',
        };
    });
}
