import type { ExpoConfig } from 'expo/config';
import { ios as usageDescriptions } from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.cardshelf';
const BUILD_NUMBER = 1;

// The Expo CLI transpiles only this file, so it cannot import these from src/ui/theme/colors.ts.
const LIGHT_BACKGROUND_COLOR = '#F8F9FA';
const DARK_BACKGROUND_COLOR = '#0F0F11';
const PRIMARY_COLOR = '#0066D6';

const config: ExpoConfig = {
  name: 'Cardshelf',
  slug: 'cardshelf',
  version,
  // The Expo CLI opens a development build through it. The app handles no links.
  scheme: 'cardshelf',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', 'zh-Hans': './assets/locales/zh-Hans.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    infoPlist: { ...usageDescriptions, LSApplicationQueriesSchemes: ['mailto'] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    permissions: ['android.permission.BLUETOOTH_ADVERTISE'],
  },
  plugins: [
    // Native files are edited in reverse order of this list, so the local plugins override the libraries' plugins.
    './plugins/withoutPushEntitlement',
    './plugins/withoutAndroidDataExtraction',
    './plugins/withMinimalAndroidPermissions',
    './plugins/withOptionalAndroidHardware',
    './plugins/withContactFileTypes',
    'expo-contacts',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-localization',
      { supportsRTL: false, supportedLocales: { ios: ['en', 'zh-Hans'], android: ['en', 'zh-CN'] } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        // Android 12 and later crop the image to a circle of this diameter.
        imageWidth: 192,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['react-native-ble-plx', { neverForLocation: true }],
  ],
};

export default config;
