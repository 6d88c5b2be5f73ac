import { deleteTemplateRow, listTemplates, writeTemplate } from '../../../database/templates';
import { MAX_TITLE_LENGTH, type Template, type TemplateContent } from '../../../domain/messages/template';
import { truncateText } from '../../../domain/text';
import { i18n } from '../../../i18n';
import type { ServiceContext } from '../../../services/context';
import { templateSchema } from './messageSchemas';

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
  templateId = context.crypto.createUuid(),
): Promise<void> {
  const updatedAt = context.system.getCurrentTime();
  await storeTemplates(context, [{ ...templateSchema.parse(content), id: templateId, updatedAt }]);
}

export function duplicateTemplate(context: ServiceContext, template: Template): Promise<void> {
  const title = truncateText(i18n.t('common.copyName', { name: template.title }), MAX_TITLE_LENGTH);
  return saveTemplate(context, { ...template, title });
}

export function deleteTemplate({ database }: ServiceContext, templateId: string): Promise<void> {
  return database.runTransaction((transaction) => deleteTemplateRow(transaction, templateId));
}

/** Adds a few templates in the current language, unless there are templates already. */
export function addStarterTemplates(context: ServiceContext): Promise<void> {
  const { newYear, birthday, invitation, greeting } = i18n.t('messages.starters', { returnObjects: true });
  const contents: TemplateContent[] = [
    { channel: 'sms', subject: '', ...newYear },
    { channel: 'email', ...invitation },
    { channel: 'wechat', subject: '', ...greeting },
    { channel: 'sms', subject: '', ...birthday },
  ];
  // One time for all keeps them in this order in the list.
  const updatedAt = context.system.getCurrentTime();
  const templates = contents.map((content) => ({ ...content, id: context.crypto.createUuid(), updatedAt }));
  return context.database.runTransaction(async (transaction) => {
    if ((await listTemplates(transaction)).length > 0) return;
    for (const template of templates) await writeTemplate(transaction, template);
  });
}
