import { createEmptyContext } from '../../../../test/createTestContext';
import { TEST_BACKUP_PASSWORD } from '../../../../test/factories/backups';
import { ignoreProgress } from '../../../../test/ignoreProgress';
import type { DataContext } from '../../../database/dataContext';
import { loadLockStore } from '../../app-lock/lockStore';
import { listAuditLog } from '../../audit-log/auditLogRepository';
import { setBackupPassword } from '../../backup-key/backupKeyStore';
import { loadPasswordChallenge } from '../passwordChallenge';

async function loadChallengeAtLaunch(context: DataContext) {
    const lockStore = await loadLockStore(context.services);
    return loadPasswordChallenge(context, lockStore.getState().backupPasswordLimiter);
}

async function createChallenge({ failureCount = 0 } = {}) {
    const context = await createEmptyContext();
    await setBackupPassword(context, TEST_BACKUP_PASSWORD, ignoreProgress);
    const challenge = (await loadChallengeAtLaunch(context))!;
    for (let index = 0; index < failureCount; index += 1) {
        await challenge.verifyPassword('incorrect', ignoreProgress);
    }
    return { context, challenge };
}

it('is unavailable without a backup password', async () => {
    expect(await loadChallengeAtLaunch(await createEmptyContext())).toBeNull();
});

it.each([
    [TEST_BACKUP_PASSWORD, 'accepted'],
    [TEST_BACKUP_PASSWORD.toUpperCase(), 'rejected'],
])('for the password "%s" returns %s', async (password, expectedResult) => {
    const { challenge } = await createChallenge();

    expect(await challenge.verifyPassword(password, ignoreProgress)).toBe(expectedResult);
});

it('stays locked out after five failures and a restart', async () => {
    const { context } = await createChallenge({ failureCount: 5 });

    const challenge = await loadChallengeAtLaunch(context);

    expect(await challenge?.verifyPassword(TEST_BACKUP_PASSWORD, ignoreProgress)).toBe('lockedOut');
});

it('accepts the password once the lockout has ended', async () => {
    const { context, challenge } = await createChallenge({ failureCount: 5 });

    context.services.clock.advanceTime(60_000);

    expect(await challenge.verifyPassword(TEST_BACKUP_PASSWORD, ignoreProgress)).toBe('accepted');
});

it('records the lockout in the activity log', async () => {
    const { context } = await createChallenge({ failureCount: 5 });

    const entries = await listAuditLog(context, { offset: 0, limit: 10 });

    expect(entries.map((entry) => entry.type)).toEqual(['lockoutStarted', 'backupPasswordChanged']);
});
