import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../i18n/describeError';
import { canReadContacts } from '../../../platform/deviceContacts';
import { useContactAccess, useRequestContactAccess, useSyncError } from '../../../store/deviceContacts';
import { ShelfMark } from '../../../ui/BookCover';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { SkeletonList } from '../../../ui/Skeleton';
import { Spinner } from '../../../ui/Spinner';
import { TextButton } from '../../../ui/TextButton';
import { useAction } from '../../../ui/useAction';

interface NoBooksStateProps {
  onAddBook: () => void;
  onImportFile: () => void;
}

/** With access to the phone's contacts, the lack of a book means that their first import is running or has failed. */
export function NoBooksState({ onAddBook, onImportFile }: NoBooksStateProps): ReactNode {
  const { t } = useTranslation();
  const { data: access = 'denied', isPending, refetch: restartSync } = useContactAccess();
  const syncError = useSyncError();
  const requestAccess = useAction(useRequestContactAccess());

  if (isPending) return <SkeletonList />;
  if (!canReadContacts(access)) {
    return (
      <EmptyState picture={<ShelfMark />} title={t('books.empty.title')} message={t('books.denied.message')}>
        <Button label={t('books.empty.create')} onPress={onAddBook} />
        <Button variant="tonal" label={t('books.denied.allow')} onPress={requestAccess.run} />
        <TextButton icon="file-open" label={t('books.importFile')} onPress={onImportFile} />
      </EmptyState>
    );
  }
  if (syncError) {
    return (
      <EmptyState
        picture="sync-problem"
        tone="danger"
        title={t('books.importFailedTitle')}
        message={describeError(syncError)}
      >
        <Button label={t('common.retry')} onPress={() => void restartSync()} />
        <Button variant="tonal" label={t('books.empty.create')} onPress={onAddBook} />
      </EmptyState>
    );
  }
  return (
    <EmptyState picture={<ShelfMark />} title={t('books.importing.title')} message={t('books.importing.message')}>
      <Spinner label={t('common.loading')} />
    </EmptyState>
  );
}
