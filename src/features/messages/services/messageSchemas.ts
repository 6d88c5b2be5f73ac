import * as z from 'zod/mini';
import { hasPlaceholder } from '../../../domain/messages/placeholders';
import {
  CHANNELS,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  type Message,
  type TemplateContent,
} from '../../../domain/messages/template';
import { collapseWhitespace, countCharacters, sanitizeText } from '../../../domain/text';
import { i18n } from '../../../i18n';

function limitLength(limit: number): z.core.$ZodCheck<string> {
  return z.refine<string>((text) => countCharacters(text) <= limit, {
    error: () => i18n.t('common.nameTooLong', { limit }),
  });
}

/** The form keeps a hidden subject while another channel is chosen. */
function clearUnusedSubject<TMessage extends Message>(message: TMessage): TMessage {
  return message.channel === 'email' ? message : { ...message, subject: '' };
}

const multilineSchema = z.string().check(z.overwrite(sanitizeText));
const singleLineSchema = multilineSchema.check(z.overwrite(collapseWhitespace));

const messageShape = {
  channel: z.enum(CHANNELS),
  subject: singleLineSchema,
  body: multilineSchema.check(
    z.minLength(1, { error: () => i18n.t('messages.errors.bodyRequired') }),
    limitLength(MAX_BODY_LENGTH),
  ),
};

export const messageSchema = z.object(messageShape).check(z.overwrite<Message>(clearUnusedSubject));

export const templateSchema = z
  .object({
    ...messageShape,
    title: singleLineSchema.check(
      z.minLength(1, { error: () => i18n.t('messages.errors.titleRequired') }),
      limitLength(MAX_TITLE_LENGTH),
    ),
  })
  .check(z.overwrite<TemplateContent>(clearUnusedSubject));

const noPlaceholderCheck = z.refine<string>((text) => !hasPlaceholder(text), {
  error: () => i18n.t('messages.errors.placeholderInBatch'),
});

/** The text of a batch is sent unchanged, so a placeholder would reach the recipients as it is. */
export const batchMessageSchema = z.object({
  channel: messageShape.channel,
  subject: messageShape.subject.check(noPlaceholderCheck),
  body: messageShape.body.check(noPlaceholderCheck),
});
