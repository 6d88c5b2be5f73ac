import type { Template } from '../domain/messages/template';
import type { SqlReader, Transaction } from './database';

const SELECT_TEMPLATES = `
  SELECT id, channel, title, coalesce(subject, '') AS subject, body, updated_at AS updatedAt FROM templates`;

/** Returns all templates, the most recently changed first. */
export function listTemplates(reader: SqlReader): Promise<Template[]> {
  return reader.queryRows(`${SELECT_TEMPLATES} ORDER BY updated_at DESC, rowid`);
}

export async function findTemplate(reader: SqlReader, templateId: string): Promise<Template | null> {
  const [template] = await reader.queryRows<Template>(`${SELECT_TEMPLATES} WHERE id = ?`, [templateId]);
  return template ?? null;
}

/** Inserts `template`, or replaces the one that has its id. */
export async function writeTemplate(transaction: Transaction, template: Template): Promise<void> {
  const { id, channel, title, subject, body, updatedAt } = template;
  await transaction.executeStatement(
    'REPLACE INTO templates (id, channel, title, subject, body, updated_at) VALUES (?, ?, ?, ?, ?, ?)',
    [id, channel, title, subject || null, body, updatedAt],
  );
}

export async function deleteTemplateRow(transaction: Transaction, templateId: string): Promise<void> {
  await transaction.executeStatement('DELETE FROM templates WHERE id = ?', [templateId]);
}
