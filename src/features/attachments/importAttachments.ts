import type { DataContext } from '../../database/dataContext';
import { i18n } from '../../i18n/i18n';
import type { EncodedImage, PickedDocument } from '../../services/media';
import { TaskCancelledError, type ReportProgress } from '../../utils/task';
import { UserFacingError } from '../../utils/UserFacingError';
import { cleanUpFiles } from '../file-storage/cleanUpFiles';
import {
    encodePickedImage,
    MAX_PICKED_FILE_MEGABYTES,
    selectImageMimeType,
    validateFileSize,
} from '../file-storage/pickedFiles';
import type { ImageKind } from './attachment';
import { createImageAttachment, createPdfAttachment } from './attachmentRepository';

/** In pixels. A scanned Letter page keeps about 250 pixels per inch. */
const MAX_DIMENSIONS = { photo: 2048, scan: 2800, thumbnail: 480 };

/** PDF readers tolerate other bytes before the header and after the end-of-file marker. */
const PDF_HEADER_SEARCH_BYTE_COUNT = 1024;
const PDF_TRAILER_SEARCH_BYTE_COUNT = 64 * 1024;

export interface ImageTarget {
    clientId: string;
    kind: ImageKind;
}

export interface ImportResult {
    fileCount: number;
    addedCount: number;
    /** One for each rejected file. A file that was skipped by cancellation has none. */
    errors: unknown[];
}

/** Stores the image at `uri` without its metadata, and a thumbnail of it. */
export async function importImage(
    context: DataContext,
    details: ImageTarget & { caption: string },
    uri: string,
): Promise<void> {
    const mimeType = selectImageMimeType(uri);
    const encodeImage = (maxDimension: number): Promise<EncodedImage> =>
        encodePickedImage(context.services, uri, { maxDimension, mimeType });
    const image = await encodeImage(MAX_DIMENSIONS[details.kind]);
    const thumbnail = await encodeImage(MAX_DIMENSIONS.thumbnail);
    await createImageAttachment(context, { ...details, image, thumbnail });
}

/** A rejected image does not stop the others. Every file in `uris` is deleted afterwards. */
export async function importPickedImages(
    context: DataContext,
    target: ImageTarget,
    uris: readonly string[],
    reportProgress?: ReportProgress,
): Promise<ImportResult> {
    const result: ImportResult = { fileCount: uris.length, addedCount: 0, errors: [] };
    for (const [index, uri] of uris.entries()) {
        try {
            await reportProgress?.(index / uris.length);
            await importImage(context, { ...target, caption: '' }, uri);
            result.addedCount += 1;
        } catch (error) {
            if (error instanceof TaskCancelledError) {
                break;
            }
            result.errors.push(error);
        }
    }
    await cleanUpFiles(context.services, uris);
    return result;
}

/** Detects other formats and truncation. Parsing a 50 MB file would block the JavaScript thread. */
function validatePdfMarkers(bytes: Uint8Array): void {
    const decoder = new TextDecoder();
    if (!decoder.decode(bytes.slice(0, PDF_HEADER_SEARCH_BYTE_COUNT)).includes('%PDF-')) {
        throw new UserFacingError(i18n.t('attachments:import.notPdf'));
    }
    if (!decoder.decode(bytes.slice(-PDF_TRAILER_SEARCH_BYTE_COUNT)).includes('%%EOF')) {
        throw new UserFacingError(i18n.t('attachments:import.damagedPdf'));
    }
}

/** The file name becomes the caption. The picked file is deleted afterwards. */
export async function importPickedPdf(
    context: DataContext,
    clientId: string,
    { uri, fileName }: PickedDocument,
): Promise<ImportResult> {
    try {
        await validateFileSize(context.services, uri, MAX_PICKED_FILE_MEGABYTES);
        const bytes = await context.services.fileStore.readFile(uri);
        validatePdfMarkers(bytes);
        const caption = fileName.replace(/\.pdf$/i, '').trim();
        await createPdfAttachment(context, { clientId, caption, bytes });
        return { fileCount: 1, addedCount: 1, errors: [] };
    } catch (error) {
        return { fileCount: 1, addedCount: 0, errors: [error] };
    } finally {
        await cleanUpFiles(context.services, [uri]);
    }
}
