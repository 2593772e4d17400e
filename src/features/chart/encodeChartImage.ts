import type { EncodedImage } from '../../services/media';
import type { Services } from '../../services/services';
import { cleanUpFiles } from '../file-storage/cleanUpFiles';
import { encodePickedImage } from '../file-storage/pickedFiles';

const MAX_IMAGE_DIMENSION = 2000;

/** Re-encodes a picked image, and deletes the plaintext copy at `uri` whether or not that fails. */
export async function encodeChartImage(services: Services, uri: string): Promise<EncodedImage> {
    // JPEG would turn the transparent background of a line drawing black.
    const mimeType = /\.(png|gif|webp)$/i.test(uri) ? 'image/png' : 'image/jpeg';
    try {
        return await encodePickedImage(services, uri, {
            maxDimension: MAX_IMAGE_DIMENSION,
            mimeType,
        });
    } finally {
        await cleanUpFiles(services, [uri]);
    }
}
