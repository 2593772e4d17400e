import type { ImmutabilityRule } from '../immutabilityRule';

export type BillingTables = Record<never, never>;

export const BILLING_IMMUTABILITY_RULES: ImmutabilityRule[] = [];
