import type { AppArea } from '../navigation/appArea';

export const backupArea: AppArea = {};
