import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { SPACING } from './theme/metrics';

interface EmptyStateProps {
  /** An icon name, or a larger illustration. */
  picture: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** Fills a screen body that has no content: an empty list, no results, an error or a finished flow. */
export function EmptyState({ picture, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.picture}>
        {typeof picture === 'string' ? <IconCircle name={picture} tone={tone} size={88} /> : picture}
      </View>
      <Text role="heading" variant="sheetTitle" align="center" style={styles.column}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.column}>
        {message}
      </Text>
      {children && <View style={[styles.column, styles.actions]}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xxxl },
  picture: { marginBottom: SPACING.lg },
  column: { width: '100%', maxWidth: 380 },
  actions: { gap: SPACING.md, marginTop: SPACING.lg },
});
