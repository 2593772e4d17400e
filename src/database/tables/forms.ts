import type { ImmutabilityRule } from '../immutabilityRule';

export type FormTables = Record<never, never>;

export const FORM_IMMUTABILITY_RULES: ImmutabilityRule[] = [];
