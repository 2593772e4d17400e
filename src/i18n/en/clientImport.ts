export const clientImport = {} as const;
