import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

import { BackupError } from '../BackupError';

const ENTRY_NAME = 'data.json';

export async function zipJson(json: string): Promise<Uint8Array> {
    const { default: JSZip } = await import('jszip');
    // Given a string, jszip corrupts a surrogate pair that spans two of its chunks.
    const archive = new JSZip().file(ENTRY_NAME, utf8fromStringLoose(json));
    // Without a JIT, DEFLATE takes ten times as long as STORE.
    return archive.generateAsync({ type: 'uint8array', compression: 'STORE' });
}

export async function unzipJson(archive: Uint8Array): Promise<string> {
    const { default: JSZip } = await import('jszip');
    const entry = (await JSZip.loadAsync(archive)).file(ENTRY_NAME);
    if (entry === null) {
        throw new BackupError('corrupted');
    }
    return utf8toString(await entry.async('uint8array'));
}
