import { concatBytes } from '@noble/hashes/utils.js';

import type { FileStore } from '../../src/services/fileStore';
import type { KeyValueStorage } from './keyValueStorage';

const AVAILABLE_BYTE_COUNT = 8 * 1024 ** 3;

/** Stores each file under its URI. Directories exist only as URI prefixes. */
export function createKeyValueFileStore(storage: KeyValueStorage<Uint8Array>): FileStore {
    async function listDescendantUris(directoryUri: string): Promise<string[]> {
        return (await storage.listKeys()).filter((uri) => uri.startsWith(`${directoryUri}/`));
    }

    async function readFile(uri: string): Promise<Uint8Array> {
        const bytes = await storage.getValue(uri);
        if (bytes === undefined) {
            throw new Error(`No file exists at uri ${uri}.`);
        }
        return bytes;
    }

    return {
        documentDirectoryUri: 'file:///documents',
        cacheDirectoryUri: 'file:///cache',
        async listDirectory(uri) {
            const entryNames = (await listDescendantUris(uri)).map((descendantUri) =>
                descendantUri.slice(uri.length + 1).replace(/\/.*/, ''),
            );
            return [...new Set(entryNames)];
        },
        createDirectory: () => Promise.resolve(),
        async deleteDirectory(uri) {
            for (const descendantUri of await listDescendantUris(uri)) {
                await storage.deleteValue(descendantUri);
            }
        },
        excludeFromSystemBackup: () => Promise.resolve(),
        hasFile: async (uri) => (await storage.listKeys()).includes(uri),
        getFileSize: async (uri) => (await readFile(uri)).length,
        readFile,
        writeFile: (uri, bytes) => storage.setValue(uri, new Uint8Array(bytes)),
        deleteFile: (uri) => storage.deleteValue(uri),
        async openReader(uri) {
            const bytes = await readFile(uri);
            let offset = 0;
            return {
                async readBytes(byteCount) {
                    const chunk = bytes.slice(offset, offset + byteCount);
                    offset += chunk.length;
                    return chunk;
                },
                close: () => Promise.resolve(),
            };
        },
        async openWriter(uri) {
            const chunks: Uint8Array[] = [];
            await storage.setValue(uri, new Uint8Array());
            return {
                async writeBytes(bytes) {
                    chunks.push(new Uint8Array(bytes));
                },
                close: () => storage.setValue(uri, concatBytes(...chunks)),
            };
        },
        getAvailableByteCount: () => Promise.resolve(AVAILABLE_BYTE_COUNT),
    };
}
