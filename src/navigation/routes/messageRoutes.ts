import type { ContactScope } from '../../domain/book';

export type MessageTabRoutes = {
  Messages: undefined;
};

export type MessageFlowRoutes = {
  BulkSend: { scope?: ContactScope; templateId?: string };
};
