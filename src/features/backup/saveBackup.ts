import type { DataContext } from '../../database/dataContext';
import type { ExternalDirectory } from '../../services/backupServices';
import type { Services } from '../../services/services';
import { scaleProgress, type ReportProgress } from '../../utils/task';
import { BackupError } from './BackupError';
import { recordBackup } from './backupStatusRepository';
import { writeBackup, type WrittenBackup } from './writeBackup';

const MIME_TYPE = 'application/octet-stream';
const CHUNK_BYTE_COUNT = 4 * 1024 * 1024;
const WRITE_END_FRACTION = 0.7;

/** Returns the concatenated SHA-256 digests of the file's chunks. */
async function hashFile(
    { cryptography, fileStore }: Services,
    uri: string,
    reportProgress: ReportProgress,
): Promise<string> {
    const byteCount = await fileStore.getFileSize(uri);
    const reader = await fileStore.openReader(uri);
    try {
        let digests = '';
        for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
            await reportProgress(offset / byteCount);
            digests += await cryptography.hashBytes(await reader.readBytes(CHUNK_BYTE_COUNT));
        }
        return digests;
    } finally {
        await reader.close();
    }
}

/** Copies the file at `uri` to `directory`, then reads the copy back over it and compares them. */
async function saveVerifiedCopy(
    services: Services,
    uri: string,
    directory: ExternalDirectory,
    reportProgress: ReportProgress,
): Promise<void> {
    const expectedHash = await hashFile(services, uri, scaleProgress(reportProgress, 0, 0.5));
    const externalFile = await directory.saveFile(uri);
    try {
        await services.fileStore.deleteFile(uri);
        await externalFile.copyFile(uri);
        const actualHash = await hashFile(services, uri, scaleProgress(reportProgress, 0.5, 1));
        if (actualHash !== expectedHash) {
            throw new BackupError('readBackFailed');
        }
    } catch (error) {
        await externalFile.deleteFile();
        throw error;
    }
}

/** Resolves to null if the user picks no directory. */
export async function saveBackupToDirectory(
    context: DataContext,
    reportProgress: ReportProgress,
): Promise<WrittenBackup | null> {
    const { services } = context;
    const directory = await services.directoryPicker.pickDirectory();
    if (directory === null) {
        return null;
    }
    const backup = await writeBackup(context, scaleProgress(reportProgress, 0, WRITE_END_FRACTION));
    try {
        const reportCopyProgress = scaleProgress(reportProgress, WRITE_END_FRACTION, 1);
        await saveVerifiedCopy(services, backup.uri, directory, reportCopyProgress);
    } finally {
        await services.fileStore.deleteFile(backup.uri);
    }
    await recordBackup(context, backup.createdAt);
    return backup;
}

interface SharePrompts {
    confirmSharing: () => Promise<boolean>;
    /** The share sheet does not report a cancellation. */
    confirmSaved: () => Promise<boolean>;
}

/**
 * Resolves to null if a prompt answers false. A saved file stays in the cache: the target may
 * still be reading it.
 */
export async function shareBackup(
    context: DataContext,
    reportProgress: ReportProgress,
    { confirmSharing, confirmSaved }: SharePrompts,
): Promise<WrittenBackup | null> {
    const backup = await writeBackup(context, reportProgress);
    let isSaved = false;
    try {
        if (await confirmSharing()) {
            await context.services.shareSheet.shareFile(backup.uri, MIME_TYPE);
            isSaved = await confirmSaved();
        }
    } finally {
        if (!isSaved) {
            await context.services.fileStore.deleteFile(backup.uri);
        }
    }
    if (!isSaved) {
        return null;
    }
    await recordBackup(context, backup.createdAt);
    return backup;
}
