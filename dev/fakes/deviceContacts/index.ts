import { createContactData, type ContactData } from '../../../src/domain/contact';
import { applyChanges } from '../../../src/domain/deviceSync/contactChanges';
import { pickDeviceValues, type DeviceContact } from '../../../src/domain/deviceSync/deviceContact';
import { createEmitter, type Unsubscribe } from '../../../src/domain/emitter';
import { mapWithYield } from '../../../src/domain/jobs';
import { normalizeContact } from '../../../src/domain/normalizeContact';
import {
  canReadContacts,
  FIELD_NAMES_BY_OPERATING_SYSTEM,
  type ContactAccess,
  type DeviceContactStore,
} from '../../../src/platform/deviceContacts';
import type { FakeEnvironment } from '../environment';

export interface FakeCard {
  values: ContactData;
  photo: { bytes: Uint8Array; fingerprint: string } | null;
}

export interface FakeContactStore extends DeviceContactStore {
  /** Starts as `undetermined`, in which state the app syncs nothing. */
  access: ContactAccess;
  /** What the phone's own contacts app holds, by `deviceContactId`. Edit it to act as that app. */
  cards: Map<string, FakeCard>;
  /** Adds a contact as the phone's own contacts app does, and returns its `deviceContactId`. */
  addCard(values: Partial<ContactData> & { photoBytes?: Uint8Array }): string;
  /** Calls `listener` with the `deviceContactId` of each card that the app writes or deletes. */
  onWrite(listener: (deviceContactId: string) => void): Unsubscribe;
}

const ACCESS_BY_CHOICE: Record<string, ContactAccess> = { Allow: 'full', 'Select Contacts': 'limited' };

function createPhoto(bytes: Uint8Array | null | undefined): FakeCard['photo'] {
  return bytes ? { bytes, fingerprint: crypto.randomUUID() } : null;
}

/** Under limited access, the app sees every second card. */
export function createFakeContactStore({ system, dialogs }: FakeEnvironment): FakeContactStore {
  const fieldNames = FIELD_NAMES_BY_OPERATING_SYSTEM[system.operatingSystem];
  const writes = createEmitter<string>();

  function assertAccess(): void {
    if (!canReadContacts(store.access)) throw new Error(`access is ${store.access}`);
  }

  function listVisibleCards(): [string, FakeCard][] {
    assertAccess();
    return [...store.cards].filter((_, index) => store.access === 'full' || index % 2 === 0);
  }

  function getCard(deviceContactId: string): FakeCard {
    assertAccess();
    const card = store.cards.get(deviceContactId);
    if (!card) throw new Error(`deviceContactId ${deviceContactId} does not exist`);
    return card;
  }

  function pickStorableValues(values: ContactData): ContactData {
    return { ...pickDeviceValues(values, fieldNames), photoHash: null };
  }

  function toDeviceContact(deviceContactId: string, card: FakeCard): DeviceContact {
    return { ...normalizeContact(pickStorableValues(card.values)), deviceContactId };
  }

  function updateCard(deviceContactId: string, changes: Partial<FakeCard>): void {
    store.cards.set(deviceContactId, { ...getCard(deviceContactId), ...changes });
    writes.emit(deviceContactId);
  }

  const store: FakeContactStore = {
    fieldNames,
    access: 'undetermined',
    cards: new Map(),
    onWrite: writes.subscribe,
    addCard({ photoBytes, ...values }) {
      const deviceContactId = crypto.randomUUID();
      store.cards.set(deviceContactId, { values: createContactData(values), photo: createPhoto(photoBytes) });
      return deviceContactId;
    },
    getAccess: async () => store.access,
    async requestAccess() {
      if (store.access !== 'undetermined') return store.access;
      const choice = await dialogs.showDialog({
        title: 'Allow Cardshelf to access your contacts?',
        details: {},
        choices: ['Allow', ...(system.operatingSystem === 'ios' ? ['Select Contacts'] : []), 'Don’t Allow'],
      });
      store.access = ACCESS_BY_CHOICE[choice] ?? 'denied';
      return store.access;
    },
    listContacts: async () => mapWithYield(listVisibleCards(), ([id, card]) => toDeviceContact(id, card)),
    getContact: async (deviceContactId) => toDeviceContact(deviceContactId, getCard(deviceContactId)),
    async createContact(values) {
      assertAccess();
      const deviceContactId = store.addCard(pickStorableValues(values));
      writes.emit(deviceContactId);
      return deviceContactId;
    },
    async patchContact(current, target) {
      const change = { before: current, after: pickStorableValues(target) };
      updateCard(current.deviceContactId, { values: applyChanges(getCard(current.deviceContactId).values, change) });
    },
    async deleteContact(deviceContactId) {
      getCard(deviceContactId);
      store.cards.delete(deviceContactId);
      writes.emit(deviceContactId);
    },
    listPhotoFingerprints: async () =>
      new Map(listVisibleCards().map(([id, { photo }]) => [id, photo?.fingerprint ?? null])),
    async readPhoto(deviceContactId) {
      const { photo } = getCard(deviceContactId);
      if (!photo) throw new Error(`deviceContactId ${deviceContactId} has no photo`);
      return photo.bytes;
    },
    async writePhoto(deviceContactId, bytes) {
      const photo = createPhoto(bytes);
      updateCard(deviceContactId, { photo });
      return photo?.fingerprint ?? null;
    },
  };
  return store;
}
