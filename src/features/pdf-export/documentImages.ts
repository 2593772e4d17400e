import type { DataContext } from '../../database/dataContext';
import { UserFacingError } from '../../utils/UserFacingError';
import { readStoredFile, toDataUri, type FileContent } from '../file-storage/storedFiles';
import { writeTemporaryFile } from '../file-storage/temporaryFiles';

/** Resolves to null if the file is missing or damaged, so that the rest can still be printed. */
export async function findStoredFile(
    context: DataContext,
    fileId: string,
): Promise<FileContent | null> {
    try {
        return await readStoredFile(context, fileId);
    } catch (error) {
        if (error instanceof UserFacingError) {
            return null;
        }
        throw error;
    }
}

/** For logos and signatures, which are small and can be transparent. */
export async function readImageUri(
    context: DataContext,
    fileId: string | null,
): Promise<string | null> {
    const file = fileId === null ? null : await findStoredFile(context, fileId);
    return file && toDataUri(file);
}

/** `maxDimension` is in pixels. */
export async function readDownscaledImageUri(
    context: DataContext,
    fileId: string,
    maxDimension: number,
): Promise<string | null> {
    const { fileStore, imageEncoder } = context.services;
    const file = await findStoredFile(context, fileId);
    if (file === null) {
        return null;
    }
    // JPEG would turn the transparent pixels of a PNG black.
    const mimeType = file.mimeType === 'image/png' ? 'image/png' : 'image/jpeg';
    const fileName = mimeType === 'image/png' ? 'image.png' : 'image.jpg';
    const uri = await writeTemporaryFile(context.services, fileName, file.bytes);
    try {
        return toDataUri(await imageEncoder.encodeImage(uri, { maxDimension, mimeType }));
    } finally {
        await fileStore.deleteFile(uri);
    }
}
