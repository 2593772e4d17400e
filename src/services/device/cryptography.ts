import { bytesToHex } from '@noble/hashes/utils.js';
import {
    aesDecryptAsync,
    aesEncryptAsync,
    AESEncryptionKey,
    AESSealedData,
    CryptoDigestAlgorithm,
    digest,
    digestStringAsync,
    getRandomValues,
    randomUUID,
} from 'expo-crypto';

import type { Cryptography } from '../cryptography';

const NONCE_AND_TAG_BYTE_COUNT = 12 + 16;

export const cryptography: Cryptography = {
    createUuid: () => randomUUID(),
    // expo-crypto's getRandomBytes falls back to Math.random in development builds.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    async hashBytes(bytes) {
        const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
        return bytesToHex(new Uint8Array(hash));
    },

    async encryptBytes(plaintext, key, additionalData) {
        const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
            additionalData,
        });
        return sealedData.combined();
    },
    async decryptBytes(ciphertext, key, additionalData) {
        const sealedData = AESSealedData.fromCombined(ciphertext);
        const output = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), {
            additionalData,
        });
        // expo-crypto returns the whole output buffer, which older Android versions oversize.
        return output.subarray(0, ciphertext.length - NONCE_AND_TAG_BYTE_COUNT);
    },
};

/** Hermes has no global `crypto`, which the noble and PDF libraries read. */
export function installGlobalCrypto(): void {
    Object.assign(globalThis, { crypto: { getRandomValues } });
}
