import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../theme/metrics';
import { Touchable } from '../Touchable';
import { HeaderFrame } from './HeaderFrame';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** Turns the title into a button with a chevron. */
  titleAction?: { label: string; onPress: () => void };
  /** Round icon buttons. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({ title, subtitle, titleAction, actions, children }: TabHeaderProps): ReactNode {
  const texts = (
    <>
      <View style={styles.titleLine}>
        <Text
          role="heading"
          variant="screenTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {titleAction && <Icon name="expand-more" color="accent" />}
      </View>
      <Text variant="secondary" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {subtitle}
      </Text>
    </>
  );
  const titleBar = (
    <View style={styles.titleBar}>
      {titleAction ? (
        <Touchable
          role="button"
          aria-label={titleAction.label}
          onPress={() => titleAction.onPress()}
          style={styles.texts}
        >
          {texts}
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
      {actions}
    </View>
  );
  return <HeaderFrame titleBar={titleBar}>{children}</HeaderFrame>;
}

const styles = StyleSheet.create({
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: 14,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
