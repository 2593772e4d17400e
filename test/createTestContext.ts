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

/** Migrating takes longer than most tests, so the tests of a file copy one result. */
let migratedDatabaseBytes: Uint8Array | undefined;

function getDatabaseUri({ fileStore }: Services, { name }: DataDirectory) {
    return `${getDataDirectoryUri(fileStore, name)}/${DATABASE_FILE_NAME}`;
}

async function createMigratedDatabaseBytes() {
    const { services, database, dataDirectory } = await openDataContext(await createTestServices());
    await database.destroy();
    return services.fileStore.readFile(getDatabaseUri(services, dataDirectory));
}

/** A new installation with a migrated database, before first run. */
export async function createEmptyContext() {
    const services = await createTestServices();
    const dataDirectory = generateDataDirectory(services);
    migratedDatabaseBytes ??= await createMigratedDatabaseBytes();
    await services.fileStore.writeFile(getDatabaseUri(services, dataDirectory), migratedDatabaseBytes);
    await activateDataDirectory(services, dataDirectory);
    return { ...(await openDataContext(services)), services };
}

/** An installation with a practice and no clients. */
export async function createTestContext(profile: Partial<PracticeProfile> = {}) {
    const context = await createEmptyContext();
    await setUpPractice(context, {
        name: 'Harbour Massage Studio',
        practitionerName: 'Dana Whitfield',
        credentials: 'LMT',
        profession: 'massage',
        defaultFormat: 'SOAP',
        ...profile,
    });
    return context;
}

export type TestContext = Awaited<ReturnType<typeof createEmptyContext>>;
