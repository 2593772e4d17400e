import type { AppArea } from '../navigation/appArea';

export const chartArea: AppArea = {};
