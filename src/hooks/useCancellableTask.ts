import { useEffect, useRef, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { TaskCancelledError, type ReportProgress } from '../utils/task';
import { UserFacingError } from '../utils/UserFacingError';

const RENDER_INTERVAL_MS = 100;

export type TaskState =
    | { status: 'idle' }
    | { status: 'running'; fraction: number }
    | { status: 'failed'; error: unknown };

export interface CancellableTask {
    state: TaskState;
    /** Ignored while a task is running. Success and cancellation both return to `idle`. */
    startTask: (operation: (reportProgress: ReportProgress) => Promise<void>) => void;
    cancelTask: () => void;
}

/** Runs one long operation at a time. Unmounting cancels it; locking the app does not. */
export function useCancellableTask(): CancellableTask {
    const { appLifecycle, clock, crashReporter } = useServices();
    const [state, setState] = useState<TaskState>({ status: 'idle' });
    const controllerRef = useRef<AbortController | null>(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    function createProgressReporter(signal: AbortSignal): ReportProgress {
        let lastRenderMs = -Infinity;
        return async (fraction) => {
            const isRenderDue = clock.getMonotonicMs() - lastRenderMs >= RENDER_INTERVAL_MS;
            // Android suspends timers in the background.
            if (isRenderDue && appLifecycle.getState() === 'active') {
                setState({ status: 'running', fraction });
                await new Promise((resolve) => setTimeout(resolve, 0));
                lastRenderMs = clock.getMonotonicMs();
            }
            if (signal.aborted) {
                throw new TaskCancelledError('The task was cancelled.');
            }
        };
    }

    async function runTask(operation: Parameters<CancellableTask['startTask']>[0]): Promise<void> {
        controllerRef.current = new AbortController();
        const reportProgress = createProgressReporter(controllerRef.current.signal);
        setState({ status: 'running', fraction: 0 });
        try {
            await reportProgress(0);
            await operation(reportProgress);
            setState({ status: 'idle' });
        } catch (error) {
            const isCancelled = error instanceof TaskCancelledError;
            if (!isCancelled && !(error instanceof UserFacingError)) {
                crashReporter.capture(error);
            }
            setState(isCancelled ? { status: 'idle' } : { status: 'failed', error });
        } finally {
            controllerRef.current = null;
        }
    }

    return {
        state,
        startTask(operation) {
            if (controllerRef.current === null) {
                void runTask(operation);
            }
        },
        cancelTask: () => controllerRef.current?.abort(),
    };
}
