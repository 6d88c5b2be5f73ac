import { toBase64 } from '@exodus/bytes/base64.js';
import { throwIfCancelled, yieldIfDue, type JobOptions } from '../../../domain/jobs';
import type { ServiceContext } from '../../../services/context';
import { getPhotoPath } from '../../../services/filePaths';

const THUMBNAIL_MAX_DIMENSION = 128;

/** The data URI of each `photoHash`, or null for a photo that this phone cannot decode. */
export type ThumbnailCache = Map<string, string | null>;

/** Adds the `photoHashes` that `cache` lacks. The print renderer cannot load files, so photos are embedded. */
export async function loadThumbnails(
  { files, images }: ServiceContext,
  cache: ThumbnailCache,
  photoHashes: readonly string[],
  { signal, onProgress }: JobOptions,
): Promise<void> {
  for (const [index, photoHash] of photoHashes.entries()) {
    if (cache.has(photoHash)) continue;
    throwIfCancelled(signal);
    const uri = files.getUri(getPhotoPath(photoHash));
    const image = await images.resizeImage(uri, THUMBNAIL_MAX_DIMENSION).catch(() => null);
    cache.set(photoHash, image && `data:image/jpeg;base64,${toBase64(image.bytes)}`);
    onProgress?.(index + 1, photoHashes.length);
    await yieldIfDue();
  }
}
