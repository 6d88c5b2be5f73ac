import fc from 'fast-check';
import { createFakeDevice } from '../../../../dev/fakes/nodeDevice';
import { buildCompleteContact } from '../../../../test/completeContact';
import { buildContacts, seedBook, type ContactValues } from '../../../../test/factories';
import { listGroups } from '../../../database/groups';
import {
  listOperators,
  SEARCH_FIELD_NAMES,
  searchContacts,
  type SearchCondition,
  type SearchFieldName,
  type SearchQuery,
} from '../../../domain/advancedSearch';
import { createContactData, LIST_FIELD_NAMES, TEXT_FIELD_NAMES, type Contact } from '../../../domain/contact';
import { formatAddress, getDisplayName, getFullName } from '../../../domain/names';
import { normalizePhone } from '../../../domain/phone';
import { trashContacts } from '../../../services/contacts';
import type { ServiceContext } from '../../../services/context';
import { trashGroup } from '../../../services/groups';
import { loadSearchIndex } from './loadSearchIndex';

const PHOTO_BYTES = Uint8Array.of(1);

async function searchBook(context: ServiceContext, bookId: string, query: SearchQuery) {
  const fieldNames = query.conditions.map((condition) => condition.fieldName);
  return searchContacts(await loadSearchIndex(context, bookId, fieldNames), query);
}

async function findNames(contacts: ContactValues[], ...conditions: SearchCondition[]) {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts });
  const matchingIds = await searchBook(device, book.id, { combinator: 'and', conditions });
  return book.contacts.filter((contact) => matchingIds.includes(contact.id)).map(getDisplayName);
}

test('offers every field of a contact', () => {
  expect(SEARCH_FIELD_NAMES).toEqual(expect.arrayContaining(Object.keys(createContactData())));
});

test.each(SEARCH_FIELD_NAMES)('"not empty" finds only the contact that has %s', async (fieldName) => {
  const contacts = [{ ...buildCompleteContact(), photoBytes: PHOTO_BYTES }, {}];

  expect(await findNames(contacts, { fieldName, operator: 'notEmpty', text: '' })).toEqual(["Émile Jean O'Moreau"]);
});

test('folds Unicode case and keeps accents', async () => {
  const contacts = [{ firstName: 'Émile' }, { firstName: 'Emile' }];

  expect(await findNames(contacts, { fieldName: 'firstName', operator: 'equals', text: ' éMILE ' })).toEqual(['Émile']);
});

test.each(['%', '_'])('treats %s as an ordinary character', async (text) => {
  const contacts = [{ company: '100%_Juice' }, { company: 'Juice' }];

  expect(await findNames(contacts, { fieldName: 'company', operator: 'contains', text })).toEqual(['100%_Juice']);
});

test('normalizes a phone query like a phone value', async () => {
  const contacts = [{ firstName: 'Ann', phone: '+12025550143' }];

  expect(await findNames(contacts, { fieldName: 'phones', operator: 'endsWith', text: '(202) 555-0143' })).toEqual([
    'Ann',
  ]);
});

test('ignores a condition whose text is blank', async () => {
  const names = await findNames(
    [{ firstName: 'Ann' }],
    { fieldName: 'emails', operator: 'empty', text: '' },
    { fieldName: 'company', operator: 'equals', text: ' ' },
  );

  expect(names).toEqual(['Ann']);
});

test('finds a contact past the first read batch', async () => {
  const names = await findNames(buildContacts(2500), { fieldName: 'fullName', operator: 'equals', text: 'person 999' });

  expect(names).toEqual(['Person 999']);
});

test('skips contacts in Trash', async () => {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: buildContacts(2) });
  await trashContacts(device, [book.contacts[0].id]);

  const index = await loadSearchIndex(device, book.id, []);

  expect(index.contactIds).toEqual([book.contacts[1].id]);
});

