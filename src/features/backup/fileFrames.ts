import { hexToBytes } from '@noble/hashes/utils.js';

import type { DataContext } from '../../database/dataContext';
import { getStoredFileUri } from '../file-storage/storedFiles';
import { BackupError } from './BackupError';
import type { FrameReader } from './format/frameReader';
import type { FrameWriter } from './format/frameWriter';

/** An id becomes a file name, so one from a backup must not be a path. */
const FILE_ID_PATTERN = /^[\w-]+$/;

interface FileKey {
    id: string;
    keyHex: string;
}

function listFileKeys({ database }: DataContext): Promise<FileKey[]> {
    return database.selectFrom('storedFile').select(['id', 'keyHex']).orderBy('id').execute();
}

async function readAuthenticatedCiphertext(
    context: DataContext,
    { id, keyHex }: FileKey,
): Promise<Uint8Array> {
    const { cryptography, fileStore } = context.services;
    const ciphertext = await fileStore.readFile(getStoredFileUri(context, id));
    await cryptography.decryptBytes(ciphertext, hexToBytes(keyHex));
    return ciphertext;
}

/** A missing or corrupted file gets an empty frame. Returns the ids of those files. */
export async function writeFileFrames(
    context: DataContext,
    writer: FrameWriter,
    reportFrame: () => Promise<void>,
): Promise<string[]> {
    const missingFileIds: string[] = [];
    for (const fileKey of await listFileKeys(context)) {
        const ciphertext = await readAuthenticatedCiphertext(context, fileKey).catch(() => null);
        if (ciphertext === null) {
            missingFileIds.push(fileKey.id);
        }
        await writer.writeFileFrame(ciphertext ?? new Uint8Array());
        await reportFrame();
    }
    return missingFileIds;
}

async function restoreFile(
    context: DataContext,
    { id, keyHex }: FileKey,
    ciphertext: Uint8Array,
): Promise<void> {
    const { cryptography, fileStore } = context.services;
    try {
        await cryptography.decryptBytes(ciphertext, hexToBytes(keyHex));
    } catch (cause) {
        throw new BackupError('corrupted', { cause });
    }
    await fileStore.writeFile(getStoredFileUri(context, id), ciphertext);
}

/** Requires the restored `stored_file` rows. Returns the ids of the files whose frame is empty. */
export async function restoreFileFrames(
    context: DataContext,
    reader: FrameReader,
    reportFrame: () => Promise<void>,
): Promise<string[]> {
    const missingFileIds: string[] = [];
    for (const fileKey of await listFileKeys(context)) {
        if (!FILE_ID_PATTERN.test(fileKey.id)) {
            throw new BackupError('corrupted');
        }
        const ciphertext = await reader.readFileFrame();
        if (ciphertext.length === 0) {
            missingFileIds.push(fileKey.id);
        } else {
            await restoreFile(context, fileKey, ciphertext);
        }
        await reportFrame();
    }
    return missingFileIds;
}
