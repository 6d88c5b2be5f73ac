import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import { SECTION_TITLES } from '../../domain/listKeys';
import { playHaptic } from '../../ui/haptics';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { createStyleHook } from '../../ui/theme/theme';
import { TYPOGRAPHY } from '../../ui/theme/typography';

export const SECTION_INDEX_WIDTH = 28;

const MAX_HEIGHT = SECTION_TITLES.length * 17;
const BUBBLE_SIZE = 56;
/** A drag reports only the letters on which it rests this long, because each jump renders several screens of rows. */
const REPORT_DELAY_MS = 50;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The A–Z strip. Tapping or dragging reports an index into `SECTION_TITLES`. */
export function SectionIndex({ onSelect }: { onSelect: (sectionIndex: number) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [height, setHeight] = useState(MAX_HEIGHT);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const reportTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const stripPageYRef = useRef(0);
  const letterHeight = height / SECTION_TITLES.length;
  // A short strip, as in landscape, labels only every second or third position.
  const labelInterval = Math.ceil(TYPOGRAPHY.tab.lineHeight / letterHeight);

  useEffect(() => () => clearTimeout(reportTimerRef.current), []);

  function selectIndex(requestedIndex: number): void {
    const index = Math.max(0, Math.min(requestedIndex, SECTION_TITLES.length - 1));
    if (isDragging && index === selectedIndex) return;
    setSelectedIndex(index);
    playHaptic('selection');
    clearTimeout(reportTimerRef.current);
    reportTimerRef.current = setTimeout(() => onSelect(index), REPORT_DELAY_MS);
  }

  function handleTouch(event: GestureResponderEvent): void {
    selectIndex(Math.floor((event.nativeEvent.pageY - stripPageYRef.current) / letterHeight));
    setIsDragging(true);
  }

  /** On Android, `locationY` of a later move is relative to whichever view is then under the finger. */
  function handleTouchStart(event: GestureResponderEvent): void {
    stripPageYRef.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    handleTouch(event);
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    selectIndex(selectedIndex + (event.nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View style={styles.track}>
      <View
        accessible
        // iOS derives no trait from the equivalent `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={t('contactList.sectionIndex')}
        aria-valuetext={SECTION_TITLES[selectedIndex]}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height || MAX_HEIGHT)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouch}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        style={styles.strip}
      >
        {SECTION_TITLES.filter((_, index) => index % labelInterval === 0).map((title) => (
          <Text key={title} variant="tab" color="primary" align="center" allowFontScaling={false} selectable={false}>
            {title}
          </Text>
        ))}
        {isDragging && (
          <View style={[styles.bubble, { top: (selectedIndex + 0.5) * letterHeight - BUBBLE_SIZE / 2 }]}>
            <Text variant="screenTitle" color="onPrimary" allowFontScaling={false}>
              {SECTION_TITLES[selectedIndex]}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    position: 'absolute',
    top: SPACING.sm,
    bottom: SPACING.sm,
    right: 0,
    width: SECTION_INDEX_WIDTH,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // With the letters excluded as touch targets, `locationY` is relative to the strip.
  strip: { flex: 1, maxHeight: MAX_HEIGHT, justifyContent: 'space-around', pointerEvents: 'box-only' },
  bubble: {
    position: 'absolute',
    right: BUBBLE_SIZE,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: BUBBLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
