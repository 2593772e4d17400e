import type { AppArea } from '../navigation/appArea';

export const attachmentsArea: AppArea = {};
