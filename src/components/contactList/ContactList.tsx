import { hashKey } from '@tanstack/react-query';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { ContactSection } from '../../database/contactLists';
import type { ContactSummary } from '../../domain/contact';
import { SECTION_TITLES } from '../../domain/listKeys';
import { useListedContact, type ContactListState, type FirstPage } from '../../store/contactList';
import type { SelectionStore } from '../../store/selection';
import { CardSegment } from '../../ui/Card';
import { QueryView } from '../../ui/QueryView';
import { useContentBottomPadding } from '../../ui/Screen';
import { SkeletonRow } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { READABLE_COLUMN, SPACING } from '../../ui/theme/metrics';
import { createStyleHook } from '../../ui/theme/theme';
import { ContactRow } from './ContactRow';
import { computeListLayout, getOffsetInSection, type SectionLayout } from './listLayout';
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
  const listRef = useRef<FlashListRef<SectionLayout>>(null);
  const { hasSectionTitles } = firstPage.source;
  const layout = useMemo(() => computeListLayout(sections, hasSectionTitles), [sections, hasSectionTitles]);
  const hasIndex = hasSectionTitles && layout.items.length >= MIN_INDEXED_ITEM_COUNT;
  const itemStyle = [styles.item, hasIndex && styles.itemBesideIndex];

  const scrollResetKey = hasHeaderInputs ? null : hashKey([firstPage.source.key]);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function scrollToSection(sectionIndex: number): void {
    const section =
      layout.sections.find((candidate) => candidate.sectionIndex >= sectionIndex) ?? layout.sections.at(-1);
    if (section) void listRef.current?.scrollToIndex({ index: section.firstItemIndex, animated: false });
  }

  function renderItem({ item: section, index }: ListRenderItemInfo<SectionLayout>): ReactElement {
    const offset = getOffsetInSection(section, index);
    return (
      <View style={itemStyle}>
        {offset === -1 ? (
          <Text role="heading" variant="label" color="textSecondary" style={styles.sectionTitle}>
            {SECTION_TITLES[section.sectionIndex]}
          </Text>
        ) : (
          <CardSegment isFirst={offset === 0} isLast={offset === section.contactCount - 1}>
            <PagedContactRow {...rowOptions} firstPage={firstPage} contactIndex={section.firstContactIndex + offset} />
          </CardSegment>
        )}
      </View>
    );
  }

  if (layout.items.length === 0 && !header) return emptyState;
  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={layout.items}
        renderItem={renderItem}
        getItemType={(section, index) => (getOffsetInSection(section, index) === -1 ? 'title' : 'contact')}
        stickyHeaderIndices={hasSectionTitles ? layout.sections.map((section) => section.firstItemIndex) : undefined}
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
  return (
    <QueryView query={list.firstPageQuery}>
      {(firstPage) => <LoadedContactList {...options} firstPage={firstPage} sections={list.sections} />}
    </QueryView>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1 },
  item: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg, backgroundColor: colors.background },
  itemBesideIndex: { paddingRight: SECTION_INDEX_WIDTH },
  header: { gap: SPACING.md, paddingTop: SPACING.lg },
  sectionTitle: { paddingHorizontal: SPACING.xs, paddingTop: 10, paddingBottom: 6 },
}));
