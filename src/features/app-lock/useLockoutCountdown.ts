import { useEffect, useState } from 'react';

import type { AttemptLimiter } from './attemptLimiter';

const COUNTDOWN_INTERVAL_MS = 250;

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
