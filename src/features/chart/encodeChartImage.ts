import type { EncodedImage } from '../../services/media';
import type { Services } from '../../services/services';
import { cleanUpFiles } from '../file-storage/cleanUpFiles';
import { encodePickedImage, selectImageMimeType } from '../file-storage/pickedFiles';

const MAX_IMAGE_DIMENSION = 2000;

/** Re-encodes a picked image, and deletes the plaintext copy at `uri` whether or not that fails. */
export async function encodeChartImage(services: Services, uri: string): Promise<EncodedImage> {
    try {
        return await encodePickedImage(services, uri, {
            maxDimension: MAX_IMAGE_DIMENSION,
            mimeType: selectImageMimeType(uri),
        });
    } finally {
        await cleanUpFiles(services, [uri]);
    }
}
