import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { readJsonSecret } from '../../services/jsonSecrets';
import type { SecretKey } from '../../services/keyValueStores';
import type { Services } from '../../services/services';
import { TaskCancelledError } from '../../utils/task';

const LOCKOUT_FAILURE_COUNT = 5;
const INITIAL_LOCKOUT_MS = 60_000;

export type AttemptResult = 'accepted' | 'rejected' | 'lockoutStarted' | 'lockedOut';

type VerifySecret = () => boolean | Promise<boolean>;

export interface AttemptLimiter {
    getRemainingLockoutMs(): number;
    /** Does not call `verifySecret` during a lockout. A cancelled call is not a failure. */
    runAttempt(verifySecret: VerifySecret): Promise<AttemptResult>;
    resetFailures(): Promise<void>;
}

function calculateLockoutMs(failureCount: number): number {
    const doublingCount = failureCount - LOCKOUT_FAILURE_COUNT;
    return doublingCount < 0 ? 0 : INITIAL_LOCKOUT_MS * 2 ** doublingCount;
}

/**
 * The lockout runs on the monotonic clock and starts again on load, so neither a change to the
 * device clock nor a restart shortens it.
 */
export async function loadAttemptLimiter(
    { clock, secretStore }: Services,
    secretKey: SecretKey,
): Promise<AttemptLimiter> {
    const mutex = new Mutex();
    let failureCount = (await readJsonSecret(secretStore, secretKey, z.int())) ?? 0;
    let lockoutEndMs = clock.getMonotonicMs() + calculateLockoutMs(failureCount);

    function getRemainingLockoutMs(): number {
        return Math.max(0, lockoutEndMs - clock.getMonotonicMs());
    }

    async function storeFailureCount(count: number): Promise<void> {
        await secretStore.setSecret(secretKey, JSON.stringify(count));
        failureCount = count;
    }

    async function resetFailures(): Promise<void> {
        await storeFailureCount(0);
        lockoutEndMs = 0;
    }

    async function countAndVerifyAttempt(verifySecret: VerifySecret): Promise<boolean> {
        // Counted before verification, so that terminating the app cannot undo a failure.
        await storeFailureCount(failureCount + 1);
        try {
            return await verifySecret();
        } catch (error) {
            // Cancellation precedes the comparison, so it reveals nothing about the secret.
            if (error instanceof TaskCancelledError) {
                await storeFailureCount(failureCount - 1);
            }
            throw error;
        }
    }

    return {
        getRemainingLockoutMs,
        resetFailures,
        runAttempt: (verifySecret) =>
            mutex.runExclusive(async () => {
                if (getRemainingLockoutMs() > 0) {
                    return 'lockedOut';
                }
                if (await countAndVerifyAttempt(verifySecret)) {
                    await resetFailures();
                    return 'accepted';
                }
                const lockoutMs = calculateLockoutMs(failureCount);
                lockoutEndMs = clock.getMonotonicMs() + lockoutMs;
                return lockoutMs > 0 ? 'lockoutStarted' : 'rejected';
            }),
    };
}
