import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';

import type { ReportProgress } from '../../utils/task';

export const SALT_BYTE_COUNT = 16;

/** A yield can cost a whole frame in React Native, so the default of 10 ms is too short. */
const YIELD_INTERVAL_MS = 80;
const PROGRESS_INTERVAL_MS = 200;
/** The estimate reaches 90% after 0.045 ms per iteration, the approximate speed of Hermes. */
const TIME_CONSTANT_MS_PER_ITERATION = 0.02;

export interface KeyParameters {
    salt: Uint8Array;
    iterationCount: number;
}

export interface BackupKey extends KeyParameters {
    keyBytes: Uint8Array;
}

/** Resolves to null if `promise` is still pending after `timeoutMs`. */
function waitForResult<Result>(
    promise: Promise<Result>,
    timeoutMs: number,
): Promise<Result | null> {
    return new Promise((resolve, reject) => {
        const timeoutId = setTimeout(() => resolve(null), timeoutMs);
        promise.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
    });
}

/**
 * `pbkdf2Async` has no progress callback and no abort signal. Progress is therefore estimated from
 * elapsed time, and a cancellation discards the result.
 */
export async function deriveBackupKey(
    password: string,
    { salt, iterationCount }: KeyParameters,
    reportProgress: ReportProgress,
): Promise<BackupKey> {
    const pendingKeyBytes = pbkdf2Async(sha256, password.normalize('NFC'), salt, {
        c: iterationCount,
        asyncTick: YIELD_INTERVAL_MS,
    });
    const timeConstantMs = iterationCount * TIME_CONSTANT_MS_PER_ITERATION;

    for (let elapsedMs = PROGRESS_INTERVAL_MS; ; elapsedMs += PROGRESS_INTERVAL_MS) {
        const keyBytes = await waitForResult(pendingKeyBytes, PROGRESS_INTERVAL_MS);
        if (keyBytes !== null) {
            return { salt, iterationCount, keyBytes };
        }
        await reportProgress(1 - Math.exp(-elapsedMs / timeConstantMs));
    }
}
