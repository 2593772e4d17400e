import { i18n } from '../../i18n/i18n';
import type { FileStore } from '../../services/fileStore';
import type { EncodedImage, ImageEncodingOptions } from '../../services/media';
import type { Services } from '../../services/services';
import { getErrorMessage } from '../../utils/errorMessage';
import { UserFacingError } from '../../utils/UserFacingError';

export const MAX_PICKED_FILE_MEGABYTES = 50;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Rejects with a UserFacingError if the file is empty or too large. It reads no content. */
export async function validateFileSize(
    { fileStore }: { fileStore: Pick<FileStore, 'getFileSize'> },
    uri: string,
    maxMegabytes: number,
): Promise<void> {
    const byteCount = await fileStore.getFileSize(uri);
    if (byteCount === 0) {
        throw new UserFacingError(i18n.t('files:empty'));
    }
    if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
        throw new UserFacingError(i18n.t('files:tooLarge', { megabyteCount: maxMegabytes }));
    }
}

/** PNG for a format that can be transparent, because JPEG would turn the background black. */
export function selectImageMimeType(uri: string): ImageEncodingOptions['mimeType'] {
    return /\.(png|gif|webp)$/i.test(uri) ? 'image/png' : 'image/jpeg';
}

/** Validates and re-encodes a picked image. The caller deletes the file at `uri`. */
export async function encodePickedImage(
    services: Services,
    uri: string,
    options: ImageEncodingOptions,
): Promise<EncodedImage> {
    await validateFileSize(services, uri, MAX_PICKED_FILE_MEGABYTES);
    try {
        return await services.imageEncoder.encodeImage(uri, options);
    } catch (error) {
        const message = getErrorMessage(error, i18n.t('files:unreadableImage'));
        throw new UserFacingError(message, { cause: error });
    }
}
