import type { FileStore } from '../../src/services/fileStore';

export function createFakeBackupServices(_fileStore: FileStore) {
    return {};
}
