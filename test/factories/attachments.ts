import { PNG } from 'pngjs';

import { buildTextPdf } from '../../dev/sample-practice/textPdf';
import type { DataContext } from '../../src/database/dataContext';
import type { ImageKind } from '../../src/features/attachments/attachment';
import {
    createImageAttachment,
    createPdfAttachment,
} from '../../src/features/attachments/attachmentRepository';
import type { EncodedImage } from '../../src/services/media';

export const TEST_PDF_BYTES = buildTextPdf([[{ text: 'Referral' }]]);

/** A valid, uniformly grey PNG. */
export function buildTestImage(width = 30, height = 40): EncodedImage {
    const png = new PNG({ width, height });
    png.data.fill(200);
    return { bytes: new Uint8Array(PNG.sync.write(png)), mimeType: 'image/png', width, height };
}

export function createTestPhoto(
    context: DataContext,
    details: { clientId: string; kind?: ImageKind; caption?: string; image?: EncodedImage },
) {
    return createImageAttachment(context, {
        kind: 'photo',
        caption: 'Standing posture',
        image: buildTestImage(),
        thumbnail: buildTestImage(3, 4),
        ...details,
    });
}

export function createTestPdf(
    context: DataContext,
    details: { clientId: string; caption?: string; bytes?: Uint8Array },
) {
    return createPdfAttachment(context, { caption: 'Referral', bytes: TEST_PDF_BYTES, ...details });
}

/** Writes `bytes` to the picker's cache directory and returns the URI. */
export async function writePickedFile(
    { services }: Pick<DataContext, 'services'>,
    bytes: Uint8Array = buildTestImage().bytes,
    directoryName = 'ImagePicker',
) {
    const { cryptography, fileStore } = services;
    const uri = `${fileStore.cacheDirectoryUri}/${directoryName}/${cryptography.createUuid()}`;
    await fileStore.writeFile(uri, bytes);
    return uri;
}
