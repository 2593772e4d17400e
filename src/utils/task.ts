export class TaskCancelledError extends Error {
    override name = 'TaskCancelledError';
}

/**
 * A long operation awaits it between steps, with its progress from 0 to 1. It lets the interface
 * render, and rejects with a TaskCancelledError once the user has cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

/** For one step of an operation: maps its progress onto the range from `start` to `end`. */
export function scaleProgress(
    reportProgress: ReportProgress,
    start: number,
    end: number,
): ReportProgress {
    return (fraction) => reportProgress(start + fraction * (end - start));
}
