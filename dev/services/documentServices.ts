import { pdfProtector } from '../../src/services/device/pdfProtector';
import type { DocumentServices } from '../../src/services/documentServices';
import { createChromiumPdfRenderer } from './chromiumPdfRenderer';
import { BrowserPdfViewer } from './pdf-viewer/BrowserPdfViewer';
import type { PreviewEnvironment } from './previewEnvironment';

export function createPreviewDocumentServices({ fileStore }: PreviewEnvironment): DocumentServices {
    return {
        pdfProtector,
        pdfRenderer: createChromiumPdfRenderer(fileStore),
        PdfViewer: BrowserPdfViewer,
    };
}
