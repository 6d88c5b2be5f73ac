import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme/metrics';

interface SectionProps {
  title: string;
  /** `label` is a quiet caption, `title` heads a group of inputs, and `heading` heads a part of the screen. */
  variant?: 'label' | 'title' | 'heading';
  trailing?: ReactNode;
  /** A text button below the content. Its own height replaces the gap after the section. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, variant = 'label', trailing, footer, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <Text
          role="heading"
          variant={variant}
          color={variant === 'label' ? 'textSecondary' : 'text'}
          style={[styles.title, Boolean(children) && styles.titleAboveContent]}
        >
          {title}
        </Text>
        {trailing}
      </View>
      <View style={styles.content}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 2 },
  title: { flex: 1, paddingTop: SPACING.xs },
  titleAboveContent: { paddingBottom: SPACING.sm },
  footer: { marginBottom: -SPACING.md },
  content: { gap: SPACING.sm },
});
