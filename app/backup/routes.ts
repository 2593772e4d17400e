export type BackupRoutes = {
    BackupPassword: { hasPassword: boolean };
    Restore: undefined;
};
