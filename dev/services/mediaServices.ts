import type { FileStore } from '../../src/services/fileStore';
import type { ImageEncoder } from '../../src/services/media';
import type { Services } from '../../src/services/services';
import { downloadFile, pickBrowserFiles } from './browserFiles';
import type { PreviewEnvironment } from './previewEnvironment';

type MediaServices = Pick<
    Services,
    'documentPicker' | 'imageEncoder' | 'imagePicker' | 'shareSheet'
>;

function createCanvasImageEncoder(fileStore: FileStore): ImageEncoder {
    return {
        async encodeImage(uri, { maxDimension, mimeType }) {
            const source = new Blob([(await fileStore.readFile(uri)).slice()]);
            const bitmap = await createImageBitmap(source);
            const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
            const width = Math.round(bitmap.width * scale);
            const height = Math.round(bitmap.height * scale);
            const canvas = new OffscreenCanvas(width, height);
            canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
            const output = await canvas.convertToBlob({ type: mimeType, quality: 0.85 });
            return { bytes: new Uint8Array(await output.arrayBuffer()), mimeType, width, height };
        },
    };
}

/** The camera and the pickers open the browser's file dialog; sharing downloads the file. */
export function createPreviewMediaServices({
    options,
    fileStore,
}: PreviewEnvironment): MediaServices {
    return {
        documentPicker: {
            async pickDocument(mimeTypes) {
                const accept = mimeTypes.join(',');
                const files = await pickBrowserFiles(fileStore, { accept, allowsMultiple: false });
                return files[0] ?? null;
            },
        },
        imageEncoder: createCanvasImageEncoder(fileStore),
        imagePicker: {
            async pickImages({ source, allowsMultiple }) {
                if (options.deniedPermissions.includes(source === 'camera' ? 'camera' : 'photos')) {
                    return { status: 'denied' };
                }
                const files = await pickBrowserFiles(fileStore, {
                    accept: 'image/*',
                    allowsMultiple,
                });
                const uris = files.map((file) => file.uri);
                return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
            },
            getPendingImageUris: () => Promise.resolve([]),
        },
        shareSheet: { shareFile: (uri, mimeType) => downloadFile(fileStore, uri, mimeType) },
    };
}
