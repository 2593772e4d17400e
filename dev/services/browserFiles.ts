import type { FileStore } from '../../src/services/fileStore';
import type { PickedDocument } from '../../src/services/media';

function showFileDialog(accept: string, multiple: boolean): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept,
        multiple,
    });
    return new Promise((resolve) => {
        input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

/** Shows the browser's file dialog and copies the selection into the cache, as a device does. */
export async function pickBrowserFiles(
    fileStore: FileStore,
    { accept, allowsMultiple }: { accept: string; allowsMultiple: boolean },
): Promise<PickedDocument[]> {
    const files = await showFileDialog(accept, allowsMultiple);
    return Promise.all(
        files.map(async (file) => {
            const uri = `${fileStore.cacheDirectoryUri}/DocumentPicker/${crypto.randomUUID()}`;
            await fileStore.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
            return { uri, fileName: file.name };
        }),
    );
}

export async function downloadFile(
    fileStore: FileStore,
    uri: string,
    mimeType: string,
): Promise<void> {
    const blob = new Blob([(await fileStore.readFile(uri)).slice()], { type: mimeType });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    link.click();
}
