import type { ContactScope } from '../../domain/book';
import type { Channel, MessageText } from '../../domain/messages/template';

export type MessageTabRoutes = {
  Messages: undefined;
};

export type MessageFlowRoutes = {
  /** Without `templateId`, it creates a template, by default for `channel`. */
  TemplateEditor: { templateId?: string; channel?: Channel };
  /** `initialText` fills in the one-off message. `shouldResume` continues the stored send instead of starting one. */
  BulkSend: { scope?: ContactScope; templateId?: string; initialText?: MessageText; shouldResume?: boolean };
};
