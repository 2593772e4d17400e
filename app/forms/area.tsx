import type { AppArea } from '../navigation/appArea';

export const formsArea: AppArea = {};
