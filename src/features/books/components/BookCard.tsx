import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PendingChangesRow } from '../../../components/deviceSync/PendingChangesRow';
import type { AddressBook } from '../../../domain/book';
import { joinNonEmpty } from '../../../domain/text';
import { formatRelativeDay } from '../../../i18n/formatDates';
import { useOpenBook } from '../../../store/books';
import { useServices } from '../../../store/services';
import { Badge } from '../../../ui/Badge';
import { BookCover } from '../../../ui/BookCover';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { Touchable } from '../../../ui/Touchable';
import { useAction } from '../../../ui/useAction';
import { useBookMenu } from '../hooks/useBookMenu';

export function BookCard({ book }: { book: AddressBook }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const openBook = useOpenBook();
  const showMenu = useAction(useBookMenu(book));
  const details = `${t('common.contactCount', { count: book.contactCount })} • ${formatRelativeDay(book.updatedAt, system.getCurrentTime())}`;
  return (
    <Card variant="plain">
      <View style={styles.row}>
        <Touchable
          role="button"
          aria-label={joinNonEmpty([book.name, book.isLocal ? t('books.localBadge') : '', details], ', ')}
          onPress={() => openBook(book.id)}
          onLongPress={() => showMenu.run()}
          style={styles.target}
        >
          <BookCover book={book} />
          <View style={styles.texts}>
            <View style={styles.titleLine}>
              <Text variant="title" numberOfLines={2} style={styles.title}>
                {book.name}
              </Text>
              {book.isLocal && <Badge tone="success" label={t('books.localBadge')} />}
            </View>
            <Text variant="secondary" color="textSecondary">
              {details}
            </Text>
          </View>
        </Touchable>
        <IconButton icon="more-vert" label={t('common.actionsFor', { name: book.name })} onPress={showMenu.run} />
      </View>
      <PendingChangesRow book={book} dividerEdge="top" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
});
