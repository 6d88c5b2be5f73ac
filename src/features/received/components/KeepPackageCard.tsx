import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactAccessBanner } from '../../../components/deviceSync/ContactAccessBanner';
import { validateBookName } from '../../../components/pickers/nameValidation';
import { normalizeBookName, type AddressBook, type BookContent } from '../../../domain/book';
import type { TransferPackage } from '../../../domain/transferPackage';
import { useAppNavigation } from '../../../navigation/navigation';
import { createBook } from '../../../services/createBook';
import { useBooks, useOpenBook } from '../../../store/books';
import { useContactAccess } from '../../../store/deviceContacts';
import { useServices } from '../../../store/services';
import { Card } from '../../../ui/Card';
import { IconCircle } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import type { TextPrompt } from '../../../ui/sheets/PromptSheet';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { useAction } from '../../../ui/useAction';
import { getPackageName } from '../services/packageActions';

interface KeepPackageCardProps {
  receivedPackage: TransferPackage;
  content: BookContent;
}

/** The two actions that turn a package into a book. */
export function KeepPackageCard({ receivedPackage, content }: KeepPackageCardProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const openBook = useOpenBook();
  const { data: books = [] } = useBooks();
  const { promptText, runWithProgress } = useSheets();
  const { showToast } = useToasts();
  const { data: access } = useContactAccess();
  // While access is undetermined, the write flow requests it.
  const isAccessRefused = access === 'denied' || access === 'limited';

  function suggestBookName(): string {
    const name = getPackageName(receivedPackage);
    const { peerName } = receivedPackage;
    // Every phone gives its own contacts this name, so it says nothing here.
    if (name === t('deviceContacts.localBookName')) return normalizeBookName(peerName);
    const isTaken = books.some((book) => book.name === name);
    return isTaken ? normalizeBookName(t('received.keptName', { name, peerName })) : name;
  }

  async function promptAndCreateBook(prompt: Omit<TextPrompt, 'label'>): Promise<AddressBook | undefined> {
    const name = await promptText({
      ...prompt,
      label: t('books.bookName'),
      initialText: suggestBookName(),
      validate: validateBookName,
    });
    if (!name) return undefined;
    const book = await runWithProgress(t('received.keeping', { name }), (options) =>
      createBook(services, { ...content, name }, 'received', options),
    );
    showToast(t('common.created', { name: book.name }));
    return book;
  }

  const keepAsBook = useAction(async () => {
    const book = await promptAndCreateBook({ title: t('received.keep'), confirmLabel: t('common.create') });
    if (book) openBook(book.id);
  });

  const makeLocalBook = useAction(async () => {
    const book = await promptAndCreateBook({
      title: t('received.makeLocal'),
      message: t('received.makeLocalMessage'),
      confirmLabel: t('common.continue'),
    });
    // Going back to this screen would offer to create the book a second time.
    if (book) navigation.replace('DeviceWrite', { bookId: book.id });
  });

  return (
    <>
      <Card>
        <Row
          leading={<IconCircle name="library-add" tone="indigo" />}
          title={t('received.keep')}
          subtitle={t('received.keepHint')}
          hasChevron
          onPress={keepAsBook.run}
        />
        <Row
          leading={<IconCircle name="smartphone" tone="success" />}
          title={t('received.makeLocal')}
          subtitle={t(isAccessRefused ? 'books.setAsLocalDisabled' : 'received.makeLocalHint')}
          hasChevron={!isAccessRefused}
          isDisabled={isAccessRefused}
          onPress={makeLocalBook.run}
        />
      </Card>
      {isAccessRefused && <ContactAccessBanner />}
    </>
  );
}
