import type { OperatingSystem } from '../../../src/platform/system';

export const LIST_KEYS = [
  'phones',
  'emails',
  'addresses',
  'dates',
  'relations',
  'urlAddresses',
  'imAddresses',
  'extraNames',
] as const;
export type ListKey = (typeof LIST_KEYS)[number];

export type NativeRecord = Record<string, unknown>;
export type NativeRow = NativeRecord & { id?: string; label?: string };

/**
 * A contact as the operating system stores it, under the keys of expo-contacts. A row of `dates` holds `text` on
 * Android and `date` on iOS. Other keys, such as `ringtone`, stand for data that the module does not expose.
 */
export type Card = NativeRecord &
  Partial<Record<ListKey, NativeRow[]>> & { photo?: Uint8Array | null; isHidden?: boolean };

function createPhone(operatingSystem: OperatingSystem) {
  return {
    operatingSystem,
    /** Under `limited`, cards with `isHidden` are invisible. */
    access: 'all' as 'undetermined' | 'denied' | 'limited' | 'all',
    cards: new Map<string, Card>(),
    /** Cache files and content URIs. */
    bytesByUri: new Map<string, Uint8Array>(),
    /** The calls that would have terminated the app. */
    crashes: [] as string[],
    hasLatinDigits: true,
    /** Android only: a new card joins an existing contact that has the same phone number. */
    isJoiningCards: false,
    isReadFailing: false,
    isLegacyQueryFailing: false,
    writeCount: 0,
    /** Hooks around each native write, through which a test fails it or never lets it return. */
    beforeWrite: async (_writeNumber: number): Promise<void> => undefined,
    afterWrite: async (_writeNumber: number): Promise<void> => undefined,
    beforePhotoRead: async (): Promise<void> => undefined,
  };
}

/** The state behind the simulated modules. */
export const phone = createPhone('ios');

export function resetPhone(operatingSystem: OperatingSystem) {
  Object.assign(phone, createPhone(operatingSystem));
}

export function isAndroid() {
  return phone.operatingSystem === 'android';
}

let lastId = 0;

export function createNativeId() {
  lastId += 1;
  return String(lastId);
}

/** Adds a contact as the phone's own contacts app does, and returns its id. */
export function addCard(values: Card) {
  const card = { ...values };
  for (const key of LIST_KEYS) card[key] = (values[key] ?? []).map((row) => ({ ...row, id: createNativeId() }));
  const id = createNativeId();
  phone.cards.set(id, card);
  return id;
}

export function listVisibleCards() {
  if (phone.access !== 'all' && phone.access !== 'limited') throw new Error('Missing READ_CONTACTS permission');
  if (phone.isReadFailing) throw new Error('The contacts query failed');
  return [...phone.cards].filter(([, card]) => phone.access === 'all' || !card.isHidden);
}

export function getCard(id: string) {
  const card = phone.cards.get(id);
  const isVisible = phone.access === 'all' || (phone.access === 'limited' && !card?.isHidden);
  if (!card || !isVisible) throw new Error(`Contact ${id} was not found`);
  return card;
}

export function crashApp(reason: string): never {
  phone.crashes.push(reason);
  throw new Error(`Native crash: ${reason}`);
}

export async function performWrite<TResult>(write: () => TResult) {
  phone.writeCount += 1;
  const writeNumber = phone.writeCount;
  await phone.beforeWrite(writeNumber);
  if (phone.access !== 'all' && phone.access !== 'limited') throw new Error('Missing WRITE_CONTACTS permission');
  const result = write();
  await phone.afterWrite(writeNumber);
  return result;
}
