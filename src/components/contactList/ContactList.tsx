import { hashKey } from '@tanstack/react-query';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { ContactSection } from '../../database/contactLists';
import type { ContactSummary } from '../../domain/contact';
import { SECTION_TITLES } from '../../domain/listKeys';
import { useListedContact, type ContactListState, type FirstPage } from '../../store/contactList';
import type { SelectionStore } from '../../store/selection';
import { CardSegment } from '../../ui/Card';
import { ErrorState } from '../../ui/ErrorState';
import { QueryView } from '../../ui/QueryView';
import { useContentBottomPadding } from '../../ui/Screen';
import { SkeletonRow } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { READABLE_COLUMN, SPACING } from '../../ui/theme/metrics';
import { createStyleHook } from '../../ui/theme/theme';
import { useListExtent } from '../../ui/useListExtent';
import { ContactRow } from './ContactRow';
import { computeListLayout, getListItem, getSectionStartIndex } from './listLayout';
import { SECTION_INDEX_WIDTH, SectionIndex } from './SectionIndex';

const MIN_INDEXED_ITEM_COUNT = 20;

interface RowOptions {
  selectionStore: SelectionStore;
  highlightedContactId?: string;
  renderRowAction?: (contact: ContactSummary) => ReactNode;
  onOpenContact?: (contactId: string) => void;
}

interface ListOptions extends RowOptions {
  /** Scrolls with the rows, and stays when there are none. */
  header?: ReactNode;
  /** Set when `header` holds the inputs that change the source. They then stay in view, and above the keyboard. */
  hasHeaderInputs?: boolean;
  emptyState: ReactNode;
}

function PagedContactRow({
  firstPage,
  contactIndex,
  selectionStore,
  highlightedContactId,
  renderRowAction,
  onOpenContact,
}: RowOptions & { firstPage: FirstPage; contactIndex: number }): ReactNode {
  const contact = useListedContact(firstPage, contactIndex);
  if (!contact) return <SkeletonRow />;
  return (
    <ContactRow
      contact={contact}
      selectionStore={selectionStore}
      isHighlighted={contact.id === highlightedContactId}
      renderAction={renderRowAction}
      onOpen={onOpenContact}
    />
  );
}

function InputScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={SPACING.xxxl} />;
}

function LoadedContactList({
  firstPage,
  sections,
  header,
  hasHeaderInputs,
  emptyState,
  ...rowOptions
}: ListOptions & { firstPage: FirstPage; sections: ContactSection[] }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useContentBottomPadding();
  const listRef = useRef<FlashListRef<number>>(null);
  const { hasSectionTitles } = firstPage.source;
  const layout = useMemo(() => computeListLayout(sections, hasSectionTitles), [sections, hasSectionTitles]);
  const hasIndex = hasSectionTitles && layout.itemCount >= MIN_INDEXED_ITEM_COUNT;
  const itemStyle = [styles.item, hasIndex && styles.itemBesideIndex];

  const sourceKey = hashKey([firstPage.source.key]);
  const { length, scrollProps, extendPast } = useListExtent(layout.itemCount, sourceKey);
  // Items must be distinct, because FlashList renders a recycled row again only for another item.
  const itemIndexes = useMemo(() => Array.from({ length }, (_, index) => index), [length]);

  const scrollResetKey = hasHeaderInputs ? null : sourceKey;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  // A jump waits for the render in which the list receives its target.
  const [jumpTarget, setJumpTarget] = useState<{ index: number }>();
  useEffect(() => {
    if (jumpTarget) void listRef.current?.scrollToIndex({ ...jumpTarget, animated: false });
  }, [jumpTarget]);

  function scrollToSection(sectionIndex: number): void {
    const index = getSectionStartIndex(layout, sectionIndex);
    extendPast(index);
    setJumpTarget({ index });
  }

  function renderItem({ item: itemIndex, target }: ListRenderItemInfo<number>): ReactElement {
    const item = getListItem(layout, itemIndex);
    return (
      <View style={[itemStyle, target === 'StickyHeader' && styles.stickyItem]}>
        {item.kind === 'title' ? (
          <Text role="heading" variant="label" color="textSecondary" style={styles.sectionTitle}>
            {SECTION_TITLES[item.sectionIndex]}
          </Text>
        ) : (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <PagedContactRow {...rowOptions} firstPage={firstPage} contactIndex={item.contactIndex} />
          </CardSegment>
        )}
      </View>
    );
  }

  if (layout.itemCount === 0 && !header) return emptyState;
  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={itemIndexes}
        renderItem={renderItem}
        getItemType={(itemIndex) => (layout.titleItemIndexes.has(itemIndex) ? 'title' : 'contact')}
        stickyHeaderIndices={
          hasSectionTitles ? [...layout.titleItemIndexes].filter((index) => index < itemIndexes.length) : undefined
        }
        {...scrollProps}
        ListHeaderComponent={header ? <View style={[itemStyle, styles.header]}>{header}</View> : null}
        ListEmptyComponent={<View>{emptyState}</View>}
        renderScrollComponent={hasHeaderInputs ? InputScrollView : undefined}
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={!hasIndex}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {hasIndex && <SectionIndex onSelect={scrollToSection} />}
    </View>
  );
}

/** A virtualized contact list of any length, with its loading, error and empty states. */
export function ContactList({ list, ...options }: ListOptions & { list: ContactListState }): ReactNode {
  const { error, refetch } = list.sectionsQuery;
  // Without the section counts, the first page would look like the whole list.
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  return (
    <QueryView query={list.firstPageQuery}>
      {(firstPage) => <LoadedContactList {...options} firstPage={firstPage} sections={list.sections} />}
    </QueryView>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1 },
  item: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg },
  stickyItem: { backgroundColor: colors.background },
  itemBesideIndex: { paddingRight: SECTION_INDEX_WIDTH },
  header: { gap: SPACING.md, paddingTop: SPACING.lg },
  sectionTitle: { paddingHorizontal: SPACING.xs, paddingTop: 10, paddingBottom: 6 },
}));
