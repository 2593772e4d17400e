import type { ImmutabilityRule } from '../immutabilityRule';

export type MeasureTables = Record<never, never>;

export const MEASURE_IMMUTABILITY_RULES: ImmutabilityRule[] = [];
