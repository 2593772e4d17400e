export const activityLog = {} as const;
