import { deleteTemplateRow, writeTemplate } from '../../../database/templates';
import { MAX_TITLE_LENGTH, type Template, type TemplateContent } from '../../../domain/messages/template';
import { truncateText } from '../../../domain/text';
import { i18n } from '../../../i18n';
import type { ServiceContext } from '../../../services/context';
import { templateSchema } from './messageSchemas';

function createTemplate({ crypto, system }: ServiceContext, content: TemplateContent, templateId?: string): Template {
  return {
    ...templateSchema.parse(content),
    id: templateId ?? crypto.createUuid(),
    updatedAt: system.getCurrentTime(),
  };
}

/** Stores `templates` with their own ids and times, which also undoes a deletion. */
export function storeTemplates({ database }: ServiceContext, templates: readonly Template[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const template of templates) await writeTemplate(transaction, template);
  });
}

/** Replaces the template `templateId`, or creates one when it is omitted. */
export async function saveTemplate(
  context: ServiceContext,
  content: TemplateContent,
  templateId?: string,
): Promise<void> {
  await storeTemplates(context, [createTemplate(context, content, templateId)]);
}

export function duplicateTemplate(context: ServiceContext, template: Template): Promise<void> {
  const title = truncateText(i18n.t('messages.copyTitle', { title: template.title }), MAX_TITLE_LENGTH);
  return saveTemplate(context, { ...template, title });
}

export function deleteTemplate({ database }: ServiceContext, templateId: string): Promise<void> {
  return database.runTransaction((transaction) => deleteTemplateRow(transaction, templateId));
}

/** Adds a few templates in the current language. */
export function addStarterTemplates(context: ServiceContext): Promise<void> {
  const { newYear, birthday, invitation, greeting } = i18n.t('messages.starters', { returnObjects: true });
  const contents: TemplateContent[] = [
    { channel: 'sms', subject: '', ...newYear },
    { channel: 'email', ...invitation },
    { channel: 'wechat', subject: '', ...greeting },
    { channel: 'sms', subject: '', ...birthday },
  ];
  return storeTemplates(
    context,
    contents.map((content) => createTemplate(context, content)),
  );
}
