import {
    activateDataDirectory,
    DATABASE_FILE_NAME,
    generateDataDirectory,
    getDataDirectoryUri,
    type DataDirectory,
} from '../src/database/dataDirectory';
import { setUpPractice } from '../src/features/practice-setup/setUpPractice';
import type { PracticeProfile } from '../src/features/practice/practice';
import { openDataContext } from '../src/features/startup/openDataContext';
import type { Services } from '../src/services/services';
import { createTestServices } from './createTestServices';

const DEFAULT_PROFILE: PracticeProfile = {
    name: 'Harbour Massage Studio',
    practitionerName: 'Dana Whitfield',
    credentials: 'LMT',
    profession: 'massage',
    defaultFormat: 'SOAP',
};

/** Creating a database takes longer than most tests, so the tests of a file copy one per profile. */
const databaseBytesCache = new Map<string, Uint8Array>();

function getDatabaseUri({ fileStore }: Services, { name }: DataDirectory) {
    return `${getDataDirectoryUri(fileStore, name)}/${DATABASE_FILE_NAME}`;
}

async function createDatabaseBytes(profile: PracticeProfile | null) {
    const context = await openDataContext(await createTestServices());
    const { services, database, dataDirectory } = context;
    if (profile !== null) {
        await setUpPractice(context, profile);
    }
    await database.destroy();
    return services.fileStore.readFile(getDatabaseUri(services, dataDirectory));
}

async function createInstallation(profile: PracticeProfile | null) {
    const cacheKey = JSON.stringify(profile);
    const databaseBytes = databaseBytesCache.get(cacheKey) ?? (await createDatabaseBytes(profile));
    databaseBytesCache.set(cacheKey, databaseBytes);

    const services = await createTestServices();
    const dataDirectory = generateDataDirectory(services);
    await services.fileStore.writeFile(getDatabaseUri(services, dataDirectory), databaseBytes);
    await activateDataDirectory(services, dataDirectory);
    return { ...(await openDataContext(services)), services };
}

/** A new installation with a migrated database, before first run. */
export function createEmptyContext() {
    return createInstallation(null);
}

/** An installation with a practice and no clients. */
export function createTestContext(profile: Partial<PracticeProfile> = {}) {
    return createInstallation({ ...DEFAULT_PROFILE, ...profile });
}

export type TestContext = Awaited<ReturnType<typeof createInstallation>>;
