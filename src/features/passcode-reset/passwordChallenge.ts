import type { DataContext } from '../../database/dataContext';
import type { ReportProgress } from '../../utils/task';
import type { AttemptLimiter, AttemptResult } from '../app-lock/attemptLimiter';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { isBackupPasswordCorrect, readBackupKey } from '../backup-key/backupKeyStore';

/** A rate-limited check of the backup password. Its lockout is separate from the passcode's. */
export interface PasswordChallenge {
    attemptLimiter: AttemptLimiter;
    verifyPassword(password: string, reportProgress: ReportProgress): Promise<AttemptResult>;
}

/** Resolves to null if no backup password has been set. */
export async function loadPasswordChallenge(
    context: DataContext,
    attemptLimiter: AttemptLimiter,
): Promise<PasswordChallenge | null> {
    const key = await readBackupKey(context.services);
    if (key === null) {
        return null;
    }
    return {
        attemptLimiter,
        async verifyPassword(password, reportProgress) {
            const result = await attemptLimiter.runAttempt(() =>
                isBackupPasswordCorrect(key, password, reportProgress),
            );
            if (result === 'lockoutStarted') {
                await recordAuditEvent(context, { type: 'lockoutStarted' });
            }
            return result;
        },
    };
}
