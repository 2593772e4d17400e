import type { ImmutabilityRule } from '../immutabilityRule';

export type ChartTables = Record<never, never>;

export const CHART_IMMUTABILITY_RULES: ImmutabilityRule[] = [];
