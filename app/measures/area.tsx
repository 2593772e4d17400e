import type { AppArea } from '../navigation/appArea';

export const measuresArea: AppArea = {};
