import type { Services } from '../../services/services';

const TEMPORARY_DIRECTORY_NAME = 'Temporary';
/** Holds one empty marker, named `<epoch ms>_<temporary directory>`, per outgoing file. */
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

const FILE_EXTENSIONS: Record<string, string> = {
    'application/pdf': 'pdf',
    'image/jpeg': 'jpg',
    'image/png': 'png',
    'image/svg+xml': 'svg',
};

export function getFileExtension(mimeType: string): string {
    return FILE_EXTENSIONS[mimeType] ?? 'bin';
}

/** Returns a unique cache URI that ends in `fileName`. Nothing is written. */
export function createTemporaryFileUri(
    { cryptography, fileStore }: Services,
    fileName: string,
): string {
    const directoryUri = `${fileStore.cacheDirectoryUri}/${TEMPORARY_DIRECTORY_NAME}`;
    return `${directoryUri}/${cryptography.createUuid()}/${encodeURIComponent(fileName)}`;
}

/** Writes plaintext for a viewer and returns its URI. */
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
 * Lets `deleteExpiredOutgoingFiles` delete the temporary file at `uri`. The caller cannot: on
 * Android the share target or printer reads the file after the call resolves.
 */
export function markFileOutgoing({ clock, fileStore }: Services, uri: string): Promise<void> {
    const markerName = `${clock.getCurrentDate().getTime()}_${uri.split('/').at(-2)}`;
    const markerUri = `${fileStore.cacheDirectoryUri}/${OUTGOING_DIRECTORY_NAME}/${markerName}`;
    return fileStore.writeFile(markerUri, new Uint8Array());
}

export async function writeOutgoingFile(
    services: Services,
    fileName: string,
    bytes: Uint8Array,
): Promise<string> {
    const uri = createTemporaryFileUri(services, fileName);
    await markFileOutgoing(services, uri);
    await services.fileStore.writeFile(uri, bytes);
    return uri;
}

export async function deleteExpiredOutgoingFiles({ clock, fileStore }: Services): Promise<void> {
    const markersUri = `${fileStore.cacheDirectoryUri}/${OUTGOING_DIRECTORY_NAME}`;
    const temporaryUri = `${fileStore.cacheDirectoryUri}/${TEMPORARY_DIRECTORY_NAME}`;
    for (const markerName of await fileStore.listDirectory(markersUri)) {
        const [markedAtMs, directoryName] = markerName.split('_');
        // The age is negative after the clock is set back.
        const ageMs = clock.getCurrentDate().getTime() - Number(markedAtMs);
        if (Math.abs(ageMs) >= OUTGOING_FILE_LIFETIME_MS) {
            await fileStore.deleteDirectory(`${temporaryUri}/${directoryName}`);
            await fileStore.deleteFile(`${markersUri}/${markerName}`);
        }
    }
}

export async function deletePlaintextCache({ fileStore }: Services): Promise<void> {
    for (const directoryName of PLAINTEXT_DIRECTORY_NAMES) {
        await fileStore.deleteDirectory(`${fileStore.cacheDirectoryUri}/${directoryName}`);
    }
}
