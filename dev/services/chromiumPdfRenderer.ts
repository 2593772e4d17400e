import { toBase64 } from '@exodus/bytes/base64.js';

import {
    buildFontFaceRules,
    buildPageRule,
    insertStyleRules,
} from '../../src/services/device/printStyles';
import type { PdfRenderer } from '../../src/services/documentServices';
import type { FileStore } from '../../src/services/fileStore';
import { UserFacingError } from '../../src/utils/UserFacingError';

const CHROMIUM_UNAVAILABLE_STATUS = 503;

async function fetchBase64(url: string): Promise<string> {
    const response = await fetch(url);
    return toBase64(new Uint8Array(await response.arrayBuffer()));
}

/** Renders through the preview server's Chromium. Printing opens the PDF in a new tab. */
export function createChromiumPdfRenderer(fileStore: FileStore): PdfRenderer {
    return {
        async renderPdf(html, pageSetup) {
            const styleRules = (await buildFontFaceRules(fetchBase64)) + buildPageRule(pageSetup);
            const response = await fetch('/render-pdf', {
                method: 'POST',
                body: JSON.stringify({ ...pageSetup, html: insertStyleRules(html, styleRules) }),
            });
            if (response.status === CHROMIUM_UNAVAILABLE_STATUS) {
                throw new UserFacingError(await response.text());
            }
            if (!response.ok) {
                throw new Error(`POST /render-pdf returned status ${response.status}.`);
            }
            return new Uint8Array(await response.arrayBuffer());
        },
        async printPdf(uri) {
            const bytes = await fileStore.readFile(uri);
            const blob = new Blob([bytes.slice()], { type: 'application/pdf' });
            window.open(URL.createObjectURL(blob));
        },
    };
}
