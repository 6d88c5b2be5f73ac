import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from './theme/metrics';

const MIN_COLUMN_WIDTH = 130;

/** Lays out its children in equal columns, which stack when large text leaves them too little room. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  // Yoga caches `flexBasis`, and would ignore a change of `fontScale`.
  const columnStyle = [styles.column, { width: MIN_COLUMN_WIDTH * fontScale }];
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
