import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { READABLE_COLUMN, SPACING } from './theme/metrics';
import { createStyleHook } from './theme/theme';

/** Zero on a screen without a footer. */
const FooterHeightContext = createContext(0);

interface ScreenProps {
  header: ReactNode;
  /** The main buttons. Outside the tabs, they stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // In a tab, a footer that followed the keyboard would float one tab bar height above it.
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.screen, !header && { paddingTop: insets.top }]}>
      {header}
      <View style={[styles.body, sideInsets]}>
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      </View>
      {footer && (
        <KeyboardStickyView
          enabled={!isInsideTab}
          offset={{ opened: insets.bottom }}
          style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}
        >
          <DoubleTapGuard
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footerContent}
          >
            {footer}
          </DoubleTapGuard>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Returns the padding that keeps the end of scrolling content clear of the home bar. */
export function useContentBottomPadding(): number {
  const insets = useSafeAreaInsets();
  return SPACING.lg + (use(FooterHeightContext) > 0 ? 0 : insets.bottom);
}

/** A scrolling screen body. It spaces its children, and keeps the focused input above the keyboard and the footer. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const footerHeight = use(FooterHeightContext);
  const paddingBottom = useContentBottomPadding();
  return (
    <KeyboardAwareScrollView bottomOffset={footerHeight + SPACING.xxxl} keyboardShouldPersistTaps="handled">
      <View style={[styles.scrollContent, { paddingBottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { ...READABLE_COLUMN, padding: SPACING.lg, gap: SPACING.md },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
}));
