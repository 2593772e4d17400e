import type { PdfProtector } from '../../src/services/documentServices';

/** For screen tests: returns its input unencrypted. */
export function createPassThroughPdfProtector(): PdfProtector {
    return { protectPdf: (bytes) => Promise.resolve(bytes) };
}
