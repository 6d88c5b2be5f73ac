import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { ROW_LAYOUT } from './RowContent';
import { READABLE_COLUMN, SPACING } from './theme/metrics';
import { createStyleHook } from './theme/theme';
import { TYPOGRAPHY } from './theme/typography';

const SKELETON_ROW_COUNT = 6;
const TWO_LINE_HEIGHT = TYPOGRAPHY.title.lineHeight + TYPOGRAPHY.secondary.lineHeight;

/** Has the height of a row with a title and a subtitle, so that a list does not shift when the row loads. */
export function SkeletonRow(): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={ROW_LAYOUT}>
      <View style={styles.circle} />
      <View style={[styles.lines, { height: TWO_LINE_HEIGHT * fontScale }]}>
        <View style={styles.line} />
        <View style={[styles.line, styles.shortLine]} />
      </View>
    </View>
  );
}

export function SkeletonList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      <Card>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { ...READABLE_COLUMN, padding: SPACING.lg },
  circle: { width: 40, height: 40, borderRadius: 20, backgroundColor: colors.fill },
  lines: { flex: 1, justifyContent: 'space-evenly' },
  line: { width: '60%', height: 12, borderRadius: 6, backgroundColor: colors.fill },
  shortLine: { width: '35%', height: 10 },
}));
