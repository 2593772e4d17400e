import { Directory } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDeviceBackupServices } from '../backupServices';

const mockCopySource = jest.fn();

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(),
    deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
    Directory: { pickDirectoryAsync: jest.fn() },
    Paths: jest.requireActual('node:path'),
    File: function File(uri: string) {
        return { uri, name: uri.split('/').at(-1), extension: '.thenar', copy: mockCopySource };
    },
}));

const SOURCE_URI = 'file:///cache/backup.thenar';
const { backupIterationCount, directoryPicker, wakeLock } = createDeviceBackupServices();

async function pickMockDirectory() {
    const savedFile = { copy: jest.fn() };
    const subdirectory = { list: () => [savedFile], delete: jest.fn() };
    const createDirectory = jest.fn(() => subdirectory);
    jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue({ createDirectory } as never);
    const directory = (await directoryPicker.pickDirectory())!;
    return { directory, createDirectory, subdirectory, savedFile };
}

beforeEach(() => jest.resetAllMocks());

it('uses 600,000 PBKDF2 iterations', () => {
    expect(backupIterationCount).toBe(600_000);
});

describe('directoryPicker', () => {
    it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
        'resolves to null on %s',
        async (code) => {
            jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code });

            expect(await directoryPicker.pickDirectory()).toBeNull();
        },
    );

    it('propagates any other error', async () => {
        jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('no activity'));

        await expect(directoryPicker.pickDirectory()).rejects.toThrow('no activity');
    });

    it('copies the file into a subdirectory of the same name', async () => {
        const { directory, createDirectory, subdirectory } = await pickMockDirectory();

        await directory.saveFile(SOURCE_URI);

        expect(createDirectory).toHaveBeenCalledWith('backup');
        expect(mockCopySource).toHaveBeenCalledWith(subdirectory);
    });

    it('reads back from the saved copy', async () => {
        const { directory, savedFile } = await pickMockDirectory();
        const externalFile = await directory.saveFile(SOURCE_URI);

        await externalFile.copyFile('file:///cache/copy');

        const expectedTarget = expect.objectContaining({ uri: 'file:///cache/copy' });
        expect(savedFile.copy).toHaveBeenCalledWith(expectedTarget, { overwrite: true });
    });

    it('deletes a partial copy', async () => {
        const { directory, subdirectory } = await pickMockDirectory();
        mockCopySource.mockRejectedValue(new Error('ENOSPC'));

        await expect(directory.saveFile(SOURCE_URI)).rejects.toThrow('ENOSPC');
        expect(subdirectory.delete).toHaveBeenCalledTimes(1);
    });
});

describe('wakeLock', () => {
    it('releases its tag when the operation rejects', async () => {
        const pendingResult = wakeLock.runWithWakeLock(() => Promise.reject(new Error('failure')));

        await expect(pendingResult).rejects.toThrow('failure');
        const [tag] = jest.mocked(activateKeepAwakeAsync).mock.calls[0]!;
        expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
    });

    it('returns the result although the native calls reject', async () => {
        jest.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('no activity'));
        jest.mocked(deactivateKeepAwake).mockRejectedValue(new Error('no activity'));

        expect(await wakeLock.runWithWakeLock(async () => 'result')).toBe('result');
    });
});
