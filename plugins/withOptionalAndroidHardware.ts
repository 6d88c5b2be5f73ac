import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const OPTIONAL_FEATURES = ['bluetooth', 'bluetooth_le', 'camera', 'camera.autofocus', 'location', 'wifi'].map(
  (feature) => `android.hardware.${feature}`,
);

/** Google Play infers required hardware from permissions, and would hide the app from a tablet without a camera. */
const withOptionalAndroidHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherFeatures = manifest['uses-feature']?.filter(({ $ }) => !OPTIONAL_FEATURES.includes($['android:name']));
    manifest['uses-feature'] = [
      ...(otherFeatures ?? []),
      ...OPTIONAL_FEATURES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' as const } })),
    ];
    return modConfig;
  });

export default withOptionalAndroidHardware;
