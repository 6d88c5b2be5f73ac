import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Settings } from '../domain/settings';
import { ColorSchemeContext } from '../ui/theme/theme';

export function ThemeProvider({
  appearance,
  children,
}: {
  appearance: Settings['appearance'];
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
