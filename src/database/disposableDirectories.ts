import type { FileStore } from '../services/fileStore';
import { getDataDirectoryUri, getDataRootUri } from './dataDirectory';

function getMarkerUri(fileStore: FileStore, directoryName: string): string {
    return `${getDataDirectoryUri(fileStore, directoryName)}/disposable`;
}

/** Lets the next launch delete the data directory, unless it is the active one by then. */
export function markDirectoryDisposable(
    fileStore: FileStore,
    directoryName: string,
): Promise<void> {
    return fileStore.writeFile(getMarkerUri(fileStore, directoryName), new Uint8Array());
}

/** The marker is deleted last, so the next launch completes an interrupted deletion. */
export async function deleteDataDirectory(
    fileStore: FileStore,
    directoryName: string,
): Promise<void> {
    const directoryUri = getDataDirectoryUri(fileStore, directoryName);
    for (const entryName of await fileStore.listDirectory(directoryUri)) {
        const entryUri = `${directoryUri}/${entryName}`;
        if (!(await fileStore.hasFile(entryUri))) {
            await fileStore.deleteDirectory(entryUri);
        } else if (entryUri !== getMarkerUri(fileStore, directoryName)) {
            await fileStore.deleteFile(entryUri);
        }
    }
    await fileStore.deleteDirectory(directoryUri);
}

/** Unmarks the active directory and deletes the other marked ones. Unmarked ones are kept. */
export async function deleteDisposableDirectories(
    fileStore: FileStore,
    activeDirectoryName: string,
): Promise<void> {
    await fileStore.deleteFile(getMarkerUri(fileStore, activeDirectoryName));
    for (const name of await fileStore.listDirectory(getDataRootUri(fileStore))) {
        const isMarked = await fileStore.hasFile(getMarkerUri(fileStore, name));
        if (isMarked && name !== activeDirectoryName) {
            await deleteDataDirectory(fileStore, name);
        }
    }
}
