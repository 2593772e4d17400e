import type { Selectable } from 'kysely';

import type { Schema } from '../../database/schema';

export type TableName = keyof Schema;

export type TableRow<Name extends TableName> = Selectable<Schema[Name]>;

interface ExportTable<Name extends TableName> {
    /** The property in the JSON export and, in kebab case, the name of the CSV file. */
    exportName: string;
    /** Text columns that the export contains as parsed JSON. */
    jsonColumns?: (keyof Schema[Name] & string)[];
    /** Keys and derived columns. */
    omittedColumns?: (keyof Schema[Name] & string)[];
}

export const EXPORT_TABLES: { [Name in TableName]: ExportTable<Name> } = {
    client: { exportName: 'clients', omittedColumns: ['normalizedName', 'phoneDigits'] },
    // `signedContent` stays text, so that `contentHash` can be verified against it.
    note: { exportName: 'notes', jsonColumns: ['sections', 'techniques', 'areas', 'homeCare'] },
    addendum: { exportName: 'addenda' },
    chartMark: { exportName: 'chartMarks', jsonColumns: ['region', 'points'] },
    formResponse: {
        exportName: 'formResponses',
        jsonColumns: ['questions', 'answers'],
        omittedColumns: ['searchText'],
    },
    formFlag: { exportName: 'formFlags' },
    consentWithdrawal: { exportName: 'consentWithdrawals' },
    measure: { exportName: 'measures', jsonColumns: ['data'] },
    attachment: { exportName: 'attachments' },
    appointment: { exportName: 'appointments' },
    invoice: { exportName: 'invoices', jsonColumns: ['icd10', 'lines', 'snapshot'] },
    auditEvent: { exportName: 'activityLog' },
    storedFile: { exportName: 'files', omittedColumns: ['keyHex'] },
    practice: { exportName: 'practice' },
    billingSettings: { exportName: 'billingSettings', jsonColumns: ['tax'] },
    invoiceSequence: { exportName: 'invoiceSequence' },
    billingService: { exportName: 'services' },
    formTemplate: { exportName: 'formTemplates', jsonColumns: ['questions'] },
    quickPhrase: { exportName: 'quickPhrases' },
    abbreviation: { exportName: 'abbreviations' },
    chip: { exportName: 'chips' },
    chartSymbol: { exportName: 'chartSymbols' },
    chartLabel: { exportName: 'chartLabels' },
    chartImage: { exportName: 'chartImages' },
};

export const EXPORT_TABLE_NAMES = Object.keys(EXPORT_TABLES) as TableName[];

export type ExportRecord = Record<string, unknown>;

export function toExportRecord<Name extends TableName>(
    tableName: Name,
    row: TableRow<Name>,
): ExportRecord {
    const { jsonColumns = [], omittedColumns = [] } = EXPORT_TABLES[tableName];
    const record: ExportRecord = { ...row };
    for (const column of jsonColumns) {
        record[column] = JSON.parse(String(record[column]));
    }
    for (const column of omittedColumns) {
        delete record[column];
    }
    return record;
}
