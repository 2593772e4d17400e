import type { AppArea } from '../navigation/appArea';

export const scheduleArea: AppArea = {};
