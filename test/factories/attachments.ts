import { PNG } from 'pngjs';

import type { DataContext } from '../../src/database/dataContext';
import type { ImageKind } from '../../src/features/attachments/attachment';
import {
    createImageAttachment,
    createPdfAttachment,
} from '../../src/features/attachments/attachmentRepository';
import type { EncodedImage } from '../../src/services/media';

/** One blank page. It has no cross-reference table, which PDF readers rebuild. */
export const TEST_PDF_BYTES = new TextEncoder().encode(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`);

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
