import type { AppArea } from '../navigation/appArea';

export const legalArea: AppArea = {};
