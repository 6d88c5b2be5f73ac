import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '../../../store/books';
import { useSnapshots } from '../../../store/snapshots';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { SnapshotList } from '../components/SnapshotList';

export function BackupsScreen(): ReactNode {
  const { t } = useTranslation();
  const booksQuery = useBooks();
  const snapshotsQuery = useSnapshots();
  return (
    <Screen header={<StackHeader title={t('backups.title')} />}>
      <QueryView query={booksQuery}>
        {(books) => (
          <QueryView query={snapshotsQuery}>
            {(snapshots) => <SnapshotList books={books} snapshots={snapshots} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
