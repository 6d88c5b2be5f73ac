import { useTranslation } from 'react-i18next';
import type { BookContent } from '../../../domain/book';
import { useAppNavigation } from '../../../navigation/navigation';
import { writeBookDocument } from '../../../services/bookDocuments';
import { createBook } from '../../../services/createBook';
import { storeIncomingPhotos } from '../../../services/photos';
import { useOpenBook } from '../../../store/books';
import { useServices } from '../../../store/services';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useToasts } from '../../../ui/toasts/ToastProvider';

interface ImportActions {
  importAsNewBook: (name: string) => Promise<void>;
  previewMerge: (targetBookId: string) => Promise<void>;
}

export function useFinishImport(content: BookContent, fileName: string): ImportActions {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const openBook = useOpenBook();
  const { runWithProgress } = useSheets();
  const { showToast } = useToasts();

  return {
    async importAsNewBook(name) {
      const book = await runWithProgress(t('fileImport.importing'), (options) =>
        createBook(services, { ...content, name }, 'imported', options),
      );
      showToast(t('fileImport.review.imported', { count: book.contactCount, name: book.name }));
      openBook(book.id);
    },
    async previewMerge(targetBookId) {
      const { path } = await runWithProgress(t('fileImport.reading'), async (options) => {
        const contacts = await storeIncomingPhotos(services, content.contacts, options);
        return writeBookDocument(services, { ...content, contacts }, options);
      });
      navigation.navigate('Merge', { documentPath: path, sourceDescription: fileName, targetBookId });
    },
  };
}
