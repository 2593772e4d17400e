import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import type { Cryptography } from '../../src/services/cryptography';

const NONCE_BYTE_COUNT = 12;

function importAesKey(key: Uint8Array): Promise<CryptoKey> {
    return crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

async function hashBytes(bytes: Uint8Array): Promise<string> {
    return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())));
}

export const webCryptography: Cryptography = {
    createUuid: () => crypto.randomUUID(),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    hashText: (text) => hashBytes(new TextEncoder().encode(text)),
    hashBytes,
    async encryptBytes(plaintext, key, additionalData = new Uint8Array()) {
        const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
        const ciphertext = await crypto.subtle.encrypt(
            { name: 'AES-GCM', iv: nonce, additionalData: additionalData.slice() },
            await importAesKey(key),
            plaintext.slice(),
        );
        return concatBytes(nonce, new Uint8Array(ciphertext));
    },
    async decryptBytes(ciphertext, key, additionalData = new Uint8Array()) {
        const plaintext = await crypto.subtle.decrypt(
            {
                name: 'AES-GCM',
                iv: ciphertext.slice(0, NONCE_BYTE_COUNT),
                additionalData: additionalData.slice(),
            },
            await importAesKey(key),
            ciphertext.slice(NONCE_BYTE_COUNT),
        );
        return new Uint8Array(plaintext);
    },
};
