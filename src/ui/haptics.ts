import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const PLAYER_BY_HAPTIC = {
  selection: () => selectionAsync(),
  longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

/** Does nothing on a device without a haptic engine. */
export function playHaptic(haptic: keyof typeof PLAYER_BY_HAPTIC): void {
  PLAYER_BY_HAPTIC[haptic]().catch(() => undefined);
}
