import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactNode } from 'react';
import { useServices } from '../store/services';
import { SheetProvider } from '../ui/sheets/SheetProvider';
import { useColors } from '../ui/theme/theme';
import { listScreens } from './features';
import { useStackOptions } from './stackOptions';
import { StartupTasks } from './StartupTasks';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

export function RootNavigator(): ReactNode {
  const { system } = useServices();
  const { background } = useColors();
  const stackOptions = useStackOptions();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <SheetProvider onBackButton={system.onBackButton}>
        <Stack.Navigator screenOptions={stackOptions}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {listScreens('flowScreens').map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {isReady && <StartupTasks />}
      </SheetProvider>
    </NavigationContainer>
  );
}
