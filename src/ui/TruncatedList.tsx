import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from './Card';
import { CardList } from './CardList';
import { Screen } from './Screen';
import { FullSheetHeader } from './sheets/FullSheetHeader';
import { useSheets } from './sheets/useSheets';
import { TextButton } from './TextButton';
import { useAction } from './useAction';

interface TruncatedListProps<TItem> {
  /** The title of the sheet. */
  title: string;
  items: readonly TItem[];
  maxRowCount: number;
  showAllLabel: string;
  renderItem: (item: TItem) => ReactNode;
}

/** A card with the first `maxRowCount` items, and a button that lists all of them in a sheet. */
export function TruncatedList<TItem>({
  title,
  items,
  maxRowCount,
  showAllLabel,
  renderItem,
}: TruncatedListProps<TItem>): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  function renderSheet(close: () => void): ReactNode {
    const doneButton = <TextButton size="large" label={t('common.done')} onPress={close} />;
    return (
      <Screen header={<FullSheetHeader title={title} action={doneButton} />}>
        <CardList items={items} getKey={(_item, index) => String(index)} renderItem={renderItem} />
      </Screen>
    );
  }
  const showAll = useAction(() => openSheet(renderSheet, { size: 'full' }));

  return (
    <Card>
      {items.slice(0, maxRowCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {items.length > maxRowCount && <TextButton label={showAllLabel} onPress={showAll.run} />}
    </Card>
  );
}
