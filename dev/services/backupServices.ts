import type { BackupServices, ExternalDirectory } from '../../src/services/backupServices';
import { downloadFile } from './browserFiles';
import type { PreviewEnvironment } from './previewEnvironment';

/** Saving to a directory downloads the file. */
export function createPreviewBackupServices({ fileStore }: PreviewEnvironment): BackupServices {
    const downloadDirectory: ExternalDirectory = {
        async saveFile(sourceUri) {
            const bytes = await fileStore.readFile(sourceUri);
            await downloadFile(fileStore, sourceUri, 'application/octet-stream');
            return {
                copyFile: (targetUri) => fileStore.writeFile(targetUri, bytes),
                deleteFile: () => Promise.resolve(),
            };
        },
    };
    return {
        backupIterationCount: 600_000,
        directoryPicker: { pickDirectory: () => Promise.resolve(downloadDirectory) },
        wakeLock: { runWithWakeLock: (operation) => operation() },
    };
}
