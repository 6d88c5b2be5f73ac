import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinNonEmpty } from '../../../domain/text';
import { BookCover } from '../../../ui/BookCover';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import type { SheetOption } from '../../../ui/sheets/OptionSheet';
import { useSheets } from '../../../ui/sheets/useSheets';
import { TextButton } from '../../../ui/TextButton';
import { useAction } from '../../../ui/useAction';
import { MAX_PART_CONTACT_COUNT, type PrintSource } from '../services/printSource';

interface SourceCardProps {
  source: PrintSource;
  partIndex: number;
  onChangePart: (partIndex: number) => void;
  onChangeScope: () => void;
}

/** Says which contacts are printed, and lets the user choose others. */
export function SourceCard({ source, partIndex, onChangePart, onChangeScope }: SourceCardProps): ReactNode {
  const { t } = useTranslation();
  const { chooseOption } = useSheets();
  const { scope, book, contactCount, parts } = source;
  const countText = t('common.contactCount', { count: contactCount });

  function describePart(index: number): SheetOption<number> {
    const startIndex = index * MAX_PART_CONTACT_COUNT;
    const endIndex = Math.min(startIndex + MAX_PART_CONTACT_COUNT, contactCount);
    return {
      value: index,
      label: t('print.part.name', { position: index + 1, total: parts.length }),
      description: t('print.part.range', { first: startIndex + 1, last: endIndex }),
    };
  }

  const choosePart = useAction(async () => {
    const chosenIndex = await chooseOption({
      title: t('print.part.choose'),
      message: t('print.part.explanation', { limit: MAX_PART_CONTACT_COUNT }),
      options: parts.map((_, index) => describePart(index)),
      selectedValue: partIndex,
    });
    if (chosenIndex !== undefined) onChangePart(chosenIndex);
  });

  const part = describePart(partIndex);
  return (
    <Card>
      <Row
        leading={<BookCover book={book} width={32} />}
        title={scope.kind === 'selection' ? t('print.source.selection') : source.title}
        subtitle={joinNonEmpty([countText, scope.kind === 'book' ? '' : book.name], ' • ')}
        maxLineCount={2}
        action={
          <TextButton
            label={t('common.change')}
            accessibilityLabel={t('print.source.change')}
            onPress={onChangeScope}
          />
        }
      />
      {parts.length > 1 && <Row title={part.label} subtitle={part.description} hasChevron onPress={choosePart.run} />}
    </Card>
  );
}
