import { imageSize } from 'image-size';

import type { FileStore } from '../../src/services/fileStore';
import type { ImageEncoder, ImagePickResult, PickedDocument } from '../../src/services/media';

/** Reports the bounded dimensions and returns the bytes unchanged. Rejects a non-image. */
function createFakeImageEncoder(fileStore: FileStore): ImageEncoder {
    return {
        async encodeImage(uri, { maxDimension, mimeType }) {
            const bytes = await fileStore.readFile(uri);
            const size = imageSize(bytes);
            const scale = Math.min(1, maxDimension / Math.max(size.width, size.height));
            const width = Math.round(size.width * scale);
            return { bytes, mimeType, width, height: Math.round(size.height * scale) };
        },
    };
}

export function createFakeMediaServices(fileStore: FileStore) {
    const imagePicker = {
        nextResult: { status: 'cancelled' } as ImagePickResult,
        pendingUris: [] as string[],
        pickImages: async () => imagePicker.nextResult,
        getPendingImageUris: async () => imagePicker.pendingUris.splice(0),
    };
    const documentPicker = {
        nextDocument: null as PickedDocument | null,
        pickDocument: async () => documentPicker.nextDocument,
    };
    const shareSheet = {
        sharedFiles: [] as { uri: string; mimeType: string; bytes: Uint8Array }[],
        async shareFile(uri: string, mimeType: string) {
            shareSheet.sharedFiles.push({ uri, mimeType, bytes: await fileStore.readFile(uri) });
        },
    };
    return {
        documentPicker,
        imageEncoder: createFakeImageEncoder(fileStore),
        imagePicker,
        shareSheet,
    };
}
