import { useTranslation } from 'react-i18next';
import type { ContactScope } from '../../domain/book';
import { relocateContacts, type RelocationMode } from '../../services/relocateContacts';
import { useServices } from '../../store/services';
import { useSheets } from '../../ui/sheets/useSheets';
import { useToasts } from '../../ui/toasts/ToastProvider';
import { useBookPicker } from '../pickers/useBookPicker';

/** Returns a function that asks for a book, moves or copies `scope` there and offers Undo. It resolves false on cancel. */
export function useRelocateContacts(): (mode: RelocationMode, scope: ContactScope) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const { runWithProgress } = useSheets();
  const { showToast } = useToasts();
  const pickBook = useBookPicker();

  return async function relocateToChosenBook(mode, scope) {
    const targetBook = await pickBook({
      title: t(`selection.${mode}.pickerTitle`),
      excludedBookId: scope.bookId,
      canCreateBook: true,
    });
    if (!targetBook) return false;
    const { contactCount, undo } = await runWithProgress(t(`selection.${mode}.progress`), (options) =>
      relocateContacts(services, mode, scope, targetBook.id, options),
    );
    showToast(t(`selection.${mode}.done`, { count: contactCount, name: targetBook.name }), { undo });
    return true;
  };
}
