import type { AppArea } from '../navigation/appArea';

export const printArea: AppArea = {};
