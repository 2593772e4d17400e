import type { DataContext } from '../../database/dataContext';
import {
    applyMigrations,
    LATEST_SCHEMA_VERSION,
    runWithoutImmutabilityTriggers,
} from '../../database/migrate';
import type { ReportProgress } from '../../utils/task';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { BackupError } from './BackupError';
import { recordBackup } from './backupStatusRepository';
import { restoreFileFrames } from './fileFrames';
import type { FrameReader } from './format/frameReader';
import { readManifest, readTrailer, type Manifest } from './format/manifest';
import { createFrameProgress } from './frameProgress';
import {
    insertRowsJson,
    listTables,
    prepareTablesForRestore,
    type TableDefinition,
} from './tableRepository';

function isInSchema(table: Manifest['tables'][number], schemaTables: TableDefinition[]): boolean {
    const columns = schemaTables.find(({ name }) => name === table.name)?.columns ?? [];
    return table.columnNames.every((name) => columns.some((column) => column.name === name));
}

async function restoreRowFrames(
    { database }: DataContext,
    reader: FrameReader,
    manifest: Manifest,
    reportFrame: () => Promise<void>,
): Promise<void> {
    const schemaTables = await listTables(database);
    // The names come from the file and are used in SQL.
    if (!manifest.tables.every((table) => isInSchema(table, schemaTables))) {
        throw new BackupError('corrupted');
    }
    await prepareTablesForRestore(database, schemaTables);
    for (const table of manifest.tables) {
        let rowCount = 0;
        for (let frameIndex = 0; frameIndex < table.frameCount; frameIndex += 1) {
            rowCount += await insertRowsJson(database, table, await reader.readRecordFrame());
            await reportFrame();
        }
        if (rowCount !== table.rowCount) {
            throw new BackupError('corrupted');
        }
    }
}

/**
 * Fills the empty data directory of `context` from every frame of `reader`.
 * Returns the number of stored files that the backup records as missing.
 */
export async function loadBackup(
    context: DataContext,
    reader: FrameReader,
    reportProgress: ReportProgress,
): Promise<number> {
    const manifest = await readManifest(reader);
    const reportFrame = createFrameProgress(manifest, reportProgress);
    let missingFileIds: string[] = [];

    await runWithoutImmutabilityTriggers(context.database, async (transaction) => {
        const transactionContext = { ...context, database: transaction };
        await applyMigrations(transaction, manifest.schemaVersion);
        await restoreRowFrames(transactionContext, reader, manifest, reportFrame);
        missingFileIds = await restoreFileFrames(transactionContext, reader, reportFrame);
        await applyMigrations(transaction, LATEST_SCHEMA_VERSION);
    });

    // An empty file frame has no tag of its own; the trailer authenticates it.
    const trailer = await readTrailer(reader);
    if (trailer.missingFileIds.join() !== missingFileIds.join()) {
        throw new BackupError('corrupted');
    }

    // A backup is written before its own event, so it does not contain that event.
    await recordBackup(context, manifest.createdAt);
    await recordAuditEvent(context, { type: 'backupRestored' });
    return missingFileIds.length;
}
