import type { Services } from '../../services/services';

/** An Always-On iPhone emits brief `active` events while the device is locked. */
export const MIN_ACTIVE_DURATION_MS = 500;

interface ClockReading {
    wallMs: number;
    monotonicMs: number;
}

/** The user can change the wall clock, and the monotonic clock pauses in sleep: check both. */
function hasTimedOut(start: ClockReading, end: ClockReading, timeoutMs: number): boolean {
    const wallElapsedMs = end.wallMs - start.wallMs;
    const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
    return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= timeoutMs;
}

/** Calls `onTimeout` on resume after `timeoutMs` in the background. Returns a cleanup function. */
export function watchIdleTimeout(
    { appLifecycle, clock }: Pick<Services, 'appLifecycle' | 'clock'>,
    timeoutMs: number,
    onTimeout: () => void,
): () => void {
    let backgroundStart: ClockReading | null = null;
    let resetTimeoutId: ReturnType<typeof setTimeout> | undefined;

    const removeListener = appLifecycle.addListener((state) => {
        clearTimeout(resetTimeoutId);
        const reading = {
            wallMs: clock.getCurrentDate().getTime(),
            monotonicMs: clock.getMonotonicMs(),
        };
        if (state === 'background') {
            backgroundStart ??= reading;
        }
        if (state === 'active' && backgroundStart !== null) {
            if (hasTimedOut(backgroundStart, reading, timeoutMs)) {
                backgroundStart = null;
                onTimeout();
            } else {
                resetTimeoutId = setTimeout(() => (backgroundStart = null), MIN_ACTIVE_DURATION_MS);
            }
        }
    });

    return () => {
        clearTimeout(resetTimeoutId);
        removeListener();
    };
}
