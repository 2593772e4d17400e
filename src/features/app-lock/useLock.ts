import { useQuery } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useServices } from '../../services/ServicesContext';
import type { AttemptLimiter } from './attemptLimiter';
import type { LockState, LockStore } from './lockStore';

const COUNTDOWN_INTERVAL_MS = 250;

export const LockContext = createContext<LockStore | null>(null);

export function useLock(): LockState {
    return useStore(useRequiredContext(LockContext, 'LockContext'));
}

/** The returned function is true while the app is active and unlocked. */
export function useUserPresenceCheck(): () => boolean {
    const { appLifecycle } = useServices();
    const lockStore = useRequiredContext(LockContext, 'LockContext');
    return () => appLifecycle.getState() === 'active' && !lockStore.getState().isLocked;
}

export function useIsBiometricsAvailable(): boolean {
    const { biometrics } = useServices();
    const { data = false } = useQuery({
        queryKey: ['isBiometricsAvailable'],
        queryFn: () => biometrics.isAvailable(),
    });
    return data;
}

/** True if the user has enabled biometrics and the device still offers them. */
export function useCanUseBiometrics(): boolean {
    const { passcodeRecord } = useLock();
    return useIsBiometricsAvailable() && passcodeRecord?.allowsBiometrics === true;
}

function formatRemainingLockout(limiter: AttemptLimiter): string | null {
    const secondCount = Math.ceil(limiter.getRemainingLockoutMs() / 1000);
    const seconds = String(secondCount % 60).padStart(2, '0');
    return secondCount === 0 ? null : `${Math.floor(secondCount / 60)}:${seconds}`;
}

interface LockoutCountdown {
    /** "m:ss", or null outside a lockout. */
    remainingTime: string | null;
    /** Call it after each attempt. */
    refreshCountdown: () => void;
}

export function useLockoutCountdown(limiter: AttemptLimiter): LockoutCountdown {
    const [remainingTime, setRemainingTime] = useState(() => formatRemainingLockout(limiter));
    const isLockedOut = remainingTime !== null;

    useEffect(() => {
        if (!isLockedOut) {
            return;
        }
        const intervalId = setInterval(
            () => setRemainingTime(formatRemainingLockout(limiter)),
            COUNTDOWN_INTERVAL_MS,
        );
        return () => clearInterval(intervalId);
    }, [isLockedOut, limiter]);

    return {
        remainingTime,
        refreshCountdown: () => setRemainingTime(formatRemainingLockout(limiter)),
    };
}
