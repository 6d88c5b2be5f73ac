import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoMatchesState } from '../../../../components/contactList/NoMatchesState';
import { useImportFile } from '../../../../components/fileImport/useImportFile';
import type { ContactFilter } from '../../../../database/contactLists';
import { useAppNavigation } from '../../../../navigation/navigation';
import { Button } from '../../../../ui/Button';
import { EmptyState } from '../../../../ui/EmptyState';
import { useAction } from '../../../../ui/useAction';

interface ContactListEmptyStateProps {
  filter: ContactFilter;
  onChangeFilter: (filter: ContactFilter) => void;
}

export function ContactListEmptyState({
  filter: { bookId, text, groupId, isFavoritesOnly },
  onChangeFilter,
}: ContactListEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importFile = useAction(useImportFile());
  const clearFilter = (): void => onChangeFilter({ bookId });

  if (text?.trim()) return <NoMatchesState filterText={text} onClear={clearFilter} />;
  if (isFavoritesOnly) {
    return (
      <EmptyState
        picture="star"
        tone="warning"
        title={t('contacts.noFavorites.title')}
        message={t('contacts.noFavorites.message')}
      >
        <Button variant="tonal" label={t('contactList.showAll')} onPress={clearFilter} />
      </EmptyState>
    );
  }
  if (groupId) {
    return (
      <EmptyState picture="groups" title={t('contacts.emptyGroup.title')} message={t('contacts.emptyGroup.message')}>
        <Button
          variant="tonal"
          label={t('contacts.openGroup')}
          onPress={() => navigation.navigate('GroupDetail', { groupId })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState picture="person-add" title={t('contacts.empty.title')} message={t('contacts.empty.message')}>
      <Button
        icon="add"
        label={t('contacts.addContact')}
        onPress={() => navigation.navigate('ContactEditor', { bookId })}
      />
      <Button variant="tonal" icon="file-open" label={t('books.importFile')} onPress={importFile.run} />
    </EmptyState>
  );
}
