import type { Timestamp } from '../../utils/dates';
import type { ExportLookups, ReadTable } from './exportRepository';
import {
    EXPORT_TABLE_NAMES,
    EXPORT_TABLES,
    toExportRecord,
    type TableName,
    type TableRow,
} from './exportTables';

const FORMAT_VERSION = 1;

interface JsonExportOptions {
    exportedAt: Timestamp;
    lookups: ExportLookups;
    readTable: ReadTable;
    writeText: (text: string) => Promise<void>;
}

/** Writes one JSON object with an array per table, one record per line. */
export async function writeJsonExport({
    exportedAt,
    lookups,
    readTable,
    writeText,
}: JsonExportOptions): Promise<void> {
    function serializeRow(tableName: TableName, row: TableRow<TableName>): string {
        const record = toExportRecord(tableName, row);
        if (tableName === 'storedFile') {
            record.path = lookups.files.get(String(record.id))?.path ?? null;
        }
        return JSON.stringify(record);
    }

    await writeText(
        `{"format":"thenar-export","version":${FORMAT_VERSION},"exportedAt":"${exportedAt}"`,
    );
    for (const tableName of EXPORT_TABLE_NAMES) {
        let separator = '\n';
        await writeText(`,\n"${EXPORT_TABLES[tableName].exportName}":[`);
        await readTable(tableName, async (rows) => {
            await writeText(
                separator + rows.map((row) => serializeRow(tableName, row)).join(',\n'),
            );
            separator = ',\n';
        });
        await writeText(']');
    }
    await writeText('}\n');
}
