import appConfig from '../app.config';
import { DARK_COLORS, LIGHT_COLORS } from '../src/ui/theme/colors';

test('the splash screen has the background colors of the theme', () => {
  const splashPlugin = appConfig.plugins?.find(([name]) => name === 'expo-splash-screen');

  expect(splashPlugin?.[1]).toMatchObject({
    backgroundColor: LIGHT_COLORS.background,
    dark: { backgroundColor: DARK_COLORS.background },
  });
});
