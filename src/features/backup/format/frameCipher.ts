import { concatBytes } from '@noble/ciphers/utils.js';

import type { Cryptography } from '../../../services/cryptography';
import { encodeUint32 } from './header';

const NONCE_BYTE_COUNT = 12;

/** The additional authenticated data of a record frame. */
interface FramePosition {
    header: Uint8Array;
    frameIndex: number;
    isLast: boolean;
}

/** AES-256-GCM. A payload is the nonce, the ciphertext and the tag. */
interface FrameCipher {
    encryptFrame(plaintext: Uint8Array): Promise<Uint8Array>;
    /** Rejects if authentication fails. */
    decryptFrame(payload: Uint8Array): Promise<Uint8Array>;
}

/**
 * The manifest and the trailer use @noble/ciphers. Row frames use the native cipher, whose output
 * is identical: without a JIT, noble needs about a minute for the rows of a large practice.
 */
export async function createFrameCipher(
    cryptography: Cryptography,
    keyBytes: Uint8Array,
    { header, frameIndex, isLast }: FramePosition,
): Promise<FrameCipher> {
    const lastFrameFlag = Uint8Array.of(isLast ? 1 : 0);
    const additionalData = concatBytes(header, encodeUint32(frameIndex), lastFrameFlag);

    const isRowFrame = frameIndex > 0 && !isLast;
    if (isRowFrame) {
        return {
            encryptFrame: (plaintext) =>
                cryptography.encryptBytes(plaintext, keyBytes, additionalData),
            decryptFrame: (payload) => cryptography.decryptBytes(payload, keyBytes, additionalData),
        };
    }

    const { gcm } = await import('@noble/ciphers/aes.js');
    return {
        async encryptFrame(plaintext) {
            const nonce = cryptography.getRandomBytes(NONCE_BYTE_COUNT);
            return concatBytes(nonce, gcm(keyBytes, nonce, additionalData).encrypt(plaintext));
        },
        async decryptFrame(payload) {
            const nonce = payload.subarray(0, NONCE_BYTE_COUNT);
            return gcm(keyBytes, nonce, additionalData).decrypt(payload.subarray(NONCE_BYTE_COUNT));
        },
    };
}
