import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, READABLE_COLUMN, SPACING } from '../theme/metrics';
import { Touchable } from '../Touchable';
import { HeaderFrame } from './HeaderFrame';

/** Below this window height, as on a phone in landscape, the subtitle moves beside the title. */
const MIN_STACKED_HEIGHT = 480;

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
  const isInline = useWindowDimensions().height < MIN_STACKED_HEIGHT;
  const textsStyle = [styles.texts, isInline && styles.inlineTexts];
  const texts = (
    <>
      <View style={styles.titleLine}>
        <Text
          role="heading"
          variant="screenTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.text}
        >
          {title}
        </Text>
        {titleAction && <Icon name="expand-more" color="accent" />}
      </View>
      <Text
        variant="secondary"
        color="textSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.text}
      >
        {subtitle}
      </Text>
    </>
  );
  const titleBar = (
    <View style={[styles.titleBar, isInline && styles.inlineTitleBar]}>
      {titleAction ? (
        <Touchable
          role="button"
          aria-label={titleAction.label}
          onPress={() => titleAction.onPress()}
          style={textsStyle}
        >
          {texts}
        </Touchable>
      ) : (
        <View style={textsStyle}>{texts}</View>
      )}
      {actions}
    </View>
  );
  return <HeaderFrame titleBar={titleBar}>{children}</HeaderFrame>;
}

const styles = StyleSheet.create({
  titleBar: {
    ...READABLE_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: 14,
    paddingVertical: SPACING.md,
  },
  inlineTitleBar: { paddingVertical: 2 },
  texts: { flex: 1 },
  inlineTexts: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titleLine: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
