import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { RADIUS, READABLE_COLUMN, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { useAnnouncement } from '../useAnnouncement';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 86;

export interface Toast {
  message: string;
  isError: boolean;
  onUndo?: () => void;
}

/** Only Undo takes touches; the rest of the toast lets them through to the screen. */
export function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast.message);

  useEffect(() => {
    const timer = setTimeout(onDismiss, toast.isError || toast.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View entering={FadeInDown.duration(180)} style={styles.toast}>
        <View role="alert" style={styles.content}>
          <Icon name={toast.isError ? 'error-outline' : 'check'} size={20} color="onToast" />
          <Text variant="chip" color="onToast" style={styles.message}>
            {toast.message}
          </Text>
        </View>
        {toast.onUndo && <TextButton label={t('common.undo')} color="toastAction" onPress={toast.onUndo} />}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  anchor: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  toast: {
    ...READABLE_COLUMN,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toast,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 14,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
