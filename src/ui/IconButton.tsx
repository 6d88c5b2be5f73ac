import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './theme/colors';
import { MIN_TARGET_SIZE } from './theme/metrics';
import { createStyleHook } from './theme/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'round';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'textSecondary',
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="button" aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={variant === 'round' && styles.circle}>
        <Icon name={icon} size={variant === 'round' ? 22 : 24} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
}));
