import type { Unsubscribe } from '../domain/emitter';
import type { Settings } from '../domain/settings';

export type OperatingSystem = 'ios' | 'android';

export interface SystemLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2, such as `GB`. */
  regionCode: string | null;
}

export interface SystemAdapter {
  operatingSystem: OperatingSystem;
  deviceName: string;
  appVersion: string;
  /** The build's feedback address, or null when it has none. */
  feedbackAddress: string | null;
  getLocale(): SystemLocale;
  /** Returns epoch milliseconds. */
  getCurrentTime(): number;
  /** Resolves false when no app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
  /** Calls `listener` each time the app returns to the foreground. */
  onForeground(listener: () => void): Unsubscribe;
  /** Takes over Android's Back button. Only the latest listener is called. */
  onBackButton: (listener: () => void) => Unsubscribe;
  /** Sets the color scheme of system dialogs and the keyboard. */
  setAppearance(appearance: Settings['appearance']): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
}
