import { utf8toString } from '@exodus/bytes/utf8.js';
import { concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

import type { Cryptography } from '../../../services/cryptography';
import { BackupError } from '../BackupError';
import { encodeUint32 } from './header';

/** Above the largest stored file, and small enough to hold in memory. */
export const MAX_FRAME_BYTE_COUNT = 64 * 1024 * 1024;

const ENTRY_NAME = 'data.json';
const NONCE_BYTE_COUNT = 12;

/** The additional authenticated data of a record frame. */
interface FramePosition {
    header: Uint8Array;
    frameIndex: number;
    isLast: boolean;
}

function encodePosition({ header, frameIndex, isLast }: FramePosition): Uint8Array {
    return concatBytes(header, encodeUint32(frameIndex), Uint8Array.of(isLast ? 1 : 0));
}

export async function encodeRecordFrame(
    cryptography: Cryptography,
    json: string,
    keyBytes: Uint8Array,
    position: FramePosition,
): Promise<Uint8Array> {
    const { default: JSZip } = await import('jszip');
    const { gcm } = await import('@noble/ciphers/aes.js');
    // Without a JIT, DEFLATE takes longer than the encryption that it would save.
    const archive = await new JSZip()
        .file(ENTRY_NAME, utf8ToBytes(json))
        .generateAsync({ type: 'uint8array', compression: 'STORE' });
    const nonce = cryptography.getRandomBytes(NONCE_BYTE_COUNT);
    return concatBytes(nonce, gcm(keyBytes, nonce, encodePosition(position)).encrypt(archive));
}

async function decryptFrame(
    payload: Uint8Array,
    keyBytes: Uint8Array,
    position: FramePosition,
): Promise<Uint8Array> {
    const { gcm } = await import('@noble/ciphers/aes.js');
    const nonce = payload.subarray(0, NONCE_BYTE_COUNT);
    try {
        const cipher = gcm(keyBytes, nonce, encodePosition(position));
        return cipher.decrypt(payload.subarray(NONCE_BYTE_COUNT));
    } catch (cause) {
        // Once the first frame has authenticated, the password is known to be correct.
        const reason = position.frameIndex === 0 ? 'decryptionFailed' : 'corrupted';
        throw new BackupError(reason, { cause });
    }
}

export async function decodeRecordFrame(
    payload: Uint8Array,
    keyBytes: Uint8Array,
    position: FramePosition,
): Promise<string> {
    const { default: JSZip } = await import('jszip');
    const archive = await JSZip.loadAsync(await decryptFrame(payload, keyBytes, position));
    const entry = archive.file(ENTRY_NAME);
    if (entry === null) {
        throw new BackupError('corrupted');
    }
    return utf8toString(await entry.async('uint8array'));
}
