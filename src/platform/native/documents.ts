import type { DocumentAdapter } from '../documents';
import type { FileStore } from '../storage';

export function createNativeDocuments(files: FileStore): DocumentAdapter {
  throw new Error('createNativeDocuments is not implemented');
}
