export const ATTACHMENT_STATEMENTS: readonly string[] = [];
