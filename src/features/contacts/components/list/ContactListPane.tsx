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
  const [filter, setFilter] = useState<ContactFilter>({ bookId: book.id });
  // Queries run in this order, so the first page does not wait for the groups' member counts.
  const list = useContactList(createFilterSource(filter));
  const groups = useGroups(book.id).data ?? [];
  const selectionStore = useSelectionStore();

  const isGroupDeleted = filter.groupId !== undefined && !groups.some((group) => group.id === filter.groupId);
  if (isGroupDeleted) setFilter({ ...filter, groupId: undefined });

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
          onChangeFilter={setFilter}
        />
      }
    >
      <PendingChangesRow book={book} />
      <ContactList
        list={list}
        selectionStore={selectionStore}
        highlightedContactId={highlightedContactId}
        onOpenContact={onOpenContact}
        emptyState={<ContactListEmptyState filter={filter} onChangeFilter={setFilter} />}
      />
    </SelectionScreen>
  );
}
