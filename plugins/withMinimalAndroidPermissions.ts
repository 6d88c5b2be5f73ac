import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Declared by ShortcutBadger, which expo-notifications links. */
export const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Declared by the template or by a library for a feature that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Push messages and install attribution, through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...LAUNCHER_BADGE_PERMISSIONS,
];

/** The last API level at which each permission is needed. */
const MAX_SDK_VERSIONS: Record<string, string> = {
  'android.permission.BLUETOOTH': '30',
  'android.permission.BLUETOOTH_ADMIN': '30',
  // expo-image-picker requires it for the camera on Android 7 to 9.
  'android.permission.WRITE_EXTERNAL_STORAGE': '28',
};

const withMaxSdkVersions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      const maxSdkVersion = MAX_SDK_VERSIONS[attributes['android:name']];
      if (!maxSdkVersion) continue;
      // Without `tools:replace`, a different value in a library's manifest fails the merge.
      Object.assign(attributes, { 'android:maxSdkVersion': maxSdkVersion, 'tools:replace': 'android:maxSdkVersion' });
    }
    return modConfig;
  });

const withMinimalAndroidPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(withMaxSdkVersions(config), BLOCKED_PERMISSIONS);

export default withMinimalAndroidPermissions;
