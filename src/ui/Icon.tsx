import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from './theme/colors';
import { useColors } from './theme/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'textSecondary' }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface TintedCircleProps {
  tone: Tone;
  size: number;
  children: ReactNode;
}

export function TintedCircle({ tone, size, children }: TintedCircleProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
      {children}
    </View>
  );
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'primary', size = 40 }: IconCircleProps): ReactNode {
  return (
    <TintedCircle tone={tone} size={size}>
      <Icon name={name} size={size / 2} color={tone} />
    </TintedCircle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
