export const FORM_STATEMENTS: readonly string[] = [];
