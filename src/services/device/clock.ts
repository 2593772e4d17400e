import type { Clock } from '../system';

export const clock: Clock = {
    getCurrentDate: () => new Date(),
    getMonotonicMs: () => performance.now(),
};
