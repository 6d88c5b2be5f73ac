import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupAvatar } from '../../../../components/groups/GroupAvatar';
import { useContactPicker } from '../../../../components/pickers/useContactPicker';
import type { AddressBook, ContactScope } from '../../../../domain/book';
import { useGroups } from '../../../../store/groups';
import { Card } from '../../../../ui/Card';
import { CardList } from '../../../../ui/CardList';
import { IconCircle } from '../../../../ui/Icon';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import { useAction } from '../../../../ui/useAction';

interface ScopeOptionsProps {
  book: AddressBook;
  header: ReactNode;
  /** The contact picker starts from its contacts when it is a selection in `book`. */
  previousScope: ContactScope | undefined;
  onChoose: (scope: ContactScope) => void;
}

export function ScopeOptions({ book, header, previousScope, onChoose }: ScopeOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { id: bookId, contactCount } = book;
  const { data: groups = [] } = useGroups(bookId);
  const pickContacts = useContactPicker();
  const chooseContacts = useAction(async () => {
    const contactIds = await pickContacts({
      title: t('contactList.choose'),
      confirmLabel: t('common.next'),
      filter: { bookId },
      initialIds:
        previousScope?.kind === 'selection' && previousScope.bookId === bookId ? previousScope.contactIds : [],
    });
    if (contactIds) onChoose({ kind: 'selection', bookId, contactIds });
  });

  const listHeader = (
    <>
      {header}
      <Card>
        <Row
          leading={<IconCircle name="person-search" />}
          title={t('contactList.choose')}
          subtitle={t('messages.recipients.chooseHint')}
          hasChevron
          onPress={chooseContacts.run}
        />
        <Row
          leading={<IconCircle name="menu-book" tone="indigo" />}
          title={t('messages.recipients.wholeBook')}
          subtitle={t('common.contactCount', { count: contactCount })}
          hasChevron
          onPress={() => onChoose({ kind: 'book', bookId })}
        />
      </Card>
      {groups.length > 0 && <Section title={t('fields.names.groups')} />}
    </>
  );
  return (
    <CardList
      header={listHeader}
      items={groups}
      getKey={(group) => group.id}
      renderItem={(group) => (
        <Row
          leading={<GroupAvatar name={group.name} />}
          title={group.name}
          subtitle={t('common.contactCount', { count: group.memberCount })}
          hasChevron={group.memberCount > 0}
          isDisabled={group.memberCount === 0}
          onPress={() => onChoose({ kind: 'group', bookId, groupId: group.id })}
        />
      )}
    />
  );
}
