import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../i18n';
import type { PlatformAdapters } from '../platform/adapters';
import { StartupErrorScreen } from './errorScreens';
import { RunningApp } from './RunningApp';
import { startApp, type AppRuntime } from './startApp';
import { ThemeProvider } from './ThemeProvider';

type StartupState =
  { status: 'starting' } | { status: 'running'; runtime: AppRuntime } | { status: 'failed'; error: unknown };

export function App({ adapters }: { adapters: PlatformAdapters }): ReactNode {
  const [state, setState] = useState<StartupState>({ status: 'starting' });

  useEffect(() => {
    if (state.status !== 'starting') {
      hideSplashScreen();
      return;
    }
    startApp(adapters).then(
      (runtime) => setState({ status: 'running', runtime }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [adapters, state.status]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            {state.status === 'running' && <RunningApp runtime={state.runtime} />}
            {state.status === 'failed' && (
              <ThemeProvider appearance="system">
                <StartupErrorScreen error={state.error} onRetry={() => setState({ status: 'starting' })} />
              </ThemeProvider>
            )}
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
