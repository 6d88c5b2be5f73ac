import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { i18n, resolveLanguageTag } from '../i18n';
import { ScreenStoreContext } from '../store/screenState';
import { ServicesContext, useServices } from '../store/services';
import { SettingsProvider, useSettings } from '../store/settings';
import { ToastProvider } from '../ui/toasts/ToastProvider';
import { ErrorBoundary } from './errorScreens';
import { RootNavigator } from './RootNavigator';
import type { AppRuntime } from './startApp';
import { ThemeProvider } from './ThemeProvider';

/** Applies the language and appearance settings as they change. */
function ConfiguredApp(): ReactNode {
  const { system } = useServices();
  const { language, appearance } = useSettings();

  useEffect(() => {
    function applyLanguage(): void {
      const languageTag = resolveLanguageTag(language, system.getLocale());
      if (languageTag !== i18n.language) void i18n.changeLanguage(languageTag);
    }
    applyLanguage();
    // Android keeps the app running when the system language changes.
    return system.onForeground(applyLanguage);
  }, [language, system]);

  useEffect(() => system.setAppearance(appearance), [appearance, system]);

  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function RunningApp({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <ServicesContext value={runtime.services}>
      <QueryClientProvider client={runtime.queryClient}>
        <ScreenStoreContext value={runtime.screenStore}>
          <SettingsProvider initialSettings={runtime.initialSettings}>
            <ConfiguredApp />
          </SettingsProvider>
        </ScreenStoreContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
