import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from './theme/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  role: Role;
  'aria-label': string;
  /** Rows take a background while pressed; other controls fade. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It requires a role and a label, and shows that it is pressed. */
export function Touchable({ feedback = 'fade', style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Pressable {...props} style={({ pressed }) => [style, pressed && styles[feedback]]} />;
}

const useStyles = createStyleHook((colors) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.fill },
}));
