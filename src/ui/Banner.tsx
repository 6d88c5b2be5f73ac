import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { RADIUS, SPACING } from './theme/metrics';
import { useColors } from './theme/theme';

const ICON_BY_TONE = {
  primary: 'info-outline',
  success: 'verified-user',
  warning: 'warning-amber',
  danger: 'error-outline',
} satisfies Record<string, IconName>;

interface BannerProps {
  message: string;
  tone?: keyof typeof ICON_BY_TONE;
  icon?: IconName;
  action?: TextButtonProps;
}

export function Banner({ message, tone = 'primary', icon = ICON_BY_TONE[tone], action }: BannerProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.banner, { backgroundColor }, action && styles.bannerWithAction]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.content}>
        <Text variant="secondary">{message}</Text>
        {action && <TextButton color={tone} align="flex-start" {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  bannerWithAction: { alignItems: 'flex-start', paddingBottom: 0 },
  content: { flex: 1 },
});
