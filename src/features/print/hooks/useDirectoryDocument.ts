import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useBookQuery } from '../../../store/queries';
import { getScopeKey } from '../../../store/scopeKey';
import { buildDirectoryDocument, type DirectoryDocument } from '../services/directoryDocument';
import type { PrintOptions } from '../services/printOptions';
import type { PrintSource } from '../services/printSource';
import type { ThumbnailCache } from '../services/thumbnails';

export interface DirectoryDocumentState {
  /** Has no data while a changed option is applied, so a field that was just turned off cannot be printed. */
  documentQuery: UseQueryResult<DirectoryDocument>;
  /** Null unless photos are being resized. */
  photoProgress: { position: number; total: number } | null;
}

export function useDirectoryDocument(
  source: PrintSource,
  partIndex: number,
  options: PrintOptions,
): DirectoryDocumentState {
  const [thumbnails] = useState<ThumbnailCache>(() => new Map());
  const [photoProgress, setPhotoProgress] = useState<DirectoryDocumentState['photoProgress']>(null);
  const documentQuery = useBookQuery(
    source.book,
    ['directoryDocument', getScopeKey(source.scope), partIndex, options],
    (context, { signal }) =>
      buildDirectoryDocument(
        context,
        { source, partIndex, options, thumbnails },
        { signal, onProgress: (position, total) => setPhotoProgress({ position, total }) },
      ).finally(() => setPhotoProgress(null)),
    { gcTime: 0 },
  );
  return { documentQuery, photoProgress };
}
