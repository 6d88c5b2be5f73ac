import { createEmitter } from '../../src/domain/emitter';
import type { OperatingSystem, SystemAdapter, SystemLocale } from '../../src/platform/system';
import type { FakeDialogs } from './dialogs';

export interface FakeSystem extends SystemAdapter {
  locale: SystemLocale;
  /** Schemes that no installed app handles, such as `weixin`. */
  unhandledUrlSchemes: Set<string>;
  /** Moves the clock, which keeps running from `time`. */
  setCurrentTime(time: Date | number): void;
  enterForeground(): void;
  pressBackButton(): void;
  isScreenKeptAwake(): boolean;
}

export function createFakeSystem(operatingSystem: OperatingSystem, dialogs: FakeDialogs): FakeSystem {
  const foregroundEvents = createEmitter();
  const backButtonListeners = new Set<() => void>();
  const wakeLocks = new Set<symbol>();
  let clockOffsetMs = 0;

  const system: FakeSystem = {
    operatingSystem,
    deviceName: operatingSystem === 'ios' ? 'iPhone' : 'Pixel 9',
    appVersion: '1.0.0',
    feedbackAddress: 'feedback@example.com',
    locale: { languageTag: 'en-US', regionCode: 'US' },
    unhandledUrlSchemes: new Set(),
    getLocale: () => system.locale,
    getCurrentTime: () => Date.now() + clockOffsetMs,
    setCurrentTime(time) {
      clockOffsetMs = Number(time) - Date.now();
    },
    async openUrl(url) {
      if (system.unhandledUrlSchemes.has(url.slice(0, url.indexOf(':')))) return false;
      await dialogs.showDialog({ title: 'Open link', details: { url }, choices: ['Close'] });
      return true;
    },
    async openAppSettings() {
      await dialogs.showDialog({ title: 'System settings', details: {}, choices: ['Close'] });
      foregroundEvents.emit();
    },
    // Fake dialogs have one color scheme.
    setAppearance: () => undefined,
    onForeground: foregroundEvents.subscribe,
    enterForeground: foregroundEvents.emit,
    onBackButton(listener) {
      backButtonListeners.add(listener);
      return () => void backButtonListeners.delete(listener);
    },
    pressBackButton: () => [...backButtonListeners].at(-1)?.(),
    keepScreenAwake() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      return () => void wakeLocks.delete(wakeLock);
    },
    isScreenKeptAwake: () => wakeLocks.size > 0,
  };
  return system;
}
