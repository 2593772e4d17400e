import type { DataContext } from '../../database/dataContext';
import {
    activateDataDirectory,
    generateDataDirectory,
    listDirectoriesWithDatabase,
    readActiveDataDirectory,
    type DataDirectory,
} from '../../database/dataDirectory';
import { deleteDisposableDirectories } from '../../database/disposableDirectories';
import { migrateToLatestSchema } from '../../database/migrate';
import { openDatabase } from '../../database/openDatabase';
import { SECRET_KEYS } from '../../services/keyValueStores';
import type { Services } from '../../services/services';
import { readPendingImageTarget } from '../attachments/pendingImagePick';
import { deleteUnreferencedFiles } from '../file-storage/storedFiles';
import { deletePlaintextCache } from '../file-storage/temporaryFiles';

export class MissingDatabaseKeyError extends Error {
    override name = 'MissingDatabaseKeyError';
}

async function initializeInstallation(services: Services): Promise<DataDirectory> {
    // iOS keychain entries survive an uninstall.
    for (const key of SECRET_KEYS) {
        await services.secretStore.deleteSecret(key);
    }
    // The key is stored before the database is created, so no database exists without one.
    const dataDirectory = generateDataDirectory(services);
    await activateDataDirectory(services, dataDirectory);
    return dataDirectory;
}

async function resolveDataDirectory(services: Services): Promise<DataDirectory> {
    const directoryNames = await listDirectoriesWithDatabase(services.fileStore);
    if (directoryNames.length === 0) {
        return initializeInstallation(services);
    }
    const activeDirectory = await readActiveDataDirectory(services);
    if (activeDirectory === null || !directoryNames.includes(activeDirectory.name)) {
        throw new MissingDatabaseKeyError('No existing database matches the dataDirectory secret.');
    }
    return activeDirectory;
}

/** Opens the active data directory, or creates one on a new installation. */
export async function openDataContext(services: Services): Promise<DataContext> {
    const dataDirectory = await resolveDataDirectory(services);
    // An interrupted restore may have filled the storage that opening the database needs.
    await deleteDisposableDirectories(services.fileStore, dataDirectory.name).catch(
        (error: unknown) => services.crashReporter.capture(error),
    );
    const database = await openDatabase(services, dataDirectory);
    try {
        await migrateToLatestSchema(database);
    } catch (error) {
        await database.destroy();
        throw error;
    }

    const context = { database, dataDirectory, services };
    try {
        // After an interrupted pick the cache holds the picture. `recoverPendingImages` clears it.
        if ((await readPendingImageTarget(services)) === null) {
            await deletePlaintextCache(services);
        }
        await deleteUnreferencedFiles(context);
    } catch (error) {
        // A failed cleanup must not block access to records. It runs again at the next launch.
        services.crashReporter.capture(error);
    }
    return context;
}
