import type { ReactNode } from 'react';
import type { ContactData } from '../../domain/contact';
import { summarizeContact } from '../../domain/names';
import { formatDisplayName, formatPhone } from '../../i18n/formatValues';
import { Row } from '../../ui/Row';
import { useSheets } from '../../ui/sheets/useSheets';
import { useAction } from '../../ui/useAction';
import { ContactAvatar } from '../ContactAvatar';
import { ContactPreviewSheet } from './ContactPreviewSheet';

/** A normalized contact that is in no book. A tap shows its fields. */
export function ContactPreviewRow({ contact }: { contact: ContactData }): ReactNode {
  const { openSheet } = useSheets();
  const summary = summarizeContact({ ...contact, id: '' });
  const showFields = useAction(() => openSheet(() => <ContactPreviewSheet contact={contact} summary={summary} />));
  return (
    <Row
      leading={<ContactAvatar contact={summary} />}
      title={formatDisplayName(summary.displayName)}
      subtitle={formatPhone(summary.subtitle)}
      maxLineCount={1}
      onPress={showFields.run}
    />
  );
}
