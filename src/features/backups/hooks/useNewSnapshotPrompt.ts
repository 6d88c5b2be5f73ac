import { useTranslation } from 'react-i18next';
import { useBookPicker } from '../../../components/pickers/useBookPicker';
import type { AddressBook } from '../../../domain/book';
import { countCharacters } from '../../../domain/text';
import { useServices } from '../../../store/services';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { createManualSnapshot } from '../services/snapshotActions';

const MAX_LABEL_LENGTH = 60;

/** Returns a function that asks for one of `books` and a label, and saves the snapshot. */
export function useNewSnapshotPrompt(books: readonly AddressBook[]): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const pickBook = useBookPicker();
  const { promptText, runWithProgress } = useSheets();
  const { showToast } = useToasts();

  return async function promptNewSnapshot() {
    const book = books.length === 1 ? books[0] : await pickBook({ title: t('backups.create.pickBook') });
    if (!book) return;
    const label = await promptText({
      title: t('backups.create.title'),
      message: t('backups.create.message', { name: book.name }),
      label: t('backups.create.label'),
      confirmLabel: t('common.save'),
      validate: (text) =>
        countCharacters(text) > MAX_LABEL_LENGTH ? t('common.nameTooLong', { limit: MAX_LABEL_LENGTH }) : undefined,
    });
    if (label === undefined) return;
    await runWithProgress(t('backups.create.progress'), (options) =>
      createManualSnapshot(services, book.id, label, options),
    );
    showToast(t('backups.create.done', { name: book.name }));
  };
}
