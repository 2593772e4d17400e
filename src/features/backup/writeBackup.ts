import dayjs from 'dayjs';

import { runInTransaction, type DataContext } from '../../database/dataContext';
import { LATEST_SCHEMA_VERSION } from '../../database/migrate';
import { sumValues } from '../../utils/arrays';
import { getTimestamp, type Timestamp } from '../../utils/dates';
import type { ReportProgress } from '../../utils/task';
import { readBackupKey } from '../backup-key/backupKeyStore';
import type { BackupKey } from '../backup-key/keyDerivation';
import { createTemporaryFileUri } from '../file-storage/temporaryFiles';
import { readPreferences } from '../preferences/preferences';
import { writeFileFrames } from './fileFrames';
import { writeFrames } from './format/frameWriter';
import type { Manifest, Trailer } from './format/manifest';
import { createFrameProgress } from './frameProgress';
import { requireFreeSpace } from './freeSpace';
import { sumStoredFileBytes } from './recordCounts';
import {
    listRowBatches,
    listTables,
    readRowsJson,
    type RowBatch,
    type TableDefinition,
} from './tableRepository';

/** Allows for the escaping of quotes in JSON columns. */
const ROW_SIZE_FACTOR = 1.25;

interface BatchedTable extends TableDefinition {
    batches: RowBatch[];
}

export interface WrittenBackup {
    /** A file in the cache, which the next launch deletes. */
    uri: string;
    createdAt: Timestamp;
    missingFileCount: number;
}

async function listBatchedTables({ database }: DataContext): Promise<BatchedTable[]> {
    const tables: BatchedTable[] = [];
    for (const table of await listTables(database)) {
        tables.push({ ...table, batches: await listRowBatches(database, table) });
    }
    return tables;
}

async function buildManifest(context: DataContext, tables: BatchedTable[]): Promise<Manifest> {
    const { appInfo, clock, preferenceStore } = context.services;
    return {
        schemaVersion: LATEST_SCHEMA_VERSION,
        createdAt: getTimestamp(clock),
        appVersion: appInfo.version,
        // Unreadable preferences must not prevent a backup of the records.
        preferences: await readPreferences(preferenceStore).catch(() => null),
        tables: tables.map(({ name, columns, batches }) => ({
            name,
            columnNames: columns.map((column) => column.name),
            rowCount: sumValues(batches.map((batch) => batch.rowCount)),
            frameCount: batches.length,
        })),
        fileByteCount: await sumStoredFileBytes(context),
    };
}

async function writeSnapshot(
    context: DataContext,
    target: { uri: string; key: BackupKey },
    reportProgress: ReportProgress,
): Promise<WrittenBackup> {
    const { database, services } = context;
    const tables = await listBatchedTables(context);
    const manifest = await buildManifest(context, tables);
    const batches = tables.flatMap((table) => table.batches);
    const rowByteCount = sumValues(batches.map((batch) => batch.byteCount));
    await requireFreeSpace(services, manifest.fileByteCount + rowByteCount * ROW_SIZE_FACTOR);

    const reportFrame = createFrameProgress(manifest, reportProgress);
    const missingFileCount = await writeFrames(services, target, async (writer) => {
        await writer.writeRecordFrame(JSON.stringify(manifest));
        for (const table of tables) {
            for (const batch of table.batches) {
                await writer.writeRecordFrame(await readRowsJson(database, table, batch));
                await reportFrame();
            }
        }
        const missingFileIds = await writeFileFrames(context, writer, reportFrame);
        const trailer: Trailer = { missingFileIds };
        await writer.writeRecordFrame(JSON.stringify(trailer), { isLast: true });
        return missingFileIds.length;
    });
    return { uri: target.uri, createdAt: manifest.createdAt, missingFileCount };
}

/** Writes every row, file and preference to one file. A failure or cancellation leaves no file. */
export async function writeBackup(
    context: DataContext,
    reportProgress: ReportProgress,
): Promise<WrittenBackup> {
    const { services } = context;
    const key = await readBackupKey(services);
    if (key === null) {
        throw new Error('The backupKey secret does not exist: no backup password has been set.');
    }
    const localTime = dayjs(services.clock.getCurrentDate()).format('YYYY-MM-DD-HHmmss');
    const uri = createTemporaryFileUri(services, `Thenar-backup-${localTime}.thenar`);
    try {
        // The transaction makes the snapshot consistent: other writes wait until it ends.
        return await runInTransaction(context, (transactionContext) =>
            writeSnapshot(transactionContext, { uri, key }, reportProgress),
        );
    } catch (error) {
        await services.fileStore.deleteFile(uri);
        throw error;
    }
}
