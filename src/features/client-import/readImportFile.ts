import type { FileStore } from '../../services/fileStore';
import type { Services } from '../../services/services';
import { validateFileSize } from '../file-storage/pickedFiles';
import type { CsvTable } from './csvTable';

const MAX_FILE_MEGABYTES = 20;

export interface ImportFile {
    fileName: string;
    table: CsvTable;
}

export async function readCsvFile(
    fileStore: Pick<FileStore, 'getFileSize' | 'readFile'>,
    uri: string,
): Promise<CsvTable> {
    await validateFileSize({ fileStore }, uri, MAX_FILE_MEGABYTES);
    const { parseCsvTable } = await import('./parseCsvTable');
    return parseCsvTable(await fileStore.readFile(uri));
}

/** Resolves to null on cancellation. The picked copy is deleted, also on failure. */
export async function pickImportFile({
    documentPicker,
    fileStore,
}: Services): Promise<ImportFile | null> {
    // Providers disagree on the MIME type of CSV, and a picked workbook gets an explanation.
    const document = await documentPicker.pickDocument(['*/*']);
    if (document === null) {
        return null;
    }
    try {
        return { fileName: document.fileName, table: await readCsvFile(fileStore, document.uri) };
    } finally {
        await fileStore.deleteFile(document.uri);
    }
}
