import { pbkdf2Sync } from 'node:crypto';

import { newBackupPasswordSchema } from '../backupPasswordSchema';
import { deriveBackupKey } from '../keyDerivation';

it.each([
    ['1234567', '1234567', 'Use 8 characters or more.'],
    ['🔑🔑🔑🔑', '🔑🔑🔑🔑', 'Use 8 characters or more.'],
    ['12345678', '12345678 ', 'The two passwords don’t match.'],
    ['12345678', '12345678', undefined],
    ['caf\u00e9 noir', 'cafe\u0301 noir', undefined],
])('validates "%s" and "%s" with the message %s', (password, repeatedPassword, expectedMessage) => {
    const result = newBackupPasswordSchema.safeParse({ password, repeatedPassword });

    expect(result.error?.issues[0]?.message).toBe(expectedMessage);
});

it('derives the PBKDF2-SHA256 key of the NFC password', async () => {
    const parameters = { salt: new Uint8Array(16).fill(7), iterationCount: 100 };

    const { keyBytes } = await deriveBackupKey('cafe\u0301 noir', parameters, async () => {});

    const expectedKey = pbkdf2Sync('caf\u00e9 noir', parameters.salt, 100, 32, 'sha256');
    expect(Buffer.from(keyBytes)).toEqual(expectedKey);
});
