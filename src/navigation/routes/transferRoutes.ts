import type { ContactScope } from '../../domain/book';

export type TransferTabRoutes = {
  Transfer: undefined;
};

export type TransferFlowRoutes = {
  /** The Send panel for contacts that were chosen on another screen. */
  SendContacts: { scope: ContactScope };
};
