import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { SheetHeading, type SheetHeadingProps } from './SheetHeading';

interface FullSheetHeaderProps extends Pick<SheetHeadingProps, 'title' | 'message'> {
  /** A text button beside the title. */
  action: ReactNode;
  children?: ReactNode;
}

/** The `header` of a `Screen` inside a sheet of size `full`. */
export function FullSheetHeader({ action, children, ...heading }: FullSheetHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <View style={styles.title}>
          <SheetHeading {...heading} />
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
}));
