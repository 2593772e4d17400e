import type { LifecycleState } from '../../src/services/system';

/** Tuesday 12 January 2027, 10:18 local time. */
export const TEST_START_DATE = new Date(2027, 0, 12, 10, 18);

export function createFakeClock() {
    let wallMs = TEST_START_DATE.getTime();
    let monotonicMs = 0;
    return {
        getCurrentDate: () => new Date(wallMs),
        getMonotonicMs: () => monotonicMs,
        advanceTime(durationMs: number) {
            wallMs += durationMs;
            monotonicMs += durationMs;
        },
        /** Changes the wall clock only, as the user can in the device's settings. */
        setCurrentDate(date: Date) {
            wallMs = date.getTime();
        },
    };
}

export function createFakeAppLifecycle() {
    const listeners = new Set<(state: LifecycleState) => void>();
    let currentState: LifecycleState = 'active';
    return {
        getState: () => currentState,
        addListener(listener: (state: LifecycleState) => void) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        emitState(state: LifecycleState) {
            currentState = state;
            [...listeners].forEach((listener) => listener(state));
        },
    };
}

export function createFakeBiometrics() {
    const biometrics = {
        isEnrolled: false,
        isMatch: true,
        promptCount: 0,
        isAvailable: async () => biometrics.isEnrolled,
        async authenticateUser() {
            biometrics.promptCount += 1;
            return biometrics.isMatch;
        },
    };
    return biometrics;
}

export function createFakeCrashReporter() {
    const reporter = {
        capturedErrors: [] as unknown[],
        isEnabled: false,
        capture: (error: unknown) => void reporter.capturedErrors.push(error),
        setEnabled(isEnabled: boolean) {
            reporter.isEnabled = isEnabled;
        },
    };
    return reporter;
}

export function createFakeSystemSettings() {
    const settings = {
        openCount: 0,
        async openAppSettings() {
            settings.openCount += 1;
        },
    };
    return settings;
}
