import { concatBytes, createView, equalBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

import { SALT_BYTE_COUNT, type KeyParameters } from '../../backup-key/keyDerivation';
import { BackupError } from '../BackupError';

const MAGIC = utf8ToBytes('THENARBK');
const FORMAT_VERSION = 1;
const MAX_ITERATION_COUNT = 2_000_000;

const VERSION_OFFSET = 8;
const ITERATION_COUNT_OFFSET = 12;
const SALT_OFFSET = 16;

export const BACKUP_ID_BYTE_COUNT = 16;
export const HEADER_BYTE_COUNT = SALT_OFFSET + SALT_BYTE_COUNT + BACKUP_ID_BYTE_COUNT;
export const UINT32_BYTE_COUNT = 4;
/** Above the largest stored file, and small enough to hold in memory. */
export const MAX_FRAME_BYTE_COUNT = 64 * 1024 * 1024;

export function encodeUint32(value: number): Uint8Array {
    const bytes = new Uint8Array(UINT32_BYTE_COUNT);
    createView(bytes).setUint32(0, value);
    return bytes;
}

/** Backups share one key, so a random `backupId` is what binds a frame to its own file. */
export function encodeHeader(parameters: KeyParameters, backupId: Uint8Array): Uint8Array {
    return concatBytes(
        MAGIC,
        encodeUint32(FORMAT_VERSION),
        encodeUint32(parameters.iterationCount),
        parameters.salt,
        backupId,
    );
}

export function decodeHeader(header: Uint8Array): KeyParameters {
    if (!equalBytes(header.subarray(0, MAGIC.length), MAGIC)) {
        throw new BackupError('foreignFile');
    }
    if (header.length < HEADER_BYTE_COUNT) {
        throw new BackupError('truncated');
    }
    const view = createView(header);
    const formatVersion = view.getUint32(VERSION_OFFSET);
    const iterationCount = view.getUint32(ITERATION_COUNT_OFFSET);
    if (formatVersion > FORMAT_VERSION) {
        throw new BackupError('newerVersion');
    }
    if (formatVersion === 0 || iterationCount === 0) {
        throw new BackupError('corrupted');
    }
    if (iterationCount > MAX_ITERATION_COUNT) {
        throw new BackupError('limitExceeded');
    }
    return { iterationCount, salt: header.slice(SALT_OFFSET, SALT_OFFSET + SALT_BYTE_COUNT) };
}
