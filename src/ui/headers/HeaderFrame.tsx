import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_COLUMN, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

/** The surface of a header: `titleBar` under the status bar, and `children` below it. */
export function HeaderFrame({ titleBar, children }: { titleBar: ReactNode; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      {titleBar}
      {children && <View style={styles.accessories}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.border },
  accessories: { ...READABLE_COLUMN, gap: 10, paddingHorizontal: SPACING.lg, paddingBottom: 10 },
}));
