import type { ReactNode } from 'react';
import { ContactAvatar } from '../../../../components/ContactAvatar';
import type { Recipient } from '../../../../domain/messages/planRecipients';
import { summarizeContact } from '../../../../domain/names';
import { useContact } from '../../../../store/contacts';
import { Avatar } from '../../../../ui/Avatar';

/** A `Recipient` holds no photo, because a stored send may outlive the contact and its photo file. */
export function RecipientAvatar({ recipient }: { recipient: Recipient }): ReactNode {
  const { data: contact } = useContact(recipient.contactId);
  if (!contact) return <Avatar name={recipient.displayName} />;
  return <ContactAvatar contact={summarizeContact(contact)} />;
}
