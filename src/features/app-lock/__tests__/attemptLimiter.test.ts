import { createTestServices } from '../../../../test/createTestServices';
import { TaskCancelledError } from '../../../utils/task';
import { loadAttemptLimiter } from '../attemptLimiter';

async function createLimiterAfterFailures(failureCount: number) {
    const services = await createTestServices();
    const limiter = await loadAttemptLimiter(services, 'passcodeAttempts');
    for (let index = 0; index < failureCount; index += 1) {
        services.clock.advanceTime(limiter.getRemainingLockoutMs());
        await limiter.runAttempt(() => false);
    }
    return { services, limiter };
}

it.each([
    [4, 0],
    [5, 60_000],
    [6, 120_000],
    [7, 240_000],
])('after %d failures locks out for %d ms', async (failureCount, expectedMs) => {
    const { limiter } = await createLimiterAfterFailures(failureCount);

    expect(limiter.getRemainingLockoutMs()).toBe(expectedMs);
});

it('rejects the correct secret during a lockout', async () => {
    const { limiter } = await createLimiterAfterFailures(5);

    expect(await limiter.runAttempt(() => true)).toBe('lockedOut');
});

it('accepts the correct secret once the lockout has elapsed', async () => {
    const { services, limiter } = await createLimiterAfterFailures(5);

    services.clock.advanceTime(60_000);

    expect(await limiter.runAttempt(() => true)).toBe('accepted');
});

it('does not shorten the lockout when the device clock moves forward', async () => {
    const { services, limiter } = await createLimiterAfterFailures(5);

    services.clock.setCurrentDate(new Date(2030, 0, 1));

    expect(limiter.getRemainingLockoutMs()).toBe(60_000);
});

it('does not shorten the lockout on restart', async () => {
    const { services } = await createLimiterAfterFailures(6);

    const restartedLimiter = await loadAttemptLimiter(services, 'passcodeAttempts');

    expect(restartedLimiter.getRemainingLockoutMs()).toBe(120_000);
});

it('stores the attempt before it verifies the secret', async () => {
    const { services, limiter } = await createLimiterAfterFailures(4);
    let storedCount;

    await limiter.runAttempt(async () => {
        storedCount = await services.secretStore.getSecret('passcodeAttempts');
        return true;
    });

    expect(storedCount).toBe('5');
});

it('does not count a cancelled verification as a failure', async () => {
    const { limiter } = await createLimiterAfterFailures(3);

    await expect(
        limiter.runAttempt(() => Promise.reject(new TaskCancelledError())),
    ).rejects.toThrow(TaskCancelledError);

    expect(await limiter.runAttempt(() => false)).toBe('rejected');
});

it('counts from zero after an accepted attempt', async () => {
    const { limiter } = await createLimiterAfterFailures(4);
    await limiter.runAttempt(() => true);

    expect(await limiter.runAttempt(() => false)).toBe('rejected');
});
