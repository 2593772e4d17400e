import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { LAST_DONE_VISIT_DATE } from '../../database/lastVisitDate';
import type { CalendarDate } from '../../utils/dates';
import type { ReportProgress } from '../../utils/task';
import { formatClientName } from '../clients/client';
import { buildSafeFileName, getFileExtension } from '../file-storage/temporaryFiles';
import { EXPORT_TABLE_NAMES, type TableName, type TableRow } from './exportTables';

const PAGE_ROW_COUNT = 250;
const FILE_ID_PREFIX_LENGTH = 13;

export interface ExportFile {
    /** Relative to the root of the archive. */
    path: string;
    byteCount: number;
}

/** The data that makes one table's rows readable without the others. */
export interface ExportLookups {
    clients: Map<string, { name: string; lastVisitDate: CalendarDate | null }>;
    /** Every stored file except thumbnails. */
    files: Map<string, ExportFile>;
    enteredInErrorNoteIds: Set<string>;
}

export async function readExportLookups({ database }: DataContext): Promise<ExportLookups> {
    const clientRows = await database
        .selectFrom('client')
        .select(['id', 'firstName', 'lastName', LAST_DONE_VISIT_DATE.as('lastVisitDate')])
        .execute();
    const fileRows = await database
        .selectFrom('storedFile')
        .select(['id', 'clientId', 'mimeType', 'byteCount'])
        .where(
            sql<boolean>`NOT EXISTS (SELECT 1 FROM attachment WHERE thumbnail_file_id = stored_file.id)`,
        )
        .execute();
    const errorRows = await database
        .selectFrom('addendum')
        .select('noteId')
        .where('kind', '=', 'enteredInError')
        .execute();

    const clients = new Map(
        clientRows.map((row) => [
            row.id,
            { name: formatClientName(row), lastVisitDate: row.lastVisitDate },
        ]),
    );
    const files = new Map(
        fileRows.map(({ id, clientId, mimeType, byteCount }) => {
            const ownerName = clients.get(clientId ?? '')?.name ?? '';
            const extension = getFileExtension(mimeType);
            const suffix = `${id.slice(0, FILE_ID_PREFIX_LENGTH)}.${extension}`;
            return [id, { path: `files/${buildSafeFileName(ownerName, suffix)}`, byteCount }];
        }),
    );
    return { clients, files, enteredInErrorNoteIds: new Set(errorRows.map((row) => row.noteId)) };
}

/** Calls `handlePage` with each non-empty page of a table, in insertion order. */
export type ReadTable = <Name extends TableName>(
    tableName: Name,
    handlePage: (rows: TableRow<Name>[]) => Promise<void>,
) => Promise<void>;

/** The returned function reports progress over the rows of all tables. */
export async function createTableReader(
    { database }: DataContext,
    reportProgress: ReportProgress,
): Promise<ReadTable> {
    const countExpressions = EXPORT_TABLE_NAMES.map(
        (name) => sql`(SELECT count(*) FROM ${sql.table(name)})`,
    );
    const { totalRowCount } = await database
        .selectNoFrom(sql<number>`${sql.join(countExpressions, sql` + `)}`.as('totalRowCount'))
        .executeTakeFirstOrThrow();
    let readRowCount = 0;

    return async (tableName, handlePage) => {
        let lastRowIndex = -1;
        for (;;) {
            const { rows } = await sql<{ rowIndex: number }>`
                SELECT rowid AS row_index, * FROM ${sql.table(tableName)}
                WHERE rowid > ${lastRowIndex} ORDER BY rowid LIMIT ${PAGE_ROW_COUNT}
            `.execute(database);
            const lastRow = rows.at(-1);
            if (lastRow === undefined) {
                return;
            }
            lastRowIndex = lastRow.rowIndex;
            await handlePage(
                rows.map(({ rowIndex: _rowIndex, ...row }) => row as TableRow<typeof tableName>),
            );
            readRowCount += rows.length;
            await reportProgress(readRowCount / totalRowCount);
        }
    };
}
