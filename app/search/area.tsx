import type { AppArea } from '../navigation/appArea';

export const searchArea: AppArea = {};
