import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { findBulkSend } from '../database/bulkSends';
import { findTemplate, listTemplates } from '../database/templates';
import type { BulkSend } from '../domain/messages/bulkSend';
import type { Template } from '../domain/messages/template';
import { useDatabaseQuery } from './queries';

export function useTemplates(): UseQueryResult<Template[]> {
  return useDatabaseQuery(['templates'], ({ database }) => listTemplates(database));
}

export function useTemplate(templateId: string): UseQueryResult<Template | null> {
  // Without a cache, an editor never starts from the values before an earlier save.
  return useDatabaseQuery(['template', templateId], ({ database }) => findTemplate(database, templateId), {
    gcTime: 0,
  });
}

/** The data is null when no send is in progress. */
export function useBulkSend(): UseQueryResult<BulkSend | null> {
  // Each caller has its own entry, so a new send never shows the cached one that it replaced.
  return useDatabaseQuery(['bulkSend', useId()], ({ database }) => findBulkSend(database), { gcTime: 0 });
}
