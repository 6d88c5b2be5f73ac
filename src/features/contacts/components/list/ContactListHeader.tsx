import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookPicker } from '../../../../components/pickers/useBookPicker';
import type { ContactFilter } from '../../../../database/contactLists';
import type { AddressBook } from '../../../../domain/book';
import type { Group } from '../../../../domain/group';
import { useAppNavigation } from '../../../../navigation/navigation';
import { useScreenState } from '../../../../store/screenState';
import { Chip, ChipBar } from '../../../../ui/Chip';
import { SearchField } from '../../../../ui/fields/SearchField';
import { TabHeader } from '../../../../ui/headers/TabHeader';
import { IconButton } from '../../../../ui/IconButton';
import { useAction } from '../../../../ui/useAction';
import { GroupShortcuts } from './GroupShortcuts';

interface ContactListHeaderProps {
  book: AddressBook;
  groups: readonly Group[];
  filter: ContactFilter;
  matchCount: number | undefined;
  onChangeFilter: (filter: ContactFilter) => void;
}

export function ContactListHeader({
  book,
  groups,
  filter,
  matchCount,
  onChangeFilter,
}: ContactListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pickBook = useBookPicker();
  const setActiveBookId = useScreenState((state) => state.setActiveBookId);
  const { bookId, text = '', groupId, isFavoritesOnly = false } = filter;
  // The shortcuts act on the whole group, so they are hidden while `text` narrows it.
  const shownGroup = text === '' && matchCount ? groups.find((group) => group.id === groupId) : undefined;

  const switchBook = useAction(async () => {
    const chosenBook = await pickBook({ title: t('contacts.switchBook'), selectedBookId: bookId });
    if (chosenBook) setActiveBookId(chosenBook.id);
  });

  const actions = (
    <>
      {book.contactCount > 0 && (
        <IconButton
          variant="round"
          color="accent"
          icon="tune"
          label={t('search.title')}
          onPress={() => navigation.navigate('AdvancedSearch', { bookId })}
        />
      )}
      <IconButton
        variant="round"
        color="accent"
        icon="add"
        label={t('contacts.newContact')}
        onPress={() => navigation.navigate('ContactEditor', { bookId })}
      />
    </>
  );
  return (
    <TabHeader
      title={book.name}
      subtitle={t('common.contactCount', { count: matchCount ?? book.contactCount })}
      titleAction={{ label: t('contacts.switchBookFrom', { name: book.name }), onPress: switchBook.run }}
      actions={actions}
    >
      <SearchField
        placeholder={t('contactList.searchPlaceholder')}
        value={text}
        onChangeText={(newText) => onChangeFilter({ ...filter, text: newText })}
      />
      <ChipBar>
        <Chip
          label={t('common.all')}
          isSelected={!groupId && !isFavoritesOnly}
          onPress={() => onChangeFilter({ bookId, text })}
        />
        <Chip
          label={t('contacts.favorites')}
          isSelected={isFavoritesOnly}
          onPress={() => onChangeFilter({ bookId, text, isFavoritesOnly: true })}
        />
        {groups.map((group) => (
          <Chip
            key={group.id}
            label={group.name}
            isSelected={group.id === groupId}
            onPress={() => onChangeFilter({ bookId, text, groupId: group.id })}
          />
        ))}
      </ChipBar>
      {shownGroup && <GroupShortcuts group={shownGroup} />}
    </TabHeader>
  );
}
