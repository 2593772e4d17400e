import { equalBytes } from '@noble/ciphers/utils.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { runInTransaction, type DataContext } from '../../database/dataContext';
import { readJsonSecret } from '../../services/jsonSecrets';
import type { Services } from '../../services/services';
import type { ReportProgress } from '../../utils/task';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { deriveBackupKey, SALT_BYTE_COUNT, type BackupKey } from './keyDerivation';

const storedKeySchema = z
    .object({ saltHex: z.string(), keyHex: z.string(), iterationCount: z.int() })
    .transform(({ saltHex, keyHex, iterationCount }) => ({
        salt: hexToBytes(saltHex),
        keyBytes: hexToBytes(keyHex),
        iterationCount,
    }));

/** Resolves to null until a backup password is set. */
export function readBackupKey({ secretStore }: Services): Promise<BackupKey | null> {
    return readJsonSecret(secretStore, 'backupKey', storedKeySchema);
}

export function writeBackupKey(
    { secretStore }: Services,
    { salt, keyBytes, iterationCount }: BackupKey,
): Promise<void> {
    const storedKey = { saltHex: bytesToHex(salt), keyHex: bytesToHex(keyBytes), iterationCount };
    return secretStore.setSecret('backupKey', JSON.stringify(storedKey));
}

/** Stores the key that `password` derives. A failure leaves the previous password in effect. */
export async function setBackupPassword(
    context: DataContext,
    password: string,
    reportProgress: ReportProgress,
): Promise<void> {
    const { services } = context;
    const parameters = {
        salt: services.cryptography.getRandomBytes(SALT_BYTE_COUNT),
        iterationCount: services.backupIterationCount,
    };
    const key = await deriveBackupKey(password, parameters, reportProgress);
    await reportProgress(1);
    await runInTransaction(context, async (transactionContext) => {
        await recordAuditEvent(transactionContext, { type: 'backupPasswordChanged' });
        await writeBackupKey(services, key);
    });
}

export async function isBackupPasswordCorrect(
    key: BackupKey,
    password: string,
    reportProgress: ReportProgress,
): Promise<boolean> {
    const { keyBytes } = await deriveBackupKey(password, key, reportProgress);
    return equalBytes(keyBytes, key.keyBytes);
}
