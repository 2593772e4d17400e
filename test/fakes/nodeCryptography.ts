import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Cryptography } from '../../src/services/cryptography';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

function toUint8Array(buffer: Buffer) {
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

export const nodeCryptography: Cryptography = {
    createUuid: () => randomUUID(),
    getRandomBytes: (byteCount) => toUint8Array(randomBytes(byteCount)),
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    async encryptBytes(plaintext, key, additionalData = new Uint8Array()) {
        const nonce = randomBytes(NONCE_BYTE_COUNT);
        const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
        const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
        return toUint8Array(Buffer.concat(parts));
    },
    async decryptBytes(ciphertext, key, additionalData = new Uint8Array()) {
        const nonce = ciphertext.subarray(0, NONCE_BYTE_COUNT);
        const decipher = createDecipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
        decipher.setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
        const plaintext = decipher.update(ciphertext.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
        decipher.final();
        return toUint8Array(plaintext);
    },
};
