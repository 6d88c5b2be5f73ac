import { listFileReferences } from '../database/fileReferences';
import { yieldIfDue } from '../domain/jobs';
import type { ServiceContext } from './context';
import { getPhotoPath, MANAGED_DIRECTORIES } from './filePaths';

export async function listReferencedPaths({ database }: ServiceContext): Promise<string[]> {
  const references = await listFileReferences(database);
  return references.map(({ kind, value }) => (kind === 'photoHash' ? getPhotoPath(value) : value));
}

/** Deletes the files of earlier runs that no row refers to. It is the only code that deletes a photo. */
export async function sweepFiles(context: ServiceContext): Promise<void> {
  const referencedPaths = new Set(await listReferencedPaths(context));
  for (const directory of MANAGED_DIRECTORIES) {
    for (const path of await context.files.listPaths(directory)) {
      if (referencedPaths.has(path) || context.retainedPaths.has(path)) continue;
      await context.files.deletePath(path);
      await yieldIfDue();
    }
  }
}
