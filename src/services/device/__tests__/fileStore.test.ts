import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { fileStore } from '../fileStore';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const DIRECTORY_URI = `${fileStore.documentDirectoryUri}/data`;
const FILE_URI = `${DIRECTORY_URI}/files/first`;

afterEach(() => fileStore.deleteDirectory(DIRECTORY_URI));

it('creates the parent directories of a new file', async () => {
    await fileStore.writeFile(FILE_URI, Uint8Array.of(1));

    expect(await fileStore.listDirectory(DIRECTORY_URI)).toEqual(['files']);
});

it('replaces the whole content of a longer file', async () => {
    await fileStore.writeFile(FILE_URI, Uint8Array.of(1, 2, 3));

    await fileStore.writeFile(FILE_URI, Uint8Array.of(9));

    expect([...(await fileStore.readFile(FILE_URI))]).toEqual([9]);
});

it('reads consecutive writes in chunks, and no bytes at the end of the file', async () => {
    const writer = await fileStore.openWriter(FILE_URI);
    await writer.writeBytes(Uint8Array.of(1));
    await writer.writeBytes(Uint8Array.of(2, 3));
    await writer.close();

    const reader = await fileStore.openReader(FILE_URI);
    const readChunk = async () => [...(await reader.readBytes(2))];

    expect([await readChunk(), await readChunk(), await readChunk()]).toEqual([[1, 2], [3], []]);
});

it('lists a missing directory as empty', async () => {
    expect(await fileStore.listDirectory(DIRECTORY_URI)).toEqual([]);
});

it('ignores the deletion of a missing file', async () => {
    await expect(fileStore.deleteFile(FILE_URI)).resolves.toBeUndefined();
});

it('excludes a directory from system backups by path, on iOS only', async () => {
    await fileStore.excludeFromSystemBackup('file:///Documents/data');

    expect(jest.mocked(ReactNativeBlobUtil.ios.excludeFromBackupKey).mock.calls).toEqual(
        Platform.OS === 'ios' ? [['/Documents/data']] : [],
    );
});
