import type { FileStore } from '../../src/services/fileStore';

export function createFakeDocumentServices(_fileStore: FileStore) {
    return {};
}
