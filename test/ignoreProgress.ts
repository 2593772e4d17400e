import type { ReportProgress } from '../src/utils/task';

export const ignoreProgress: ReportProgress = () => Promise.resolve();
