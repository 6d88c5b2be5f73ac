export const fileExport = {} as const;
