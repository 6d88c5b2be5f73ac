import type { ContactScope } from '../../domain/book';

export type CoreTabRoutes = {
  Books: undefined;
  Contacts: undefined;
  ContactDetail: { contactId: string };
  Birthdays: undefined;
  More: undefined;
  Settings: undefined;
  About: undefined;
};

export type CoreFlowRoutes = {
  /** Without `contactId`, it creates a contact. */
  ContactEditor: { bookId: string; contactId?: string };
  Print: { scope: ContactScope };
};
