import type { DocumentServices } from '../documentServices';
import { pdfProtector } from './pdfProtector';
import { pdfRenderer } from './pdfRenderer';
import { PdfViewer } from './PdfViewer';

export function createDeviceDocumentServices(): DocumentServices {
    return { pdfProtector, pdfRenderer, PdfViewer };
}
