import type { PdfProtector } from '../documentServices';

export const pdfProtector: PdfProtector = {
    async protectPdf(bytes, password) {
        // Imported on first use, so that start-up does not evaluate the PDF library.
        const { encryptPdf } = await import('./pdfEncryption');
        return encryptPdf(bytes, password);
    },
};
