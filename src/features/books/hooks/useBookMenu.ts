import { useTranslation } from 'react-i18next';
import { useDeleteConfirmation } from '../../../components/deletion/useDeleteConfirmation';
import { validateBookName } from '../../../components/pickers/nameValidation';
import { useRestoreSnapshot } from '../../../components/useRestoreSnapshot';
import { useScopeActions } from '../../../components/useScopeActions';
import { normalizeBookName, type AddressBook, type ContactScope } from '../../../domain/book';
import { useAppNavigation } from '../../../navigation/navigation';
import { useContactAccess } from '../../../store/deviceContacts';
import { useServices } from '../../../store/services';
import { useSheets, type SheetAction } from '../../../ui/sheets/useSheets';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { deleteBook, duplicateBook, renameBook } from '../services/bookActions';

/** Returns a function that shows the actions for `book` and runs the chosen one. */
export function useBookMenu(book: AddressBook): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { promptText, runWithProgress, showActions } = useSheets();
  const { showToast } = useToasts();
  const confirmDeletion = useDeleteConfirmation();
  const { transferAction, exportAction, printAction } = useScopeActions();
  const restoreWithProgress = useRestoreSnapshot(book.name);
  const hasFullAccess = useContactAccess().data === 'full';
  const namePrompt = { label: t('books.bookName'), validate: validateBookName };
  const scope: ContactScope = { kind: 'book', bookId: book.id };

  async function handleRename(): Promise<void> {
    const name = await promptText({
      ...namePrompt,
      title: t('books.renameTitle'),
      confirmLabel: t('common.save'),
      initialText: book.name,
      onSubmit: (newName) => renameBook(services, book.id, newName),
    });
    if (name) showToast(t('common.renamed', { name }), { undo: () => renameBook(services, book.id, book.name) });
  }

  async function handleDuplicate(): Promise<void> {
    const initialText = normalizeBookName(t('common.copyName', { name: book.name }));
    const name = await promptText({
      ...namePrompt,
      title: t('books.duplicateTitle'),
      confirmLabel: t('common.duplicate'),
      initialText,
    });
    if (!name) return;
    await runWithProgress(t('books.duplicating', { name: book.name }), (options) =>
      duplicateBook(services, book.id, name, options),
    );
    showToast(t('common.created', { name }));
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('common.deleteTitle', { name: book.name }),
      message: t('books.deleteMessage', { count: book.contactCount }),
      contactCount: book.contactCount,
    });
    if (!isConfirmed) return;
    const snapshot = await runWithProgress(t('backups.create.progress'), (options) =>
      deleteBook(services, book.id, options),
    );
    showToast(t('common.deleted', { name: book.name }), { undo: () => restoreWithProgress(snapshot) });
  }

  return function showBookMenu() {
    const setAsLocalAction: SheetAction = {
      label: t('books.setAsLocal'),
      icon: 'smartphone',
      tone: 'success',
      isDisabled: !hasFullAccess,
      description: t(hasFullAccess ? 'books.setAsLocalHint' : 'books.setAsLocalDisabled'),
      run: () => navigation.navigate('DeviceWrite', { bookId: book.id }),
    };
    const contactActions = [transferAction, exportAction, printAction].map((action): SheetAction => ({
      ...action,
      run: () => action.run(scope),
    }));
    return showActions({
      title: book.name,
      actions: [
        { label: t('common.rename'), icon: 'edit', run: handleRename },
        { label: t('common.duplicate'), icon: 'content-copy', run: handleDuplicate },
        ...(book.contactCount > 0 ? contactActions : []),
        ...(book.isLocal ? [] : [setAsLocalAction]),
        {
          label: t('common.delete'),
          icon: 'delete',
          tone: 'danger',
          isDisabled: book.isLocal,
          description: book.isLocal ? t('books.localNotDeletable') : undefined,
          run: handleDelete,
        },
      ],
    });
  };
}
