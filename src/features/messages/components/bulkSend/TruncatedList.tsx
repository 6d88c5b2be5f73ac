import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../ui/Card';
import { CardList } from '../../../../ui/CardList';
import { Screen } from '../../../../ui/Screen';
import { SheetHeading } from '../../../../ui/sheets/SheetHeading';
import { useSheets } from '../../../../ui/sheets/useSheets';
import { TextButton } from '../../../../ui/TextButton';
import { SPACING } from '../../../../ui/theme/metrics';
import { createStyleHook } from '../../../../ui/theme/theme';
import { useAction } from '../../../../ui/useAction';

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
  const styles = useStyles();
  const { openSheet } = useSheets();

  function renderSheet(close: () => void): ReactNode {
    const header = (
      <View style={styles.sheetHeader}>
        <SheetHeading title={title} />
        <TextButton size="large" label={t('common.done')} onPress={close} />
      </View>
    );
    return (
      <Screen header={header}>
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

const useStyles = createStyleHook((colors) => ({
  sheetHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
