/** The primitives that run natively on the device. */
export interface Cryptography {
    createUuid(): string;
    getRandomBytes(byteCount: number): Uint8Array;
    /** Returns the SHA-256 digest of the UTF-8 encoding of `text`, in lowercase hexadecimal. */
    hashText(text: string): Promise<string>;
    /** Returns the SHA-256 digest of `bytes`, in lowercase hexadecimal. */
    hashBytes(bytes: Uint8Array): Promise<string>;
    /** AES-256-GCM. The output is the 12-byte nonce, the ciphertext and the 16-byte tag. */
    encryptBytes(
        plaintext: Uint8Array,
        key: Uint8Array,
        additionalData?: Uint8Array,
    ): Promise<Uint8Array>;
    /** Rejects if authentication fails. */
    decryptBytes(
        ciphertext: Uint8Array,
        key: Uint8Array,
        additionalData?: Uint8Array,
    ): Promise<Uint8Array>;
}
