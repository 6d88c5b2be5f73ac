import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AddressBook } from '../domain/book';
import { COVER_COLORS, COVER_ICON_COLOR, COVER_SPINE_COLOR } from './theme/colors';
import { SPACING } from './theme/metrics';

interface BookCoverProps {
  /** Omit it for a book that is not on this device. */
  book?: Pick<AddressBook, 'coverIndex' | 'isLocal'>;
  width?: number;
}

export function BookCover({ book = { coverIndex: 1, isLocal: false }, width = 46 }: BookCoverProps): ReactNode {
  const spineWidth = width * 0.13;
  const shape = {
    width,
    height: width * 1.26,
    paddingLeft: spineWidth,
    borderRadius: width * 0.1,
    borderTopRightRadius: width * 0.2,
    borderBottomRightRadius: width * 0.2,
    backgroundColor: COVER_COLORS[book.coverIndex % COVER_COLORS.length],
  };
  return (
    <View aria-hidden style={[styles.cover, shape]}>
      <View style={[styles.spine, { width: spineWidth }]} />
      <MaterialIcons name={book.isLocal ? 'smartphone' : 'person'} size={width * 0.48} color={COVER_ICON_COLOR} />
    </View>
  );
}

/** The app's mark: three covers on a shelf. */
export function ShelfMark({ coverWidth = 76 }: { coverWidth?: number }): ReactNode {
  return (
    <View style={styles.shelf}>
      <BookCover book={{ coverIndex: 1, isLocal: false }} width={coverWidth} />
      <BookCover book={{ coverIndex: 0, isLocal: true }} width={coverWidth} />
      <View style={styles.tiltedCover}>
        <BookCover book={{ coverIndex: 2, isLocal: false }} width={coverWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: COVER_SPINE_COLOR },
  shelf: { flexDirection: 'row', gap: SPACING.sm },
  tiltedCover: { marginLeft: 6, transform: [{ translateY: -5 }, { rotate: '-9deg' }] },
});
