import { createStore, type StoreApi } from 'zustand';

import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import { loadAttemptLimiter, type AttemptLimiter, type AttemptResult } from './attemptLimiter';
import {
    createPasscodeRecord,
    isPasscodeCorrect,
    readPasscodeRecord,
    writePasscodeRecord,
    type PasscodeRecord,
} from './passcode';

export interface LockState {
    isLocked: boolean;
    /** Null until a passcode is set. */
    passcodeRecord: PasscodeRecord | null;
    passcodeLimiter: AttemptLimiter;
    /** For the passcode reset. Loaded once, because each load restarts its lockout. */
    backupPasswordLimiter: AttemptLimiter;
    lockApp: () => void;
    unlockApp: () => void;
    /** Ends any lockout. `allowsBiometrics` defaults to the current setting. */
    setPasscode: (passcode: string, allowsBiometrics?: boolean) => Promise<void>;
    setAllowsBiometrics: (allowsBiometrics: boolean) => Promise<void>;
    verifyPasscode: (passcode: string) => Promise<AttemptResult>;
    /** A match ends any lockout. */
    verifyBiometrics: () => Promise<boolean>;
}

export type LockStore = StoreApi<LockState>;

export async function loadLockStore(services: Services): Promise<LockStore> {
    const initialRecord = await readPasscodeRecord(services);
    const passcodeLimiter = await loadAttemptLimiter(services, 'passcodeAttempts');
    const backupPasswordLimiter = await loadAttemptLimiter(services, 'backupPasswordAttempts');

    return createStore<LockState>((set, get) => {
        function getPasscodeRecord(): PasscodeRecord {
            const { passcodeRecord } = get();
            if (passcodeRecord === null) {
                throw new Error('passcodeRecord is null: no passcode has been set.');
            }
            return passcodeRecord;
        }

        async function storePasscodeRecord(passcodeRecord: PasscodeRecord): Promise<void> {
            await writePasscodeRecord(services, passcodeRecord);
            set({ passcodeRecord });
        }

        return {
            // Without a passcode the app shows only the screens that set one.
            isLocked: initialRecord !== null,
            passcodeRecord: initialRecord,
            passcodeLimiter,
            backupPasswordLimiter,
            lockApp: () => set({ isLocked: true }),
            unlockApp: () => set({ isLocked: false }),

            async setPasscode(
                passcode,
                allowsBiometrics = get().passcodeRecord?.allowsBiometrics ?? false,
            ) {
                await passcodeLimiter.resetFailures();
                await storePasscodeRecord(
                    createPasscodeRecord(services, passcode, allowsBiometrics),
                );
            },
            setAllowsBiometrics: (allowsBiometrics) =>
                storePasscodeRecord({ ...getPasscodeRecord(), allowsBiometrics }),

            verifyPasscode: (passcode) =>
                passcodeLimiter.runAttempt(() => isPasscodeCorrect(getPasscodeRecord(), passcode)),

            async verifyBiometrics() {
                const isMatch = await services.biometrics.authenticateUser({
                    message: i18n.t('lock:biometricPrompt'),
                    cancelLabel: i18n.t('cancel'),
                });
                if (isMatch) {
                    await passcodeLimiter.resetFailures();
                }
                return isMatch;
            },
        };
    });
}
