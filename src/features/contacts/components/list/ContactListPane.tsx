import { useState, type ReactNode } from 'react';
import { ContactList } from '../../../../components/contactList/ContactList';
import { PendingChangesRow } from '../../../../components/deviceSync/PendingChangesRow';
import { SelectionScreen } from '../../../../components/selection/SelectionScreen';
import type { ContactFilter } from '../../../../database/contactLists';
import type { AddressBook } from '../../../../domain/book';
import { createFilterSource, useContactList } from '../../../../store/contactList';
import { useGroups } from '../../../../store/groups';
import { useSelectionStore } from '../../../../store/selection';
import { ContactListEmptyState } from './ContactListEmptyState';
import { ContactListHeader } from './ContactListHeader';

interface ContactListPaneProps {
  book: AddressBook;
  highlightedContactId: string | undefined;
  onOpenContact: (contactId: string) => void;
}

export function ContactListPane({ book, highlightedContactId, onOpenContact }: ContactListPaneProps): ReactNode {
  const [chosenFilter, setChosenFilter] = useState<ContactFilter>({ bookId: book.id });
  const groups = useGroups(book.id).data ?? [];
  // The chosen group may have been deleted on another screen.
  const filter = { ...chosenFilter, groupId: groups.find((group) => group.id === chosenFilter.groupId)?.id };
  const list = useContactList(createFilterSource(filter));
  const selectionStore = useSelectionStore();

  return (
    <SelectionScreen
      bookId={book.id}
      list={list}
      selectionStore={selectionStore}
      header={
        <ContactListHeader
          book={book}
          groups={groups}
          filter={filter}
          matchCount={list.contactCount}
          onChangeFilter={setChosenFilter}
        />
      }
    >
      <PendingChangesRow book={book} />
      <ContactList
        list={list}
        selectionStore={selectionStore}
        highlightedContactId={highlightedContactId}
        onOpenContact={onOpenContact}
        emptyState={<ContactListEmptyState filter={filter} onChangeFilter={setChosenFilter} />}
      />
    </SelectionScreen>
  );
}
