export class TaskCancelledError extends Error {
    override name = 'TaskCancelledError';
}

/**
 * A long operation awaits it between steps, with its progress from 0 to 1. It lets the interface
 * render, and rejects with a TaskCancelledError once the user has cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;
