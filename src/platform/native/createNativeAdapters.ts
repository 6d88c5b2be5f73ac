import type { PlatformAdapters } from '../adapters';
import { createNativeComposers } from './composers';
import { createNativeCrypto } from './crypto';
import { createNativeDeviceContacts } from './deviceContacts';
import { createNativeDocuments } from './documents';
import { createNativeFileStore } from './fileStore';
import { createNativeFlagStore } from './flagStore';
import { NativeHtmlPreview } from './HtmlPreview';
import { createNativeImages } from './images';
import { createNativeNotifications } from './notifications';
import { createNativePrinter } from './printer';
import { createNativeRadios } from './radios';
import { openNativeSqlDatabase } from './sqlDatabase';
import { createNativeSystem } from './system';
import { NativeTimePicker } from './TimePicker';

export function createNativeAdapters(): PlatformAdapters {
  const files = createNativeFileStore();
  const system = createNativeSystem();
  const { operatingSystem } = system;
  return {
    openSqlDatabase: openNativeSqlDatabase,
    files,
    system,
    flags: createNativeFlagStore(),
    crypto: createNativeCrypto(),
    images: createNativeImages(),
    documents: createNativeDocuments(files),
    composers: createNativeComposers(operatingSystem, files),
    deviceContacts: createNativeDeviceContacts(operatingSystem),
    notifications: createNativeNotifications(operatingSystem),
    printer: createNativePrinter(),
    ...createNativeRadios(),
    views: { TimePicker: NativeTimePicker, HtmlPreview: NativeHtmlPreview },
  };
}
