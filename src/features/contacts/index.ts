import type { Feature } from '../../navigation/feature';
import { ContactDetailScreen } from './screens/ContactDetailScreen';
import { ContactEditorScreen } from './screens/ContactEditorScreen';
import { ContactsScreen } from './screens/ContactsScreen';

export const contactsFeature: Feature = {
  tabScreens: { Contacts: ContactsScreen, ContactDetail: ContactDetailScreen },
  flowScreens: { ContactEditor: ContactEditorScreen },
};
