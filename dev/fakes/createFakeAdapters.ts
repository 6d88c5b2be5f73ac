import type { DeviceAdapters } from '../../src/platform/adapters';
import type { SqlDatabase } from '../../src/platform/storage';
import type { OperatingSystem } from '../../src/platform/system';
import { createFakeComposers, type FakeComposers } from './composers';
import { createFakeCrypto } from './crypto';
import { createFakeContactStore, type FakeContactStore } from './deviceContacts';
import { createFakeDialogs } from './dialogs';
import { createFakeDocuments, type FakeDocuments } from './documents';
import type { FakeEnvironment } from './environment';
import { createFakeFileStore } from './fileStore';
import { createFakeFlagStore } from './flagStore';
import { createFakeImages, type FakeImages } from './images';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePrinter, type FakePrinter } from './printer';
import { createFakeRadios, type FakeRadios } from './radios';
import { createFakeSystem } from './system';

interface ControllableFakes extends FakeEnvironment, FakeRadios {
  images: FakeImages;
  documents: FakeDocuments;
  composers: FakeComposers;
  deviceContacts: FakeContactStore;
  notifications: FakeNotifications;
  printer: FakePrinter;
}

/** One fake phone: the adapters that the app uses, with the controls that tests and the preview use. */
export type FakeAdapters = ControllableFakes & DeviceAdapters;

export function createFakeAdapters(operatingSystem: OperatingSystem, sqlDatabase: SqlDatabase): FakeAdapters {
  const dialogs = createFakeDialogs();
  const environment = { dialogs, files: createFakeFileStore(), system: createFakeSystem(operatingSystem, dialogs) };
  return {
    ...environment,
    ...createFakeRadios(environment),
    openSqlDatabase: async () => sqlDatabase,
    flags: createFakeFlagStore(),
    crypto: createFakeCrypto(),
    images: createFakeImages(environment),
    documents: createFakeDocuments(environment),
    composers: createFakeComposers(environment),
    deviceContacts: createFakeContactStore(environment),
    notifications: createFakeNotifications(environment),
    printer: createFakePrinter(environment),
  };
}
