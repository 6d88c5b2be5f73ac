import { clear, keys } from 'idb-keyval';
import type { PlatformAdapters } from '../../src/platform/adapters';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { configureDeviceContacts } from './configureDeviceContacts';
import { configureFiles } from './configureFiles';
import { configureMessages } from './configureMessages';
import { configureNotifications } from './configureNotifications';
import { configurePrinter } from './configurePrinter';
import { configureRadios } from './configureRadios';
import { configureFailures, configureSystem } from './configureSystem';
import { installSampleBooks } from './installSampleBooks';
import { createPersistentFlagStore, openPersistentDatabase, persistFiles } from './persistence';
import { presentDialog } from './presentDialog';
import { claimDeviceNumber, openDeviceStorage, type PreviewDevice } from './previewDevice';
import { PreviewHtmlPreview } from './PreviewHtmlPreview';
import { PreviewTimePicker } from './PreviewTimePicker';

/** Each of these erases the device. They are removed from the address, so that a reload keeps later changes. */
const INSTALL_PARAMETERS = ['fresh', 'reset', 'contacts', 'phoneContacts'];

async function openPreviewDevice(): Promise<PreviewDevice> {
  const parameters = new URLSearchParams(location.search);
  const deviceNumber = await claimDeviceNumber();
  const storage = openDeviceStorage(deviceNumber);

  if (INSTALL_PARAMETERS.some((name) => parameters.has(name))) {
    await clear(storage);
    const url = new URL(location.href);
    for (const name of INSTALL_PARAMETERS) url.searchParams.delete(name);
    history.replaceState(null, '', url);
  }

  const isNewInstall = (await keys(storage)).length === 0;
  const operatingSystem = parameters.get('os') === 'android' ? 'android' : 'ios';
  const adapters = createFakeAdapters(operatingSystem, await openPersistentDatabase(storage));
  adapters.flags = createPersistentFlagStore(storage);
  await persistFiles(adapters.files, storage);
  return {
    deviceNumber,
    adapters,
    parameters,
    storage,
    isNewInstall,
    needsSampleData: isNewInstall && !parameters.has('fresh'),
  };
}

export async function createPreviewAdapters(): Promise<PlatformAdapters> {
  const device = await openPreviewDevice();
  configureSystem(device);
  configureFiles(device);
  await configureDeviceContacts(device);
  if (device.needsSampleData) await installSampleBooks(device);
  await configureRadios(device);
  await configureMessages(device);
  await configureNotifications(device);
  await configurePrinter(device);
  configureFailures(device);
  device.adapters.dialogs.setPresenter(presentDialog);
  return { ...device.adapters, views: { TimePicker: PreviewTimePicker, HtmlPreview: PreviewHtmlPreview } };
}
