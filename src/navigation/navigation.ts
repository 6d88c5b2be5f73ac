import { useNavigation, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { AppRoutes, TabBarRoutes, TabName, TabRoutes } from './routes';

export type AppNavigation = StackNavigationProp<AppRoutes>;

export interface ScreenProps<TName extends keyof AppRoutes> {
  navigation: AppNavigation;
  route: RouteProp<AppRoutes, TName>;
}

/** A screen in a tab can navigate to any route. A flow reaches a tab's screens only through `showTab`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes every flow and shows `target` in a tab, by default its first screen. It works outside of screens too. */
export function showTab(
  navigation: AppNavigation,
  tabName: TabName,
  target: NavigatorScreenParams<TabRoutes> = { screen: tabName },
): void {
  const params = { ...target, initial: target.screen === tabName, pop: true };
  navigation.navigate('Tabs', { screen: `${tabName}Tab`, params } as NavigatorScreenParams<TabBarRoutes>, {
    pop: true,
  });
}
