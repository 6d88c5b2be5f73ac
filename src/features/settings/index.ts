import type { Feature } from '../../navigation/feature';
import { AboutScreen } from './screens/AboutScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsFeature: Feature = { tabScreens: { Settings: SettingsScreen, About: AboutScreen } };
