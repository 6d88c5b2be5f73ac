// docs/privacy.md gives the reason for each entry. Change both together.

export const ALLOWED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION maxSdkVersion=30',
  'ACCESS_FINE_LOCATION maxSdkVersion=30',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH maxSdkVersion=30',
  'BLUETOOTH_ADMIN maxSdkVersion=30',
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN usesPermissionFlags=neverForLocation',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE maxSdkVersion=28',
].map((permission) => `android.permission.${permission}`);

export const ALLOWED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export const ALLOWED_IOS_ENTITLEMENTS: string[] = [];

/** Returns one message for each value that is in only one of the two lists. */
export function compareWithAllowlist(subject: string, actualValues: string[], allowedValues: string[]): string[] {
  const unexpectedValues = actualValues.filter((value) => !allowedValues.includes(value));
  const missingValues = allowedValues.filter((value) => !actualValues.includes(value));
  return [
    ...unexpectedValues.map((value) => `${subject}: ${value} is not in the allowlist`),
    ...missingValues.map((value) => `${subject}: ${value} is missing`),
  ];
}
