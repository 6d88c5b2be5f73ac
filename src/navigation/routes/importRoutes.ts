export type ImportFlowRoutes = {
  /** `path` is the app's temporary copy of the file. */
  FileImport: { path: string; fileName: string };
};
