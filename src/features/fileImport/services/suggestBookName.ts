import { normalizeBookName, type BookContent } from '../../../domain/book';
import { i18n } from '../../../i18n';

/** Prefers the name that a backup carries, then the file's name without its extension. */
export function suggestBookName(content: BookContent, fileName: string): string {
  return (
    normalizeBookName(content.name) ||
    normalizeBookName(fileName.replace(/\.\w+$/, '')) ||
    i18n.t('fileImport.defaultBookName')
  );
}