test('skips groups in Trash', async () => {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: [{ firstName: 'Ann', groups: ['Choir', 'Team'] }] });
  const [choir] = await listGroups(device.database, book.id);
  await trashGroup(device, choir.id);

  const index = await loadSearchIndex(device, book.id, ['groups']);

  expect(index.valuesByField.get('groups')).toEqual([['team']]);
});

describe('against a naive evaluation', () => {
  function listFieldValues(contact: Contact, fieldName: SearchFieldName): string[] {
    if (fieldName === 'fullName') return [getFullName(contact)];
    if (fieldName === 'groups') return contact.groups;
    if (fieldName === 'addresses') {
      return contact.addresses.flatMap(({ label, ...parts }) => [
        formatAddress({ label, ...parts }),
        ...Object.values(parts),
      ]);
    }
    const value = contact[fieldName];
    if (Array.isArray(value)) return value.map((entry) => entry.value);
    return value ? [String(value)] : [];
  }

  function evaluateCondition(contact: Contact, { fieldName, operator, text }: SearchCondition) {
    const values = listFieldValues(contact, fieldName).map((value) => value.trim().toLowerCase());
    const expectedText = (fieldName === 'phones' ? normalizePhone(text) : text).trim().toLowerCase();
    return {
      empty: values.every((value) => value === ''),
      notEmpty: values.some((value) => value !== ''),
      equals: values.some((value) => value === expectedText),
      contains: values.some((value) => value.includes(expectedText)),
      startsWith: values.some((value) => value.startsWith(expectedText)),
      endsWith: values.some((value) => value.endsWith(expectedText)),
    }[operator];
  }

  function evaluateQuery(contact: Contact, { combinator, conditions }: SearchQuery) {
    const results = conditions.map((condition) => evaluateCondition(contact, condition));
    return combinator === 'and' ? results.every(Boolean) : results.some(Boolean);
  }

  // A small alphabet makes matches frequent.
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'aAéÉ张1-% '), maxLength: 3 });
  const entriesArbitrary = fc.array(fc.record({ label: fc.constant('home'), value: textArbitrary }), { maxLength: 2 });
  const addressArbitrary = fc
    .tuple(textArbitrary, textArbitrary)
    .map(([street, city]) => ({ label: 'home', street, city, region: '', postalCode: '', country: '' }));
  const contactArbitrary: fc.Arbitrary<ContactValues> = fc.record({
    ...Object.fromEntries(TEXT_FIELD_NAMES.map((fieldName) => [fieldName, textArbitrary])),
    ...Object.fromEntries(LIST_FIELD_NAMES.map((fieldName) => [fieldName, entriesArbitrary])),
    addresses: fc.array(addressArbitrary, { maxLength: 2 }),
    groups: fc.array(textArbitrary, { maxLength: 2 }),
    birthday: fc.constantFrom(null, '1991-11-01', '--02-29'),
    photoBytes: fc.constantFrom(undefined, PHOTO_BYTES),
    isFavorite: fc.boolean(),
  });
  const conditionArbitrary = fc.constantFrom(...SEARCH_FIELD_NAMES).chain((fieldName) =>
    fc.record({
      fieldName: fc.constant(fieldName),
      operator: fc.constantFrom(...listOperators(fieldName)),
      text: textArbitrary.filter((text) => text.trim() !== ''),
    }),
  );
  const queryArbitrary: fc.Arbitrary<SearchQuery> = fc.record({
    combinator: fc.constantFrom('and', 'or'),
    conditions: fc.array(conditionArbitrary, { minLength: 1, maxLength: 3 }),
  });

  test('returns the same contacts in the same order', async () => {
    const device = await createFakeDevice();
    const property = fc.asyncProperty(
      fc.array(contactArbitrary, { minLength: 10, maxLength: 20 }),
      fc.array(queryArbitrary, { minLength: 30, maxLength: 30 }),
      async (contacts, queries) => {
        const book = await seedBook(device, { contacts });
        for (const query of queries) {
          const expectedIds = book.contacts.filter((contact) => evaluateQuery(contact, query)).map(({ id }) => id);
          expect(await searchBook(device, book.id, query)).toEqual(expectedIds);
        }
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
