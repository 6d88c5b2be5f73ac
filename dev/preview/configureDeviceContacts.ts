import { del, get, getMany, keys, set, setMany } from 'idb-keyval';
import { markBookLocal } from '../../src/database/books';
import { waitForDelay } from '../../src/domain/delay';
import { syncLocalBook } from '../../src/features/deviceContacts/services/syncLocalBook';
import type { ContactAccess } from '../../src/platform/deviceContacts';
import { createServiceContext } from '../../src/services/context';
import { createBook } from '../../src/services/createBook';
import type { FakeCard } from '../fakes/deviceContacts';
import { generateContacts } from '../sampleData/generateContacts';
import { createSamplePhoneContacts } from '../sampleData/sampleBooks';
import { hasParameterValue, type PreviewDevice } from './previewDevice';

const ACCESS_KEY = 'contactAccess';
const CARD_KEY_PREFIX = 'card:';
/** A phone takes about this long to add a contact, so the progress screen shows as it would there. */
const CREATE_DELAY_MS = 30;
/** With `?fail=contactWrite`, each addition whose number is a multiple of this one fails. */
const FAILING_CREATE_INTERVAL = 40;

/** Fills the phone. With sample data, the local book exists first, so that it keeps the fields that only the app stores. */
async function installCards({
  adapters,
  parameters,
  storage,
  deviceNumber,
  needsSampleData,
}: PreviewDevice): Promise<void> {
  const store = adapters.deviceContacts;
  const contacts = parameters.has('phoneContacts')
    ? generateContacts(Number(parameters.get('phoneContacts')) || 0, deviceNumber)
    : await createSamplePhoneContacts(deviceNumber);
  for (const contact of contacts) store.addCard(contact);
  await setMany(
    [...store.cards].map(([id, card]) => [CARD_KEY_PREFIX + id, card]),
    storage,
  );
  if (!needsSampleData) return;

  store.access = 'full';
  await set(ACCESS_KEY, store.access, storage);
  const context = await createServiceContext(adapters);
  const book = await createBook(context, { name: 'Local', contacts, groups: [] }, 'imported');
  await context.database.runTransaction((transaction) => markBookLocal(transaction, book.id));
  await syncLocalBook(context);
}

async function loadCards({ adapters: { deviceContacts: store }, storage }: PreviewDevice): Promise<void> {
  store.access = (await get<ContactAccess>(ACCESS_KEY, storage)) ?? 'undetermined';
  const cardKeys = (await keys<string>(storage)).filter((key) => key.startsWith(CARD_KEY_PREFIX));
  const cards = await getMany<FakeCard>(cardKeys, storage);
  cardKeys.forEach((key, index) => {
    const card = cards[index];
    if (card) store.cards.set(key.slice(CARD_KEY_PREFIX.length), card);
  });
}

/** Stores the user's answer, and lets the fake system settings grant access that is missing. */
function configureAccess({
  adapters: { deviceContacts: store, system, dialogs },
  parameters,
  storage,
}: PreviewDevice): void {
  if (hasParameterValue(parameters, 'deny', 'contacts')) store.access = 'denied';
  if (hasParameterValue(parameters, 'limit', 'contacts')) store.access = 'limited';

  const { requestAccess } = store;
  store.requestAccess = async () => {
    await set(ACCESS_KEY, await requestAccess(), storage);
    return store.access;
  };

  const { openAppSettings } = system;
  system.openAppSettings = async () => {
    if (store.access !== 'denied' && store.access !== 'limited') return openAppSettings();
    const choice = await dialogs.showDialog({
      title: 'System settings',
      details: {},
      choices: ['Allow all contacts', 'Close'],
    });
    if (choice !== 'Close') {
      store.access = 'full';
      await set(ACCESS_KEY, store.access, storage);
    }
    system.enterForeground();
  };
}

function configureCalls({ adapters: { deviceContacts: store }, parameters }: PreviewDevice): void {
  if (hasParameterValue(parameters, 'fail', 'contactRead')) {
    store.listContacts = () => Promise.reject(new Error('The URL parameter fail=contactRead is set'));
  }

  const { createContact } = store;
  let createCount = 0;
  store.createContact = async (values) => {
    await waitForDelay(CREATE_DELAY_MS);
    createCount += 1;
    if (hasParameterValue(parameters, 'fail', 'contactWrite') && createCount % FAILING_CREATE_INTERVAL === 0) {
      throw new Error('The URL parameter fail=contactWrite is set');
    }
    return createContact(values);
  };
}

export async function configureDeviceContacts(device: PreviewDevice): Promise<void> {
  const store = device.adapters.deviceContacts;
  await (device.isNewInstall ? installCards(device) : loadCards(device));
  store.onWrite((deviceContactId) => {
    const key = CARD_KEY_PREFIX + deviceContactId;
    const card = store.cards.get(deviceContactId);
    void (card ? set(key, card, device.storage) : del(key, device.storage));
  });
  configureAccess(device);
  configureCalls(device);
}
