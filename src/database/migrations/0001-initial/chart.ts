export const CHART_STATEMENTS: readonly string[] = [];
