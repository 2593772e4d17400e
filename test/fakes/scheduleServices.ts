import type { FileStore } from '../../src/services/fileStore';

export function createFakeScheduleServices(_fileStore: FileStore) {
    return {};
}
