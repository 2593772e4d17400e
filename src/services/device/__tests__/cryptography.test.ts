import { aesDecryptAsync, aesEncryptAsync, digest, getRandomValues } from 'expo-crypto';

import { cryptography } from '../cryptography';

jest.mock('expo-crypto', () => ({
    AESEncryptionKey: { import: async (keyBytes: Uint8Array) => ({ keyBytes }) },
    AESSealedData: { fromCombined: (combinedBytes: Uint8Array) => ({ combinedBytes }) },
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    aesDecryptAsync: jest.fn(async () => Uint8Array.of(1, 2, 3)),
    aesEncryptAsync: jest.fn(async () => ({ combined: async () => new Uint8Array(31) })),
    digest: jest.fn(),
    getRandomValues: jest.fn(),
}));

const KEY = new Uint8Array(32).fill(7);
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const CIPHERTEXT = new Uint8Array(12 + PLAINTEXT.length + 16);
const ADDITIONAL_DATA = Uint8Array.of(9);

it('takes random bytes from getRandomValues', () => {
    jest.mocked(getRandomValues).mockImplementationOnce((bytes) => bytes.fill(5));

    expect(cryptography.getRandomBytes(2)).toEqual(Uint8Array.of(5, 5));
});

it('returns a digest in lowercase hexadecimal', async () => {
    jest.mocked(digest).mockResolvedValueOnce(Uint8Array.of(0x0a, 0xff).buffer);

    expect(await cryptography.hashBytes(PLAINTEXT)).toBe('0aff');
});

it('passes the additional data to encryption', async () => {
    await cryptography.encryptBytes(PLAINTEXT, KEY, ADDITIONAL_DATA);

    expect(aesEncryptAsync).toHaveBeenLastCalledWith(
        PLAINTEXT,
        { keyBytes: KEY },
        { additionalData: ADDITIONAL_DATA },
    );
});

it('passes the additional data to decryption', async () => {
    await cryptography.decryptBytes(CIPHERTEXT, KEY, ADDITIONAL_DATA);

    expect(aesDecryptAsync).toHaveBeenLastCalledWith(
        { combinedBytes: CIPHERTEXT },
        { keyBytes: KEY },
        { additionalData: ADDITIONAL_DATA },
    );
});

it.each([0, 16])(
    'returns only the plaintext of a buffer with %i spare bytes',
    async (byteCount) => {
        const outputBuffer = Uint8Array.of(...PLAINTEXT, ...new Uint8Array(byteCount));
        jest.mocked(aesDecryptAsync).mockResolvedValueOnce(outputBuffer);

        expect(await cryptography.decryptBytes(CIPHERTEXT, KEY)).toEqual(PLAINTEXT);
    },
);
