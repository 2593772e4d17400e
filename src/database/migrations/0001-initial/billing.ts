export const BILLING_STATEMENTS: readonly string[] = [];
