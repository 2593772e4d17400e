import { createElement } from 'react';

import { createPassThroughPdfProtector } from '../../dev/services/passThroughPdfProtector';
import type { PageSetup, PdfViewerProps } from '../../src/services/documentServices';
import type { FileStore } from '../../src/services/fileStore';

/** Exposes its props: a test calls `fireEvent(screen.getByTestId('pdf-viewer'), 'load', 2)`. */
function FakePdfViewer(props: PdfViewerProps) {
    return createElement('View', { ...props, testID: 'pdf-viewer' });
}

/** Records its input and returns a valid PDF with one empty page for each `<article>`. */
function createFakePdfRenderer(fileStore: FileStore) {
    const pdfRenderer = {
        renderedDocuments: [] as { html: string; pageSetup: PageSetup }[],
        printedFiles: [] as { uri: string; bytes: Uint8Array }[],
        async renderPdf(html: string, pageSetup: PageSetup) {
            pdfRenderer.renderedDocuments.push({ html, pageSetup });
            const { PDFDocument } = await import('@cantoo/pdf-lib');
            const document = await PDFDocument.create();
            const pageCount = html.match(/<article/g)?.length ?? 1;
            while (document.getPageCount() < pageCount) {
                // pushOperators creates the content stream that every rendered page has.
                document.addPage([pageSetup.width, pageSetup.height]).pushOperators();
            }
            return document.save();
        },
        async printPdf(uri: string) {
            pdfRenderer.printedFiles.push({ uri, bytes: await fileStore.readFile(uri) });
        },
    };
    return pdfRenderer;
}

export function createFakeDocumentServices(fileStore: FileStore) {
    return {
        pdfProtector: createPassThroughPdfProtector(),
        pdfRenderer: createFakePdfRenderer(fileStore),
        PdfViewer: FakePdfViewer,
    };
}
