/** Returns a function that opens the file picker and starts the import flow. */
export function useImportFile(): () => Promise<void> {
  return () => Promise.reject(new Error('useImportFile is not implemented'));
}
