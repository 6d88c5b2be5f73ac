import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/navigation';
import { ContactDetailPane } from '../components/detail/ContactDetailPane';

export function ContactDetailScreen({ route, navigation }: ScreenProps<'ContactDetail'>): ReactNode {
  return <ContactDetailPane contactId={route.params.contactId} leading="back" onDeleted={navigation.goBack} />;
}
