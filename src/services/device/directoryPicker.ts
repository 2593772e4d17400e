import { Directory, File, Paths } from 'expo-file-system';

import type { DirectoryPicker, ExternalFile } from '../backupServices';

/** The codes of iOS and Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/**
 * Uses the native copy: on Android a FileHandle does not retain the descriptor of a content URI,
 * so garbage collection can close it during a long write. `copy` does not return the new file's
 * opaque URI, so the file gets its own subdirectory, in which it is the only entry.
 */
async function saveFile(directory: Directory, sourceUri: string): Promise<ExternalFile> {
    const source = new File(sourceUri);
    const subdirectory = directory.createDirectory(Paths.basename(source.name, source.extension));
    try {
        await source.copy(subdirectory);
        const [file] = subdirectory.list();
        if (file === undefined) {
            throw new Error('subdirectory is empty after the copy.');
        }
        return {
            copyFile: (targetUri) => file.copy(new File(targetUri), { overwrite: true }),
            deleteFile: async () => subdirectory.delete(),
        };
    } catch (error) {
        subdirectory.delete();
        throw error;
    }
}

export const directoryPicker: DirectoryPicker = {
    async pickDirectory() {
        try {
            const directory = await Directory.pickDirectoryAsync();
            return { saveFile: (sourceUri) => saveFile(directory, sourceUri) };
        } catch (error) {
            if (CANCELLATION_CODES.includes((error as { code?: string }).code)) {
                return null;
            }
            throw error;
        }
    },
};
