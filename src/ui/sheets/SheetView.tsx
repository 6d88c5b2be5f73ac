import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { RADIUS, READABLE_COLUMN, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import type { SheetEntry } from './sheetStore';

const ANIMATION = { duration: 220 };
const FULL_SNAP_POINTS = ['100%'];

// The library's own handle and background announce themselves to screen readers, in English only.
function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetView({ entry, isTop }: { entry: SheetEntry; isTop: boolean }): ReactNode {
  const { content, size = 'content', isDismissible = true, isClosing, dismiss, remove } = entry;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  // A timer removes the sheet, because `onClose` does not fire for one that is closed before it is measured.
  useEffect(() => {
    if (!isClosing) return undefined;
    sheetRef.current?.forceClose();
    const timer = setTimeout(remove, ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing, remove]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessible={isDismissible}
        accessibilityLabel={t('common.dismiss')}
        accessibilityHint={t('common.dismissHint')}
      />
    ),
    [isDismissible, t],
  );

  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      onAccessibilityEscape={isDismissible ? dismiss : undefined}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableDynamicSizing={size === 'content'}
        enableContentPanningGesture={size === 'content'}
        enablePanDownToClose={isDismissible}
        snapPoints={size === 'full' ? FULL_SNAP_POINTS : undefined}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.md}
        onClose={dismiss}
        style={{ marginHorizontal: Math.max(0, (width - READABLE_COLUMN.maxWidth) / 2) }}
      >
        {size === 'full' ? (
          <View style={styles.fullContent}>{content}</View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <DoubleTapGuard style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
              {content}
            </DoubleTapGuard>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // A closing sheet absorbs touches, so that the second half of a double tap reaches nothing.
  closing: { pointerEvents: 'box-only' },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: 2,
    backgroundColor: colors.iconMuted,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
  fullContent: { flex: 1 },
}));
