import type { TextItem } from 'pdfjs-dist/types/src/display/api';

type Pdfjs = typeof import('pdfjs-dist');

/** PDF.js is an ES module, which only Node's own loader can evaluate. */
function loadPdfjs(): Pdfjs {
    const requireModule = process.getBuiltinModule('module').createRequire(__filename);
    requireModule('pdfjs-dist/legacy/build/pdf.worker.mjs');
    return requireModule('pdfjs-dist/legacy/build/pdf.mjs');
}

/** Opens `bytes` in PDF.js, which shares no code with the library that writes the app's PDFs. */
export function openPdf(bytes: Uint8Array, password?: string) {
    const { getDocument, VerbosityLevel } = loadPdfjs();
    const data = new Uint8Array(bytes);
    return getDocument({ data, password, verbosity: VerbosityLevel.ERRORS }).promise;
}

export async function readPageTexts(bytes: Uint8Array, password?: string) {
    const document = await openPdf(bytes, password);
    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
        const { items } = await (await document.getPage(pageNumber)).getTextContent();
        const fragments = (items as TextItem[]).map(({ str, hasEOL }) => str + (hasEOL ? ' ' : ''));
        pageTexts.push(fragments.join('').replace(/\s+/g, ' '));
    }
    await document.destroy();
    return pageTexts;
}
