import { Mutex } from 'async-mutex';

const AUTOSAVE_DELAY_MS = 400;
const RETRY_DELAY_MS = 2_000;

interface AutosaverOptions {
    /** Writes the state that is current when it is called. */
    writeChanges: () => Promise<void>;
    onError: (error: unknown) => void;
}

export interface Autosaver {
    /** Further calls do not postpone the write, so continuous typing is saved too. */
    scheduleSave: () => void;
    /** Writes pending changes at once. Resolves to false if the write fails. */
    flushChanges: () => Promise<boolean>;
    cancelTimer: () => void;
    /** Runs `operation` after any write in progress. If it succeeds, nothing is written again. */
    runFinalWrite: (operation: () => Promise<void>) => Promise<void>;
}

export function createAutosaver({ writeChanges, onError }: AutosaverOptions): Autosaver {
    const mutex = new Mutex();
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let isDirty = false;
    let isClosed = false;

    function scheduleFlush(delayMs: number): void {
        isDirty = true;
        timeoutId ??= setTimeout(() => void flushChanges(), delayMs);
    }

    function cancelTimer(): void {
        clearTimeout(timeoutId);
        timeoutId = undefined;
    }

    function flushChanges(): Promise<boolean> {
        return mutex.runExclusive(async () => {
            cancelTimer();
            if (!isDirty || isClosed) {
                return true;
            }
            isDirty = false;
            try {
                await writeChanges();
                return true;
            } catch (error) {
                scheduleFlush(RETRY_DELAY_MS);
                onError(error);
                return false;
            }
        });
    }

    return {
        scheduleSave: () => scheduleFlush(AUTOSAVE_DELAY_MS),
        flushChanges,
        cancelTimer,
        runFinalWrite: (operation) =>
            mutex.runExclusive(async () => {
                if (!isClosed) {
                    await operation();
                    isClosed = true;
                    cancelTimer();
                }
            }),
    };
}
