import type { Services } from '../../services/services';

const TEMPORARY_DIRECTORY_NAME = 'Temporary';
const OUTGOING_DIRECTORY_NAME = 'Outgoing';
const OUTGOING_FILE_LIFETIME_MS = 10 * 60_000;
const MAX_BASE_NAME_CODE_POINTS = 60;

/** Cache subdirectories in which this app or an Expo module writes plaintext. */
const PLAINTEXT_DIRECTORY_NAMES = [
    TEMPORARY_DIRECTORY_NAME,
    OUTGOING_DIRECTORY_NAME,
    'DocumentPicker',
    'ImageManipulator',
    'ImagePicker',
    'Print',
];

/** Builds a file name that is valid on every platform from arbitrary user text. */
export function buildSafeFileName(title: string, extension: string): string {
    const safeTitle = title
        .normalize('NFC')
        .replace(/['’]/g, '')
        .replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ')
        .trim();
    const baseName = [...safeTitle].slice(0, MAX_BASE_NAME_CODE_POINTS).join('').trim();
    return `${baseName || 'Thenar'}.${extension}`;
}

/** Returns a unique cache URI that ends in `fileName`. Nothing is written. */
export function createTemporaryFileUri(
    { cryptography, fileStore }: Services,
    fileName: string,
): string {
    const directoryUri = `${fileStore.cacheDirectoryUri}/${TEMPORARY_DIRECTORY_NAME}`;
    return `${directoryUri}/${cryptography.createUuid()}/${encodeURIComponent(fileName)}`;
}

/** Writes plaintext for a viewer or the share sheet and returns its URI. */
export async function writeTemporaryFile(
    services: Services,
    fileName: string,
    bytes: Uint8Array,
): Promise<string> {
    const uri = createTemporaryFileUri(services, fileName);
    await services.fileStore.writeFile(uri, bytes);
    return uri;
}

/**
 * Returns a cache URI for the share sheet or the printer. On Android the target reads the file
 * after the call resolves, so `deleteExpiredOutgoingFiles` deletes it instead of the caller.
 */
export function createOutgoingFileUri(
    { clock, cryptography, fileStore }: Services,
    fileName: string,
): string {
    const directoryUri = `${fileStore.cacheDirectoryUri}/${OUTGOING_DIRECTORY_NAME}`;
    const entryName = `${clock.getCurrentDate().getTime()}_${cryptography.createUuid()}`;
    return `${directoryUri}/${entryName}/${encodeURIComponent(fileName)}`;
}

export async function writeOutgoingFile(
    services: Services,
    fileName: string,
    bytes: Uint8Array,
): Promise<string> {
    const uri = createOutgoingFileUri(services, fileName);
    await services.fileStore.writeFile(uri, bytes);
    return uri;
}

export async function deleteExpiredOutgoingFiles({ clock, fileStore }: Services): Promise<void> {
    const directoryUri = `${fileStore.cacheDirectoryUri}/${OUTGOING_DIRECTORY_NAME}`;
    for (const entryName of await fileStore.listDirectory(directoryUri)) {
        const ageMs = clock.getCurrentDate().getTime() - Number.parseInt(entryName, 10);
        if (ageMs >= OUTGOING_FILE_LIFETIME_MS) {
            await fileStore.deleteDirectory(`${directoryUri}/${entryName}`);
        }
    }
}

export async function deletePlaintextCache({ fileStore }: Services): Promise<void> {
    for (const directoryName of PLAINTEXT_DIRECTORY_NAMES) {
        await fileStore.deleteDirectory(`${fileStore.cacheDirectoryUri}/${directoryName}`);
    }
}
