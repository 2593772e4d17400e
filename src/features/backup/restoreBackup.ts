import type { DataContext } from '../../database/dataContext';
import {
    activateDataDirectory,
    generateDataDirectory,
    type DataDirectory,
} from '../../database/dataDirectory';
import { deleteDataDirectory, markDirectoryDisposable } from '../../database/disposableDirectories';
import { openDatabase } from '../../database/openDatabase';
import type { SecretKey } from '../../services/keyValueStores';
import type { Services } from '../../services/services';
import type { ReportProgress } from '../../utils/task';
import { readBackupKey, writeBackupKey } from '../backup-key/backupKeyStore';
import { writePreferences } from '../preferences/preferences';
import { copyExternalReferences } from './externalReferences';
import { readFrames } from './format/frameReader';
import { requireFreeSpace } from './freeSpace';
import { loadBackup } from './loadBackup';
import type { OpenedBackup } from './openBackup';
import { writeRestoreReview } from './restoreReview';

/** Allows for indexes, the search index and the write-ahead log. */
const DATABASE_SIZE_FACTOR = 4;

const LOCK_SECRET_KEYS: SecretKey[] = [
    'kioskSession',
    'backupPasswordAttempts',
    'passcodeAttempts',
    'passcode',
];

/** Where the user started the restore. The recovery screen has no open database. */
export type RestoreOrigin =
    { screen: 'settings' | 'firstRun'; context: DataContext } | { screen: 'recovery' };

/** Builds a complete data directory beside the active one. */
async function stageBackup(
    services: Services,
    backup: OpenedBackup,
    origin: RestoreOrigin,
    reportProgress: ReportProgress,
): Promise<DataDirectory> {
    const dataDirectory = generateDataDirectory(services);
    try {
        await markDirectoryDisposable(services.fileStore, dataDirectory.name);
        const database = await openDatabase(services, dataDirectory);
        const context = { database, dataDirectory, services };
        try {
            const missingFileCount = await readFrames(services, backup, (reader) =>
                loadBackup(context, reader, reportProgress),
            );
            if (origin.screen === 'settings') {
                await copyExternalReferences(origin.context, context);
            }
            await writeRestoreReview(context, { missingFileCount });
        } finally {
            await database.destroy();
        }
        await reportProgress(1);
        return dataDirectory;
    } catch (error) {
        await deleteDataDirectory(services.fileStore, dataDirectory.name);
        throw error;
    }
}

/** An unreadable directory stays on the device with its key, because it may be repairable. */
async function releaseActiveDirectory(
    { fileStore, secretStore }: Services,
    origin: RestoreOrigin,
): Promise<void> {
    if (origin.screen !== 'recovery') {
        return markDirectoryDisposable(fileStore, origin.context.dataDirectory.name);
    }
    const directorySecret = await secretStore.getSecret('dataDirectory');
    const retainedLines = (await secretStore.getSecret('unreadableDataDirectories')) ?? '';
    if (directorySecret !== null && !retainedLines.includes(directorySecret)) {
        await secretStore.setSecret(
            'unreadableDataDirectories',
            `${retainedLines}${directorySecret}\n`,
        );
    }
}

async function applyDeviceSettings(
    services: Services,
    { key, manifest }: OpenedBackup,
    origin: RestoreOrigin,
): Promise<void> {
    const keepsCredentials = origin.screen === 'settings';
    if (!keepsCredentials || (await readBackupKey(services)) === null) {
        await writeBackupKey(services, key);
    }
    if (!keepsCredentials) {
        for (const secretKey of LOCK_SECRET_KEYS) {
            await services.secretStore.deleteSecret(secretKey);
        }
    }
    if (manifest.preferences !== null) {
        await writePreferences(services.preferenceStore, manifest.preferences);
    }
}

/**
 * Replaces the active data directory. If it rejects, the current records are unchanged.
 * If it resolves, the caller must reopen the data context.
 */
export async function restoreBackup(
    services: Services,
    backup: OpenedBackup,
    origin: RestoreOrigin,
    reportProgress: ReportProgress,
): Promise<void> {
    const { fileByteCount } = backup.manifest;
    const backupByteCount = await services.fileStore.getFileSize(backup.uri);
    const rowByteCount = Math.max(0, backupByteCount - fileByteCount);
    await requireFreeSpace(services, fileByteCount + rowByteCount * DATABASE_SIZE_FACTOR);

    const directory = await stageBackup(services, backup, origin, reportProgress);
    await releaseActiveDirectory(services, origin);
    await activateDataDirectory(services, directory);

    try {
        await applyDeviceSettings(services, backup, origin);
    } catch (error) {
        // The restored directory is active, so the restore must not be shown as failed.
        services.crashReporter.capture(error);
    }
}
