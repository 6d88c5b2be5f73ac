import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useColors } from './theme/theme';

interface SpinnerProps extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  /** Read by screen readers, and not shown. */
  label: string;
}

export function Spinner({ label, size = 'large', style }: SpinnerProps): ReactNode {
  const { accent } = useColors();
  return <ActivityIndicator accessible accessibilityLabel={label} size={size} color={accent} style={style} />;
}
