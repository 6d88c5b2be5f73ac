import { use, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PressListenerContext } from './DoubleTapGuard';
import { createStyleHook } from './theme/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  'aria-label': string;
  /** Rows take a background while pressed; other controls fade. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It requires a role and a label, and shows that it is pressed. */
export function Touchable({ feedback = 'fade', style, onPress, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  const reportPress = use(PressListenerContext);

  function handlePress(event: GestureResponderEvent): void {
    reportPress?.();
    onPress?.(event);
  }

  return <Pressable {...props} onPress={handlePress} style={({ pressed }) => [style, pressed && styles[feedback]]} />;
}

const useStyles = createStyleHook((colors) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.fill },
}));
