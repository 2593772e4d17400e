import type { ExternalDirectory } from '../../src/services/backupServices';
import type { FileStore } from '../../src/services/fileStore';

function createFakeDirectoryPicker(fileStore: FileStore) {
    const directory: ExternalDirectory = {
        async saveFile(sourceUri) {
            const fileName = sourceUri.slice(sourceUri.lastIndexOf('/') + 1);
            const bytes = picker.transformBytes(await fileStore.readFile(sourceUri));
            picker.savedFiles.set(fileName, bytes);
            return {
                copyFile: (targetUri) => fileStore.writeFile(targetUri, bytes),
                deleteFile: async () => void picker.savedFiles.delete(fileName),
            };
        },
    };
    const picker = {
        isCancelled: false,
        savedFiles: new Map<string, Uint8Array>(),
        /** Replace it to simulate a destination that corrupts data. */
        transformBytes: (bytes: Uint8Array) => bytes,
        pickDirectory: async () => (picker.isCancelled ? null : directory),
    };
    return picker;
}

function createFakeWakeLock() {
    const wakeLock = {
        isHeld: false,
        runWithWakeLock<Result>(operation: () => Promise<Result>) {
            wakeLock.isHeld = true;
            return operation().finally(() => {
                wakeLock.isHeld = false;
            });
        },
    };
    return wakeLock;
}

export function createFakeBackupServices(fileStore: FileStore) {
    return {
        backupIterationCount: 10,
        directoryPicker: createFakeDirectoryPicker(fileStore),
        wakeLock: createFakeWakeLock(),
    };
}
