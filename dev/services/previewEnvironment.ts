import type { FileStore } from '../../src/services/fileStore';
import type { PreviewOptions } from '../previewOptions';

export interface PreviewEnvironment {
    options: PreviewOptions;
    fileStore: FileStore;
}
