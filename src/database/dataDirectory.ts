import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { FileStore } from '../services/fileStore';
import { readJsonSecret } from '../services/jsonSecrets';
import type { Services } from '../services/services';

export const DATABASE_FILE_NAME = 'records.db';
const DATABASE_KEY_BYTE_COUNT = 32;

const dataDirectorySchema = z.object({ name: z.string(), databaseKeyHex: z.string() });

/** One database and its stored files. */
export type DataDirectory = z.infer<typeof dataDirectorySchema>;

export function getDataRootUri(fileStore: FileStore): string {
    return `${fileStore.documentDirectoryUri}/data`;
}

export function getDataDirectoryUri(fileStore: FileStore, directoryName: string): string {
    return `${getDataRootUri(fileStore)}/${directoryName}`;
}

/** Generates a name and a key. Nothing is written. */
export function generateDataDirectory({ cryptography }: Services): DataDirectory {
    return {
        name: cryptography.createUuid(),
        databaseKeyHex: bytesToHex(cryptography.getRandomBytes(DATABASE_KEY_BYTE_COUNT)),
    };
}

export function readActiveDataDirectory(services: Services): Promise<DataDirectory | null> {
    return readJsonSecret(services.secretStore, 'dataDirectory', dataDirectorySchema);
}

/** Switches to `directory` atomically, with one secure-store write. */
export function activateDataDirectory(services: Services, directory: DataDirectory): Promise<void> {
    return services.secretStore.setSecret('dataDirectory', JSON.stringify(directory));
}

export async function listDirectoriesWithDatabase(fileStore: FileStore): Promise<string[]> {
    const directoryNames: string[] = [];
    for (const name of await fileStore.listDirectory(getDataRootUri(fileStore))) {
        const databaseUri = `${getDataDirectoryUri(fileStore, name)}/${DATABASE_FILE_NAME}`;
        if (await fileStore.hasFile(databaseUri)) {
            directoryNames.push(name);
        }
    }
    return directoryNames;
}
