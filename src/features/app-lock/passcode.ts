import { equalBytes } from '@noble/ciphers/utils.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { readJsonSecret } from '../../services/jsonSecrets';
import type { Services } from '../../services/services';

export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 8;

/** No iteration count protects 8 digits from brute force; the keystore and the lockout do. */
const ITERATION_COUNT = 2_000;
const SALT_BYTE_COUNT = 16;

const passcodeRecordSchema = z.object({
    saltHex: z.string(),
    hashHex: z.string(),
    iterationCount: z.int(),
    digitCount: z.int(),
    allowsBiometrics: z.boolean(),
});

export type PasscodeRecord = z.infer<typeof passcodeRecordSchema>;

function hashPasscode(passcode: string, salt: Uint8Array, iterationCount: number): Uint8Array {
    return pbkdf2(sha256, passcode, salt, { c: iterationCount });
}

export function createPasscodeRecord(
    { cryptography }: Services,
    passcode: string,
    allowsBiometrics: boolean,
): PasscodeRecord {
    const salt = cryptography.getRandomBytes(SALT_BYTE_COUNT);
    return {
        saltHex: bytesToHex(salt),
        hashHex: bytesToHex(hashPasscode(passcode, salt, ITERATION_COUNT)),
        iterationCount: ITERATION_COUNT,
        digitCount: passcode.length,
        allowsBiometrics,
    };
}

export function isPasscodeCorrect(record: PasscodeRecord, passcode: string): boolean {
    const hash = hashPasscode(passcode, hexToBytes(record.saltHex), record.iterationCount);
    return equalBytes(hash, hexToBytes(record.hashHex));
}

export function readPasscodeRecord({ secretStore }: Services): Promise<PasscodeRecord | null> {
    return readJsonSecret(secretStore, 'passcode', passcodeRecordSchema);
}

export function writePasscodeRecord(services: Services, record: PasscodeRecord): Promise<void> {
    return services.secretStore.setSecret('passcode', JSON.stringify(record));
}
