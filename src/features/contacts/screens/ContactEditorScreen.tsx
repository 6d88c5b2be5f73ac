import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createContactData, type Contact } from '../../../domain/contact';
import { showTab, useAppNavigation, type ScreenProps } from '../../../navigation/navigation';
import { createContactRecord } from '../../../services/createBook';
import { useContact } from '../../../store/contacts';
import { useServices } from '../../../store/services';
import { FormScreen } from '../../../ui/FormScreen';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { ContactFormFields } from '../components/editor/ContactFormFields';
import { MissingContactState } from '../components/MissingContactState';
import { createContactSchema, toContactRecord, toFormValues, type ContactFormValues } from '../services/contactForm';
import { saveEditedContact } from '../services/saveEditedContact';

function ContactEditor({
  title,
  bookId,
  contact,
}: {
  title: string;
  bookId: string;
  contact: Contact | null;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToasts();
  const [original] = useState(
    () => contact ?? createContactRecord(services, createContactData({ phones: [{ label: 'mobile', value: '' }] })),
  );
  const form = useForm<ContactFormValues>({
    defaultValues: toFormValues(original),
    // The schema names only the fields that have a rule, and passes the others through.
    resolver: zodResolver(createContactSchema(original)) as unknown as Resolver<ContactFormValues>,
  });

  async function saveValues(values: ContactFormValues): Promise<void> {
    await saveEditedContact(services, bookId, original, toContactRecord(values, original));
    showToast(t('editor.saved'));
  }

  return (
    <FormScreen title={title} form={form} onSave={saveValues}>
      <ContactFormFields bookId={bookId} />
    </FormScreen>
  );
}

function StoredContactEditor({ bookId, contactId }: { bookId: string; contactId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contactQuery = useContact(contactId);
  // Once the contact is loaded the form stays, whatever a later read returns.
  const [contact, setContact] = useState<Contact>();
  if (!contact && contactQuery.data) setContact(contactQuery.data);
  if (contact) return <ContactEditor title={t('editor.editTitle')} bookId={bookId} contact={contact} />;
  return (
    <Screen header={<StackHeader leading="close" title={t('editor.editTitle')} />}>
      <QueryView query={contactQuery}>
        {() => <MissingContactState onOpenTrash={() => showTab(navigation, 'More', { screen: 'Trash' })} />}
      </QueryView>
    </Screen>
  );
}

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>): ReactNode {
  const { t } = useTranslation();
  const { bookId, contactId } = route.params;
  if (contactId) return <StoredContactEditor bookId={bookId} contactId={contactId} />;
  return <ContactEditor title={t('contacts.newContact')} bookId={bookId} contact={null} />;
}
