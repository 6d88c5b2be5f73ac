import Constants from 'expo-constants';
import { deviceName, modelName } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance, AppState, BackHandler, Platform } from 'react-native';
import type { SystemAdapter } from '../system';

export function createNativeSystem(): SystemAdapter {
  let nextKeepAwakeId = 0;
  return {
    operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
    deviceName: deviceName ?? modelName ?? 'Cardshelf',
    appVersion: Constants.expoConfig?.version ?? '',
    feedbackAddress: process.env.EXPO_PUBLIC_FEEDBACK_ADDRESS || null,
    getLocale: () => getLocales()[0],
    getCurrentTime: () => Date.now(),
    // `canOpenURL` answers false for every scheme that the manifest does not declare, so the URL is just opened.
    openUrl: (url) =>
      openURL(url).then(
        () => true,
        () => false,
      ),
    openAppSettings: () => openSettings(),
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    onBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    keepScreenAwake() {
      // Both calls reject on Android while the app has no activity, when there is no screen to keep on.
      const tag = `cardshelf-${nextKeepAwakeId++}`;
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    },
  };
}
