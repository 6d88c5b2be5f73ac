import { collapseWhitespace, truncateText } from '../../../domain/text';
import type { ImportWarning } from '../../../formats/importResult';
import { i18n } from '../../../i18n';

const MAX_EXCERPT_LENGTH = 60;

/** Returns the start of `text` on one line. A value from a file can have any length. */
export function formatExcerpt(text: string): string {
  const line = collapseWhitespace(text.slice(0, MAX_EXCERPT_LENGTH * 4));
  const excerpt = truncateText(line, MAX_EXCERPT_LENGTH);
  return excerpt === line ? line : `${excerpt}…`;
}

export function describeWarningPosition({ code, unit, position, sheetName }: ImportWarning): string {
  if (sheetName === undefined) return i18n.t(`fileImport.positions.${unit}`, { position });
  if (code === 'skippedSheet') return i18n.t('fileImport.columns.sheet', { name: sheetName });
  return i18n.t('fileImport.positions.sheetRow', { name: sheetName, position });
}

export function describeWarning({ code, value = '' }: ImportWarning): string {
  return i18n.t(`fileImport.warnings.${code}`, { value: formatExcerpt(value) });
}
