import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressBook } from '../../../domain/book';
import type { ImportResult } from '../../../formats/importResult';
import { useActiveBook } from '../../../store/books';
import { Button } from '../../../ui/Button';
import { useAction } from '../../../ui/useAction';
import { useFinishImport } from '../hooks/useFinishImport';
import type { SourceFile } from '../services/importSteps';
import { suggestBookName } from '../services/suggestBookName';
import { DestinationSection, type Destination } from './DestinationSection';
import { FirstContactsSection, ResultStatistics, WarningsSection } from './ResultSections';
import { StepScreen } from './StepScreen';

/** Someone who imports while an empty book of their own is open most likely wants to fill it. */
function useOpenEmptyBook(): AddressBook | undefined {
  const { data: book } = useActiveBook();
  return book?.contactCount === 0 && !book.isLocal ? book : undefined;
}

export function ReviewStep({ file, result }: { file: SourceFile; result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const { content, warnings } = result;
  const openEmptyBook = useOpenEmptyBook();
  const [destination, setDestination] = useState<Destination>({
    newBookName: suggestBookName(content, file.name),
    mergeTarget: openEmptyBook,
  });
  const { newBookName, mergeTarget } = destination;
  const { importAsNewBook, previewMerge } = useFinishImport(content, file.name);
  const finishImport = useAction(() => (mergeTarget ? previewMerge(mergeTarget.id) : importAsNewBook(newBookName)));
  const buttonLabel = mergeTarget
    ? t('fileImport.review.previewMerge')
    : t('fileImport.review.import', { count: content.contacts.length });

  return (
    <StepScreen
      file={file}
      stage="review"
      footer={<Button label={buttonLabel} isBusy={finishImport.isRunning} onPress={finishImport.run} />}
    >
      <ResultStatistics result={result} />
      <DestinationSection destination={destination} onChange={setDestination} />
      <WarningsSection warnings={warnings} />
      <FirstContactsSection contacts={content.contacts} />
    </StepScreen>
  );
}
