import type { ReactNode } from 'react';
import type { ContactData } from '../../domain/contact';
import { summarizeContact } from '../../domain/names';
import { formatDisplayName, formatPhone } from '../../i18n/formatValues';
import { Row } from '../../ui/Row';
import { useSheets } from '../../ui/sheets/useSheets';
import { useAction } from '../../ui/useAction';
import { ContactAvatar } from '../ContactAvatar';
import { ContactPreviewSheet } from './ContactPreviewSheet';

/** A row for a normalized contact, which need not be stored. A tap shows its fields. */
export function ContactPreviewRow({ contact, action }: { contact: ContactData; action?: ReactNode }): ReactNode {
  const { openSheet } = useSheets();
  const summary = summarizeContact({ ...contact, id: '' });
  const showFields = useAction(() => openSheet(() => <ContactPreviewSheet contact={contact} summary={summary} />));
  return (
    <Row
      leading={<ContactAvatar contact={summary} />}
      title={formatDisplayName(summary.displayName)}
      subtitle={formatPhone(summary.subtitle)}
      maxLineCount={1}
      action={action}
      onPress={showFields.run}
    />
  );
}
