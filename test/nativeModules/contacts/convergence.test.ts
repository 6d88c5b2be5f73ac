import fc from 'fast-check';
import type { ContactData } from '../../../src/domain/contact';
import { syncLocalBook } from '../../../src/features/deviceContacts/services/syncLocalBook';
import { saveContacts, trashContacts } from '../../../src/services/contacts';
import type { ServiceContext } from '../../../src/services/context';
import { countPendingChanges } from '../../../src/services/countPendingChanges';
import { createContactRecord } from '../../../src/services/createBook';
import { buildContact } from '../../factories';
import { createSimulatedDevice, getLocalBookId, listLocalContacts, OPERATING_SYSTEMS, writeBook } from './harness';
import { addCard, phone } from './simulatedPhone';

/** Few distinct values, so that namesakes, shared numbers and conflicts are frequent. */
const valuesArbitrary = fc.record(
  {
    firstName: fc.constantFrom('Ann', 'Bo', ''),
    company: fc.constantFrom('Oak', 'Elm', ''),
    birthday: fc.constantFrom('1990-03-01', '--02-29', null),
    phones: fc.array(
      fc.record({ label: fc.constantFrom('mobile', 'work', ''), value: fc.constantFrom('111', '222', '333') }),
      { maxLength: 3 },
    ),
  },
  { requiredKeys: [] },
);

type Operation = (device: ServiceContext, values: Partial<ContactData>, index: number) => Promise<unknown>;

const OPERATIONS: Record<string, Operation> = {
  sync: (device) => syncLocalBook(device),
  write: (device) => writeBook(device),
  addOnPhone: (device, values) => device.deviceContacts.createContact(buildContact(values)),
  async editOnPhone({ deviceContacts }, values, index) {
    const contact = (await deviceContacts.listContacts())[index];
    if (contact) await deviceContacts.patchContact(contact, { ...contact, ...values });
  },
  deleteOnPhone: async (_device, _values, index) => phone.cards.delete([...phone.cards.keys()][index]),
  async renumberPhone() {
    const cards = [...phone.cards.values()];
    phone.cards.clear();
    cards.forEach(addCard);
  },
  async addInApp(device, values) {
    await saveContacts(device, await getLocalBookId(device), [createContactRecord(device, buildContact(values))]);
  },
  async editInApp(device, values, index) {
    const contact = (await listLocalContacts(device))[index];
    if (contact) await saveContacts(device, contact.bookId, [{ ...contact, ...values }]);
  },
  async deleteInApp(device, _values, index) {
    const contact = (await listLocalContacts(device))[index];
    if (contact) await trashContacts(device, [contact.id]);
  },
};

function describeContacts(contacts: readonly ContactData[]) {
  return contacts
    .map(({ firstName, company, birthday, phones }) => {
      const entries = new Set(phones.map(({ label, value }) => `${label || 'other'} ${value}`));
      return JSON.stringify([firstName, company, birthday, [...entries].sort()]);
    })
    .sort();
}

test.each(OPERATING_SYSTEMS)(
  'on %s, one write makes both sides equal after any sequence of edits',
  async (operatingSystem) => {
    const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), valuesArbitrary, fc.nat(2));
    const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      const device = await createSimulatedDevice(operatingSystem);
      await syncLocalBook(device);
      for (const [name, values, index] of steps) await OPERATIONS[name](device, values, index);

      await writeBook(device);

      expect(describeContacts(await device.deviceContacts.listContacts())).toEqual(
        describeContacts(await listLocalContacts(device)),
      );
      expect(await countPendingChanges(device)).toBe(0);
    });

    await fc.assert(property, { seed: 1, numRuns: 40 });
  },
);
