import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrashContacts } from '../../../../components/deletion/useTrashContacts';
import type { Contact } from '../../../../domain/contact';
import { getDisplayName } from '../../../../domain/names';
import { formatDisplayName } from '../../../../i18n/formatValues';
import { useAppNavigation } from '../../../../navigation/navigation';
import { setFavorite } from '../../../../services/contacts';
import { useContact } from '../../../../store/contacts';
import { useServices } from '../../../../store/services';
import { Card } from '../../../../ui/Card';
import { StackHeader } from '../../../../ui/headers/StackHeader';
import { Icon } from '../../../../ui/Icon';
import { IconButton } from '../../../../ui/IconButton';
import { QueryView } from '../../../../ui/QueryView';
import { Row } from '../../../../ui/Row';
import { Screen, ScrollBody } from '../../../../ui/Screen';
import { TextButton } from '../../../../ui/TextButton';
import { useAction } from '../../../../ui/useAction';
import { MissingContactState } from '../MissingContactState';
import { ContactFieldCards } from './ContactFieldCards';
import { ContactSummaryCard } from './ContactSummaryCard';

function HeaderActions({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const toggleFavorite = useAction(() => setFavorite(services, contact.id, !contact.isFavorite));
  return (
    <>
      <IconButton
        icon={contact.isFavorite ? 'star' : 'star-border'}
        color={contact.isFavorite ? 'favorite' : 'textSecondary'}
        label={t(contact.isFavorite ? 'contacts.detail.removeFavorite' : 'contacts.detail.addFavorite')}
        onPress={toggleFavorite.run}
      />
      <TextButton
        size="large"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ContactEditor', { bookId: contact.bookId, contactId: contact.id })}
      />
    </>
  );
}

interface ContactDetailPaneProps {
  contactId: string;
  leading: 'back' | 'none';
  onDeleted: () => void;
}

export function ContactDetailPane({ contactId, leading, onDeleted }: ContactDetailPaneProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contactQuery = useContact(contactId);
  const trashContacts = useTrashContacts();
  const deleteContact = useAction(async (contact: Contact) => {
    if (await trashContacts([contact.id], formatDisplayName(getDisplayName(contact)))) onDeleted();
  });

  return (
    <Screen
      header={
        <StackHeader leading={leading} actions={contactQuery.data && <HeaderActions contact={contactQuery.data} />} />
      }
    >
      <QueryView query={contactQuery}>
        {(contact) =>
          contact ? (
            <ScrollBody>
              <ContactSummaryCard contact={contact} />
              <ContactFieldCards contact={contact} />
              <Card>
                <Row
                  leading={<Icon name="delete-outline" size={20} color="danger" />}
                  title={t('contacts.detail.moveToTrash')}
                  titleColor="danger"
                  onPress={() => deleteContact.run(contact)}
                />
              </Card>
            </ScrollBody>
          ) : (
            <MissingContactState onOpenTrash={() => navigation.navigate('Trash')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
