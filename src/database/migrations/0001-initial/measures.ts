export const MEASURE_STATEMENTS: readonly string[] = [];
