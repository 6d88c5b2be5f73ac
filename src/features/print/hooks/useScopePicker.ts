import { useTranslation } from 'react-i18next';
import { useBookPicker } from '../../../components/pickers/useBookPicker';
import { listGroups } from '../../../database/groups';
import type { ContactScope } from '../../../domain/book';
import { useServices } from '../../../store/services';
import type { IconName } from '../../../ui/Icon';
import type { SheetOption } from '../../../ui/sheets/OptionSheet';
import { useSheets } from '../../../ui/sheets/useSheets';

const ICON_BY_SCOPE_KIND: Record<ContactScope['kind'], IconName> = {
  book: 'book',
  group: 'group',
  selection: 'checklist',
};

/**
 * Returns a function that asks for a book and then for all or one of its groups. It resolves undefined on cancel.
 * When `initialScope` is a selection, that stays among the options of its book.
 */
export function useScopePicker(initialScope: ContactScope): () => Promise<ContactScope | undefined> {
  const { t } = useTranslation();
  const { database } = useServices();
  const { chooseOption } = useSheets();
  const pickBook = useBookPicker();

  function createOption(value: ContactScope, label: string, count: number): SheetOption<ContactScope> {
    return { value, label, description: t('common.contactCount', { count }), icon: ICON_BY_SCOPE_KIND[value.kind] };
  }

  return async function pickScope() {
    const book = await pickBook({ title: t('print.source.chooseBook') });
    if (!book) return undefined;
    const bookScope: ContactScope = { kind: 'book', bookId: book.id };
    const options = [createOption(bookScope, t('print.source.wholeBook'), book.contactCount)];
    if (initialScope.kind === 'selection' && initialScope.bookId === book.id) {
      options.push(createOption(initialScope, t('print.source.selection'), initialScope.contactIds.length));
    }
    for (const group of await listGroups(database, book.id)) {
      options.push(createOption({ kind: 'group', bookId: book.id, groupId: group.id }, group.name, group.memberCount));
    }
    if (options.length === 1) return bookScope;
    return chooseOption({ title: t('print.source.chooseContacts'), message: book.name, options });
  };
}
