import { createFakeDevice } from '../../../dev/fakes/nodeDevice';
import { findLocalBook } from '../../../src/database/books';
import type { ContactRecord } from '../../../src/domain/contact';
import { countPlanSteps, type DeviceOnlyPolicy } from '../../../src/domain/deviceSync/planDeviceWrite';
import type { JobOptions } from '../../../src/domain/jobs';
import { previewDeviceWrite } from '../../../src/features/deviceContacts/services/previewDeviceWrite';
import { summarizeReport } from '../../../src/features/deviceContacts/services/summarizeReport';
import { createNativeDeviceContacts } from '../../../src/platform/native/deviceContacts';
import type { OperatingSystem } from '../../../src/platform/system';
import { saveContacts } from '../../../src/services/contacts';
import type { ServiceContext } from '../../../src/services/context';
import { listStoredContacts } from '../../factories';
import { writeBookToPhone } from '../../writeBookToPhone';
import { addCard, isAndroid, phone, resetPhone, type Card } from './simulatedPhone';

jest.mock('expo-contacts', () => jest.requireActual('./expoContacts'));
jest.mock('expo-contacts/legacy', () => jest.requireActual('./expoContactsLegacy'));
jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystem'));

// A write reports a rejected call as a failed step, which would hide a call that terminates the app on a phone.
afterEach(() => expect(phone.crashes).toEqual([]));

export const OPERATING_SYSTEMS: OperatingSystem[] = ['ios', 'android'];

/** Creates a fake device whose contact store is the real adapter over an empty simulated phone. */
export async function createSimulatedDevice(operatingSystem: OperatingSystem): Promise<ServiceContext> {
  resetPhone(operatingSystem);
  return { ...(await createFakeDevice(operatingSystem)), deviceContacts: createNativeDeviceContacts(operatingSystem) };
}

export function addPerson(givenName: string, number: string, values: Card = {}) {
  return addCard({ givenName, phones: [{ label: 'mobile', number }], ...values });
}

/** Returns 29 February without a year, as the current platform stores a birthday. */
export function buildLeapDayBirthday(): Card {
  return isAndroid() ? { dates: [{ label: 'birthday', text: '--02-29' }] } : { birthday: { month: 2, day: 29 } };
}

export function listCardNames() {
  return [...phone.cards.values()].map((card) => card.givenName).sort();
}

/** Returns what the app can read of the phone, in an order that does not depend on ids. */
export async function readDeviceValues({ deviceContacts }: ServiceContext) {
  const contacts = (await deviceContacts.listContacts()).map(({ deviceContactId, ...values }) => values);
  return contacts.sort((first, second) => first.firstName.localeCompare(second.firstName));
}

export async function getLocalBookId({ database }: ServiceContext) {
  const book = await findLocalBook(database);
  if (!book) throw new Error('No book is local');
  return book.id;
}

export async function listLocalContacts(context: ServiceContext) {
  return listStoredContacts(context, await getLocalBookId(context));
}

export async function getLocalContact(context: ServiceContext, firstName: string) {
  const contact = (await listLocalContacts(context)).find((candidate) => candidate.firstName === firstName);
  if (!contact) throw new Error(`The local book has no contact with firstName ${firstName}`);
  return contact;
}

export async function editLocalContact(context: ServiceContext, firstName: string, changes: Partial<ContactRecord>) {
  const contact = await getLocalContact(context, firstName);
  await saveContacts(context, contact.bookId, [{ ...contact, ...changes }]);
}

/** Runs a whole write as the screen does. `bookId` defaults to the local book. */
export async function writeBook(
  context: ServiceContext,
  { bookId, policy = 'replace', ...options }: { bookId?: string; policy?: DeviceOnlyPolicy } & JobOptions = {},
) {
  const targetBookId = bookId ?? (await getLocalBookId(context));
  const { snapshot, report } = await writeBookToPhone(context, targetBookId, policy, options);
  return { snapshot, ...summarizeReport(report) };
}

export async function countPlannedSteps(context: ServiceContext) {
  const { planByPolicy } = await previewDeviceWrite(context, await getLocalBookId(context));
  return countPlanSteps(planByPolicy.replace);
}
