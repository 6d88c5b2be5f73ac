import { createContext, use, type ReactNode } from 'react';
import { readSettings } from '../database/settings';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { useDatabaseQuery } from './queries';

const SettingsContext = createContext(DEFAULT_SETTINGS);

export function SettingsProvider({
  initialSettings,
  children,
}: {
  initialSettings: Settings;
  children: ReactNode;
}): ReactNode {
  const { data = initialSettings } = useDatabaseQuery(['settings'], ({ database }) => readSettings(database), {
    initialData: initialSettings,
  });
  return <SettingsContext value={data}>{children}</SettingsContext>;
}

export function useSettings(): Settings {
  return use(SettingsContext);
}
