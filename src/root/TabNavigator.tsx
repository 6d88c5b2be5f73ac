import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TAB_NAMES, type TabBarRoutes, type TabName } from '../navigation/routes';
import { useScreenState } from '../store/screenState';
import { BottomBar, BottomBarItem } from '../ui/BottomBar';
import type { IconName } from '../ui/Icon';
import { InsetOverride } from '../ui/InsetOverride';
import { listScreens } from './features';
import { useStackOptions } from './stackOptions';

const ICON_BY_TAB: Record<TabName, IconName> = {
  Books: 'collections-bookmark',
  Contacts: 'people',
  Messages: 'chat-bubble',
  Transfer: 'swap-horiz',
  More: 'more-horiz',
};

const Tabs = createBottomTabNavigator<TabBarRoutes>();
const Stack = createStackNavigator();

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  if (useScreenState((screenState) => screenState.isTabBarHidden)) return null;

  function handlePress(tabName: TabName, index: number): void {
    // The focused tab's stack returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(`${tabName}Tab`);
  }

  return (
    <BottomBar role="tablist">
      {TAB_NAMES.map((tabName, index) => (
        <BottomBarItem
          key={tabName}
          icon={ICON_BY_TAB[tabName]}
          label={t(`common.tabs.${tabName}`)}
          color={index === state.index ? 'primary' : 'textSecondary'}
          isSelected={index === state.index}
          onPress={() => handlePress(tabName, index)}
        />
      ))}
    </BottomBar>
  );
}

function TabStack({ tabName }: { tabName: TabName }): ReactNode {
  const stackOptions = useStackOptions();
  const isTabBarHidden = useScreenState((state) => state.isTabBarHidden);
  return (
    <InsetOverride clearedEdge={isTabBarHidden ? undefined : 'bottom'}>
      <Stack.Navigator initialRouteName={tabName} screenOptions={stackOptions}>
        {listScreens('tabScreens').map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </InsetOverride>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_NAMES.map((tabName) => (
        <Tabs.Screen key={tabName} name={`${tabName}Tab`}>
          {() => <TabStack tabName={tabName} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
