import { buildCsvRecords, type CsvContext } from './csvRecords';
import { formatCsvHeader, formatCsvRecords, splitCamelCase } from './csvText';
import type { ReadTable } from './exportRepository';
import { EXPORT_TABLE_NAMES, EXPORT_TABLES } from './exportTables';
import type { ZipWriter } from './zipWriter';

/** Writes one CSV file for each table that has rows. */
export async function writeCsvExport(
    archive: ZipWriter,
    readTable: ReadTable,
    context: CsvContext,
): Promise<void> {
    for (const tableName of EXPORT_TABLE_NAMES) {
        let keys: string[] | undefined;
        await readTable(tableName, async (rows) => {
            const records = rows.flatMap((row) => buildCsvRecords(tableName, row, context));
            if (keys === undefined) {
                keys = Object.keys(records[0] ?? {});
                archive.startEntry(
                    `${splitCamelCase(EXPORT_TABLES[tableName].exportName, '-')}.csv`,
                );
                await archive.writeText(formatCsvHeader(keys));
            }
            await archive.writeText(formatCsvRecords(keys, records, context));
        });
    }
}
