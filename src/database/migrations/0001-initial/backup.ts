export const BACKUP_STATEMENTS: readonly string[] = [];
