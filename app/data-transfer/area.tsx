import type { AppArea } from '../navigation/appArea';

export const dataTransferArea: AppArea = {};
