import type { ServiceContext } from './context';

const PHOTO_DIRECTORY = 'photos';
const DOCUMENT_DIRECTORY = 'documents';
const TEMPORARY_DIRECTORY = 'temporary';

export const MANAGED_DIRECTORIES = [PHOTO_DIRECTORY, DOCUMENT_DIRECTORY, TEMPORARY_DIRECTORY];

export function getPhotoPath(photoHash: string): string {
  return `${PHOTO_DIRECTORY}/${photoHash}`;
}

export function createDocumentPath(context: ServiceContext): string {
  const path = `${DOCUMENT_DIRECTORY}/${context.crypto.createUuid()}.abook`;
  context.retainedPaths.add(path);
  return path;
}

/** Returns an unused path that ends in `fileName`. The file is deleted at the next launch. */
export function createTemporaryPath(context: ServiceContext, fileName: string): string {
  const directory = `${TEMPORARY_DIRECTORY}/${context.crypto.createUuid()}`;
  context.retainedPaths.add(directory);
  return `${directory}/${fileName.replace(/[\0-\x1f"#%*/:<>?[\\\]^`{|}]|^\./g, '_')}`;
}
