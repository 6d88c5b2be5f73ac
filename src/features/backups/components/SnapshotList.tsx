import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportContacts } from '../../../components/fileExport/useExportContacts';
import { useImportFile } from '../../../components/fileImport/useImportFile';
import { useBookPicker } from '../../../components/pickers/useBookPicker';
import type { AddressBook } from '../../../domain/book';
import { uniqueBy } from '../../../domain/collections';
import type { Snapshot } from '../../../domain/snapshot';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { CardList } from '../../../ui/CardList';
import { Chip, ChipBar } from '../../../ui/Chip';
import { Columns } from '../../../ui/Columns';
import { EmptyState } from '../../../ui/EmptyState';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useAction } from '../../../ui/useAction';
import { useNewSnapshotPrompt } from '../hooks/useNewSnapshotPrompt';
import { MAX_DAILY_SNAPSHOT_COUNT } from '../services/dailySnapshots';
import { createSnapshotEntries } from '../services/snapshotEntries';
import { BackupStatusCard } from './BackupStatusCard';
import { SnapshotRow } from './SnapshotRow';

interface SnapshotListProps {
  books: readonly AddressBook[];
  snapshots: readonly Snapshot[];
}

export function SnapshotList({ books, snapshots }: SnapshotListProps): ReactNode {
  const { t } = useTranslation();
  const pickBook = useBookPicker();
  const exportContacts = useExportContacts();
  const addSnapshot = useAction(useNewSnapshotPrompt(books));
  const importFile = useAction(useImportFile());
  const exportBook = useAction(async () => {
    const book = books.length === 1 ? books[0] : await pickBook({ title: t('backups.exportBook') });
    if (book) await exportContacts({ kind: 'book', bookId: book.id });
  });
  const [filterBookId, setFilterBookId] = useState<string>();

  const hasBooks = books.length > 0;
  const buttons = (
    <>
      {hasBooks && <Button icon="add" label={t('backups.create.title')} onPress={addSnapshot.run} />}
      <Columns>
        <Button variant="tonal" icon="file-open" label={t('books.importFile')} onPress={importFile.run} />
        {hasBooks && <Button variant="tonal" icon="ios-share" label={t('common.export')} onPress={exportBook.run} />}
      </Columns>
    </>
  );
  if (snapshots.length === 0) {
    return (
      <EmptyState picture="history" title={t('backups.empty.title')} message={t('backups.empty.message')}>
        {buttons}
      </EmptyState>
    );
  }

  const entries = createSnapshotEntries(snapshots, books);
  const newestEntries = uniqueBy(entries, (entry) => entry.snapshot.bookId);
  const filteredEntries = entries.filter((entry) => entry.snapshot.bookId === filterBookId);
  const isFiltered = filteredEntries.length > 0;
  const header = (
    <>
      <BackupStatusCard books={books} snapshots={snapshots}>
        {buttons}
      </BackupStatusCard>
      <Banner icon="smartphone" message={t('backups.storageNotice')} />
      <Section title={t('backups.snapshots')}>
        {newestEntries.length > 1 && (
          <ChipBar>
            <Chip label={t('common.all')} isSelected={!isFiltered} onPress={() => setFilterBookId(undefined)} />
            {newestEntries.map(({ snapshot: { bookId }, bookName }) => (
              <Chip
                key={bookId}
                label={bookName}
                isSelected={bookId === filterBookId}
                onPress={() => setFilterBookId(bookId)}
              />
            ))}
          </ChipBar>
        )}
      </Section>
    </>
  );
  return (
    <CardList
      items={isFiltered ? filteredEntries : entries}
      getKey={(entry) => entry.snapshot.id}
      renderItem={(entry) => <SnapshotRow entry={entry} />}
      header={header}
      footer={
        <Text variant="secondary" color="textSecondary" align="center">
          {t('backups.retention', { limit: MAX_DAILY_SNAPSHOT_COUNT })}
        </Text>
      }
    />
  );
}
