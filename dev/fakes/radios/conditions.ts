/** The state and the faults of one phone's radios. Change a value at any time. */
export interface RadioConditions {
  isSupported: boolean;
  isPermissionDenied: boolean;
  /** Blocks scanning, as on Android 11 and older. */
  isLocationOff: boolean;
  canAdvertise: boolean;
  /** An iPhone in the background is invisible to Android. */
  isInBackground: boolean;
  rssi: number;
  /** Of this phone's connections as a central. A longer write is lost, and a longer notification is truncated. */
  mtu: number;
  /** The rate of this phone's writes. */
  bytesPerSecond: number;
  /** The next connection attempts that fail with GATT status 133. */
  failingConnectCount: number;
  /** The next notifications that this phone misses, as it does before its subscription takes effect. */
  missedNotificationCount: number;
  /** Probabilities for each packet that this phone sends. */
  lossRate: number;
  duplicationRate: number;
  /** The probability that a write carries the last notification's bytes, as it can on a shared characteristic. */
  overwriteRate: number;
  /** Null when Wi-Fi is off, and on a hotspot host. */
  wifiAddress: string | null;
  isHotspotHost: boolean;
  /** Without internet, Android routes a socket that is not bound to Wi-Fi over mobile data. */
  hasInternet: boolean;
  /** Both are false under AP isolation. Only the first is false without the iOS local network permission. */
  canOpenTcp: boolean;
  canAcceptTcp: boolean;
}

export const DEFAULT_CONDITIONS: RadioConditions = {
  isSupported: true,
  isPermissionDenied: false,
  isLocationOff: false,
  canAdvertise: true,
  isInBackground: false,
  rssi: -50,
  mtu: 185,
  bytesPerSecond: Infinity,
  failingConnectCount: 0,
  missedNotificationCount: 0,
  lossRate: 0,
  duplicationRate: 0,
  overwriteRate: 0,
  wifiAddress: null,
  isHotspotHost: false,
  hasInternet: true,
  canOpenTcp: true,
  canAcceptTcp: true,
};
