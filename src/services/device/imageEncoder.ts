import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageEncoder } from '../media';

const JPEG_QUALITY = 0.85;

async function renderBoundedImage(uri: string, maxDimension: number): Promise<ImageRef> {
    const context = ImageManipulator.manipulate(uri);
    try {
        const original = await context.renderAsync();
        const { width, height } = original;
        if (Math.max(width, height) <= maxDimension) {
            return original;
        }
        original.release();
        context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
        return await context.renderAsync();
    } finally {
        context.release();
    }
}

export const imageEncoder: ImageEncoder = {
    async encodeImage(uri, { maxDimension, mimeType }) {
        const image = await renderBoundedImage(uri, maxDimension);
        const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
        const output = await image
            .saveAsync({ format, compress: JPEG_QUALITY })
            .finally(() => image.release());
        const outputFile = new File(output.uri);
        try {
            const bytes = await outputFile.bytes();
            return { bytes, mimeType, width: output.width, height: output.height };
        } finally {
            outputFile.delete();
        }
    },
};
