import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRestoreSnapshot } from '../../../components/useRestoreSnapshot';
import type { AddressBook } from '../../../domain/book';
import { readBookDocument } from '../../../services/bookDocuments';
import { applyMergePlan, planBookMerge, type BookMergePlan } from '../../../services/mergeContent';
import { useOpenBook } from '../../../store/books';
import { useBookQuery } from '../../../store/queries';
import { useServices } from '../../../store/services';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { useAction } from '../../../ui/useAction';

interface Merge {
  planQuery: UseQueryResult<BookMergePlan>;
  applyPlan: (plan: BookMergePlan, keepBothIds: ReadonlySet<string>) => void;
  /** Stays true after a successful merge, while the screen closes. */
  isApplying: boolean;
}

/** Plans the merge of the document at `documentPath` into `book`, and plans it again whenever the book changes. */
export function useMerge(book: AddressBook, documentPath: string): Merge {
  const { t } = useTranslation();
  const services = useServices();
  const openBook = useOpenBook();
  const { runWithProgress } = useSheets();
  const { showToast } = useToasts();
  // The merge's own commit advances the revision, which must not start another plan while the screen closes.
  const [pinnedBook, setPinnedBook] = useState<AddressBook>();
  const { name } = book;
  const restoreWithProgress = useRestoreSnapshot(name);

  const planQuery = useBookQuery<BookMergePlan>(
    pinnedBook ?? book,
    ['mergePlan', documentPath],
    async (context, options) =>
      planBookMerge(context, book.id, await readBookDocument(context, documentPath, options), options),
    // When a background sync changes the book, the previous plan stays on screen until the new one is ready.
    { gcTime: 0, placeholderData: (plan) => (plan?.target.book.id === book.id ? plan : undefined) },
  );

  const applyPlan = useAction(async (plan: BookMergePlan, keepBothIds: ReadonlySet<string>) => {
    setPinnedBook(book);
    try {
      const snapshot = await runWithProgress(t('merge.merging', { name }), (options) =>
        applyMergePlan(services, plan, { ...options, keepBothIds }),
      );
      showToast(t('merge.merged', { name }), { undo: snapshot ? () => restoreWithProgress(snapshot) : undefined });
      openBook(book.id);
    } catch (error) {
      setPinnedBook(undefined);
      throw error;
    }
  });

  return { planQuery, applyPlan: applyPlan.run, isApplying: pinnedBook !== undefined };
}
