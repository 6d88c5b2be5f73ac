import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressBook } from '../../../domain/book';
import { useAppNavigation } from '../../../navigation/navigation';
import { useUpcomingBirthdays } from '../../../store/birthdays';
import { useDuplicateClusters } from '../../../store/duplicates';
import { useGroups } from '../../../store/groups';
import { Columns } from '../../../ui/Columns';
import { IconCircle, type IconName } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import type { Tone } from '../../../ui/theme/colors';
import { CARD_SHADOW, RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createStyleHook } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/Touchable';

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  onPress: () => void;
}

function Tile({ icon, tone, title, caption, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={`${title}, ${caption}`}
      feedback="highlight"
      onPress={onPress}
      style={styles.tile}
    >
      <IconCircle name={icon} tone={tone} size={44} />
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {caption}
      </Text>
    </Touchable>
  );
}

export function ToolTiles({ book }: { book: AddressBook }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bookId = book.id;
  const groupCount = useGroups(bookId).data?.length ?? 0;
  const birthdayCount = useUpcomingBirthdays().data?.length ?? 0;
  const clusterCount = useDuplicateClusters(book).data?.length;

  function getDuplicatesCaption(): string {
    if (clusterCount === undefined) return t('more.findDuplicates');
    return clusterCount > 0 ? t('more.duplicateCount', { count: clusterCount }) : t('more.noDuplicates');
  }

  return (
    <>
      <Columns>
        <Tile
          icon="groups"
          tone="primary"
          title={t('groups.title')}
          caption={t('groups.groupCount', { count: groupCount })}
          onPress={() => navigation.navigate('Groups', { bookId })}
        />
        <Tile
          icon="cake"
          tone="purple"
          title={t('birthdays.title')}
          caption={birthdayCount > 0 ? t('more.birthdayCount', { count: birthdayCount }) : t('more.noBirthdays')}
          onPress={() => navigation.navigate('Birthdays')}
        />
      </Columns>
      <Columns>
        <Tile
          icon="merge"
          tone="warning"
          title={t('duplicates.title')}
          caption={getDuplicatesCaption()}
          onPress={() => navigation.navigate('Duplicates', { bookId })}
        />
        <Tile
          icon="print"
          tone="success"
          title={t('print.title')}
          caption={t('more.printLayouts')}
          onPress={() => navigation.navigate('Print', { scope: { kind: 'book', bookId } })}
        />
      </Columns>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexGrow: 1,
    padding: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  title: { marginTop: SPACING.md },
}));
