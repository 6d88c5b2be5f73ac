import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle, type IconName } from '../Icon';
import { Text } from '../Text';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';

export interface SheetHeadingProps {
  title: string;
  message?: string;
  /** Centers the heading under a tinted icon. */
  icon?: IconName;
  tone?: Tone;
}

export function SheetHeading({ title, message, icon, tone }: SheetHeadingProps): ReactNode {
  const align = icon && 'center';
  return (
    <View style={styles.heading}>
      {icon && (
        <View style={styles.icon}>
          <IconCircle name={icon} tone={tone} size={56} />
        </View>
      )}
      <Text role="heading" variant="sheetTitle" align={align}>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" color="textSecondary" align={align}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

/** Lets rows extend into a sheet's padding, so that their text lines up with the heading. */
export function SheetRows({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  icon: { alignSelf: 'center', marginBottom: SPACING.xs },
  rows: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
});
