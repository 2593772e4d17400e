import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { FileStore } from '../fileStore';

function removeTrailingSlash(uri: string): string {
    return uri.replace(/\/$/, '');
}

function openTruncatedFile(uri: string): FileHandle {
    const file = new File(uri);
    if (!file.exists) {
        file.create({ intermediates: true });
    }
    return file.open(FileMode.Truncate);
}

function deleteIfPresent(entry: File | Directory): void {
    if (entry.exists) {
        entry.delete();
    }
}

export const fileStore: FileStore = {
    documentDirectoryUri: removeTrailingSlash(Paths.document.uri),
    cacheDirectoryUri: removeTrailingSlash(Paths.cache.uri),

    async listDirectory(uri) {
        const directory = new Directory(uri);
        return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async createDirectory(uri) {
        new Directory(uri).create({ intermediates: true, idempotent: true });
    },
    deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),

    async excludeFromSystemBackup(directoryUri) {
        // On Android the manifest's backup rules exclude every directory.
        if (Platform.OS === 'ios') {
            await ReactNativeBlobUtil.ios.excludeFromBackupKey(directoryUri.replace('file://', ''));
        }
    },

    hasFile: async (uri) => new File(uri).exists,
    getFileSize: async (uri) => new File(uri).size,
    readFile: async (uri) => new File(uri).bytes(),
    async writeFile(uri, bytes) {
        // On Android, File.write ignores a partial write to a full disk. A handle throws.
        const handle = openTruncatedFile(uri);
        try {
            handle.writeBytes(bytes);
        } finally {
            handle.close();
        }
    },
    deleteFile: async (uri) => deleteIfPresent(new File(uri)),

    async openReader(uri) {
        const handle = new File(uri).open(FileMode.ReadOnly);
        return {
            readBytes: async (byteCount) => handle.readBytes(byteCount),
            close: async () => handle.close(),
        };
    },
    async openWriter(uri) {
        const handle = openTruncatedFile(uri);
        return {
            writeBytes: async (bytes) => handle.writeBytes(bytes),
            close: async () => handle.close(),
        };
    },

    getAvailableByteCount: async () => Paths.availableDiskSpace,
};
