import { createTestContext } from '../../../../test/createTestContext';
import { createTestServices } from '../../../../test/createTestServices';
import { getDataRootUri, listDirectoriesWithDatabase } from '../../../database/dataDirectory';
import { markDirectoryDisposable } from '../../../database/disposableDirectories';
import { sql } from '../../../database/kysely';
import { NewerSchemaError } from '../../../database/migrate';
import { findPractice } from '../../practice/practiceRepository';
import { MissingDatabaseKeyError, openDataContext } from '../openDataContext';

async function createClosedInstallation() {
    const context = await createTestContext();
    await context.database.destroy();
    return context;
}

describe('database and key', () => {
    it('starts a new installation if neither exists', async () => {
        const context = await openDataContext(await createTestServices());

        expect(await findPractice(context)).toBeNull();
    });

    it('opens the records if both exist', async () => {
        const { services } = await createClosedInstallation();

        const context = await openDataContext(services);

        expect(await findPractice(context)).toMatchObject({ name: 'Harbour Massage Studio' });
    });

    it('clears the secrets of an uninstalled app if only the key exists', async () => {
        const { services, dataDirectory } = await createClosedInstallation();
        await services.secretStore.setSecret('passcode', 'record');
        await services.fileStore.deleteDirectory(getDataRootUri(services.fileStore));

        const context = await openDataContext(services);

        expect(await services.secretStore.getSecret('passcode')).toBeNull();
        expect(context.dataDirectory.databaseKeyHex).not.toBe(dataDirectory.databaseKeyHex);
    });

    it('rejects and writes nothing if only the database exists', async () => {
        const { services } = await createClosedInstallation();
        await services.secretStore.deleteSecret('dataDirectory');
        const expectedUris = [...services.files.keys()];

        await expect(openDataContext(services)).rejects.toThrow(MissingDatabaseKeyError);
        expect([...services.files.keys()]).toEqual(expectedUris);
        expect(await services.secretStore.getSecret('dataDirectory')).toBeNull();
    });

    it('does not treat a keychain failure as a new installation', async () => {
        const { services, dataDirectory } = await createClosedInstallation();
        jest.spyOn(services.secretStore, 'getSecret').mockRejectedValueOnce(new Error('keychain'));

        await expect(openDataContext(services)).rejects.toThrow('keychain');
        expect((await openDataContext(services)).dataDirectory).toEqual(dataDirectory);
    });
});

it('rejects a database with a newer schema version', async () => {
    const { database, services } = await createTestContext();
    await sql`PRAGMA user_version = 999`.execute(database);

    await expect(openDataContext(services)).rejects.toThrow(NewerSchemaError);
});

describe('other data directories', () => {
    it('deletes a disposable one and keeps an unmarked one', async () => {
        const { services, dataDirectory } = await createClosedInstallation();
        const { fileStore } = services;
        for (const path of ['staged/records.db', 'staged/files/a', 'unreadable/records.db']) {
            await fileStore.writeFile(`${getDataRootUri(fileStore)}/${path}`, Uint8Array.of(1));
        }
        await markDirectoryDisposable(fileStore, 'staged');

        await openDataContext(services);

        const directoryNames = await fileStore.listDirectory(getDataRootUri(fileStore));
        expect(directoryNames).toEqual([dataDirectory.name, 'unreadable']);
    });

    it('keeps the active directory even if it is marked', async () => {
        const { services, dataDirectory } = await createClosedInstallation();
        await markDirectoryDisposable(services.fileStore, dataDirectory.name);

        const context = await openDataContext(services);

        expect(await listDirectoriesWithDatabase(services.fileStore)).toEqual([dataDirectory.name]);
        expect(await findPractice(context)).not.toBeNull();
    });
});
