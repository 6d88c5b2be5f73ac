import type { QueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import type { StoreApi } from 'zustand';
import { readSettings } from '../database/settings';
import type { Settings } from '../domain/settings';
import { i18n, resolveLanguageTag } from '../i18n';
import type { PlatformAdapters } from '../platform/adapters';
import { createServiceContext } from '../services/context';
import { createQueryClient } from '../store/queries';
import { loadScreenStore, type ScreenState } from '../store/screenState';
import type { AppServices } from '../store/services';
import { FONT_ASSETS } from '../ui/theme/fonts';

export interface AppRuntime {
  services: AppServices;
  queryClient: QueryClient;
  screenStore: StoreApi<ScreenState>;
  initialSettings: Settings;
}

/**
 * Android mounts `App` again when it recreates the activity, while earlier jobs keep running. A second context would
 * roll back their transactions on the shared connection, and sweep their files.
 */
const servicesByAdapters = new WeakMap<PlatformAdapters, AppServices>();

/** Prepares what the first screen needs. The fonts and the language come first, because the error screen needs them too. */
export async function startApp(adapters: PlatformAdapters): Promise<AppRuntime> {
  const locale = adapters.system.getLocale();
  await i18n.changeLanguage(resolveLanguageTag('system', locale));
  await loadFonts(FONT_ASSETS);

  const services = servicesByAdapters.get(adapters) ?? (await createServiceContext(adapters));
  servicesByAdapters.set(adapters, services);
  const [initialSettings, screenStore] = await Promise.all([
    readSettings(services.database),
    loadScreenStore(adapters.flags),
  ]);
  await i18n.changeLanguage(resolveLanguageTag(initialSettings.language, locale));
  return { services, screenStore, initialSettings, queryClient: createQueryClient(services.database) };
}
