import { runInTransaction, type DataContext } from '../../database/dataContext';
import { i18n } from '../../i18n/i18n';
import type { FileWriter } from '../../services/fileStore';
import { sumValues } from '../../utils/arrays';
import { getDateFormatter } from '../../utils/dateFormatter';
import { getTimestamp, getToday } from '../../utils/dates';
import { scaleProgress, type ReportProgress } from '../../utils/task';
import { UserFacingError } from '../../utils/UserFacingError';
import { readStoredFile } from '../file-storage/storedFiles';
import { createTemporaryFileUri } from '../file-storage/temporaryFiles';
import { writeCsvExport } from './csvExport';
import { createTableReader, readExportLookups, type ExportLookups } from './exportRepository';
import { writeJsonExport } from './jsonExport';
import {
    createZipWriter,
    MAX_ZIP_BYTE_COUNT,
    MAX_ZIP_FILE_COUNT,
    type ZipWriter,
} from './zipWriter';

export interface ExportOptions {
    format: 'csv' | 'json';
    includesFiles: boolean;
}

export interface ExportResult {
    /** A plaintext file in the cache. Its owner must call `markFileOutgoing`. */
    uri: string;
    mimeType: string;
    /** Stored files that are missing or fail authentication. */
    skippedFileCount: number;
}

function isArchive({ format, includesFiles }: ExportOptions): boolean {
    return format === 'csv' || includesFiles;
}

function validateArchiveSize(files: ExportLookups['files']): void {
    const byteCount = sumValues([...files.values()].map((file) => file.byteCount));
    if (byteCount > MAX_ZIP_BYTE_COUNT || files.size > MAX_ZIP_FILE_COUNT) {
        throw new UserFacingError(i18n.t('dataExport:tooLarge'));
    }
}

/** Resolves to the number of skipped files. */
async function writeStoredFiles(
    context: DataContext,
    archive: ZipWriter,
    files: ExportLookups['files'],
    reportProgress: ReportProgress,
): Promise<number> {
    let skippedFileCount = 0;
    for (const [fileIndex, [fileId, { path }]] of [...files].entries()) {
        const content = await readStoredFile(context, fileId).catch(() => null);
        if (content === null) {
            skippedFileCount += 1;
        } else {
            archive.startEntry(path);
            await archive.writeBytes(content.bytes);
        }
        await reportProgress((fileIndex + 1) / files.size);
    }
    return skippedFileCount;
}

/** Resolves to the number of skipped files. */
async function writeExport(
    context: DataContext,
    writer: FileWriter,
    options: ExportOptions,
    reportProgress: ReportProgress,
): Promise<number> {
    const { clock, locale } = context.services;
    const recordsShare = options.includesFiles ? 0.5 : 1;
    const lookups = await readExportLookups(context);
    const readTable = await createTableReader(
        context,
        scaleProgress(reportProgress, 0, recordsShare),
    );
    const jsonSource = { exportedAt: getTimestamp(clock), lookups, readTable };

    if (!isArchive(options)) {
        await writeJsonExport({
            ...jsonSource,
            writeText: (text) => writer.writeBytes(new TextEncoder().encode(text)),
        });
        return 0;
    }

    const files = options.includesFiles ? lookups.files : new Map();
    validateArchiveSize(files);
    const archive = createZipWriter(writer);
    if (options.format === 'csv') {
        await writeCsvExport(archive, readTable, {
            ...lookups,
            formatter: getDateFormatter(locale),
        });
    } else {
        archive.startEntry('records.json');
        await writeJsonExport({ ...jsonSource, writeText: archive.writeText });
    }
    const skippedFileCount = await writeStoredFiles(
        context,
        archive,
        files,
        scaleProgress(reportProgress, recordsShare, 1),
    );
    await archive.endArchive();
    return skippedFileCount;
}

/** Writes a consistent, unencrypted copy of every record. */
export async function exportData(
    context: DataContext,
    options: ExportOptions,
    reportProgress: ReportProgress,
): Promise<ExportResult> {
    const { services } = context;
    const extension = isArchive(options) ? 'zip' : 'json';
    const uri = createTemporaryFileUri(
        services,
        `Thenar-export-${getToday(services.clock)}.${extension}`,
    );
    const writer = await services.fileStore.openWriter(uri);
    try {
        const skippedFileCount = await runInTransaction(context, (transactionContext) =>
            writeExport(transactionContext, writer, options, reportProgress),
        ).finally(() => writer.close());
        return { uri, mimeType: `application/${extension}`, skippedFileCount };
    } catch (error) {
        await services.fileStore.deleteFile(uri);
        throw error;
    }
}
