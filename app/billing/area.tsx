import type { AppArea } from '../navigation/appArea';

export const billingArea: AppArea = {};
