import type { DocumentServices } from '../../src/services/documentServices';
import type { PreviewEnvironment } from './previewEnvironment';

export function createPreviewDocumentServices(_environment: PreviewEnvironment): DocumentServices {
    return {};
}
