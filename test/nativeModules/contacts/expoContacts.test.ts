import { Contact, Container, Group } from './expoContacts';
import { addCard, getCard, phone, resetPhone } from './simulatedPhone';

const BIRTHDAY = { year: 1990, month: 3, day: 1 };
const PHONES = [{ label: 'home', number: '111' }];

test.each(['ios', 'android'] as const)('on %s, create discards the birthday', async (operatingSystem) => {
  resetPhone(operatingSystem);

  const { id } = await Contact.create({ givenName: 'Ann', birthday: BIRTHDAY });

  expect(JSON.stringify(getCard(id))).not.toContain('1990');
});

describe('the simulated module on iOS', () => {
  beforeEach(() => resetPhone('ios'));

  test('crashes on a patch of the birthday', async () => {
    await expect(new Contact(addCard({})).patch({ birthday: BIRTHDAY })).rejects.toThrow('Native crash');
  });

  test('rejects a patch that names the note', async () => {
    await expect(new Contact(addCard({})).patch({ note: null })).rejects.toThrow('NOTES_NOT_ACCESSIBLE');
  });

  test('crashes when a date without a year is written back as it was read', async () => {
    const contact = new Contact(addCard({ dates: [{ label: 'other', date: { month: 6, day: 15 } }] }));

    const { dates } = await contact.getDetails(['dates']);

    await expect(contact.patch({ dates })).rejects.toThrow('Native crash');
  });

  test('rejects the default sort order', async () => {
    await expect(Contact.getAllDetails([], { sortOrder: 'userDefault' })).rejects.toThrow('enum');
  });

  test('lacks hasAny', () => {
    expect(Contact.hasAny).toBeUndefined();
  });

  test('clears a list that is patched with null', async () => {
    const id = addCard({ phones: PHONES });

    await new Contact(id).patch({ phones: null });

    expect(getCard(id).phones).toEqual([]);
  });
});

describe('the simulated module on Android', () => {
  beforeEach(() => resetPhone('android'));

  test('ignores a patch of the birthday', async () => {
    const id = addCard({});

    await new Contact(id).patch({ birthday: BIRTHDAY });

    expect(JSON.stringify(getCard(id))).not.toContain('1990');
  });

  test.each(['getBirthday', 'setBirthday'])('lacks %s', (methodName) => {
    expect(new Contact(addCard({}))).not.toHaveProperty(methodName);
  });

  test.each(['birthday', 'nonGregorianBirthday'])('rejects a read of %s', async (field) => {
    await expect(Contact.getAllDetails([field])).rejects.toThrow('enum');
  });

  test('rejects a read of dates when one has a vendor format', async () => {
    addCard({ dates: [{ label: 'birthday', text: '19900301' }] });

    await expect(Contact.getAllDetails(['dates'])).rejects.toThrow('Invalid date format');
  });

  test('rejects a date on a device with non-Latin digits', async () => {
    phone.hasLatinDigits = false;

    await expect(Contact.create({ dates: [{ date: BIRTHDAY }] })).rejects.toThrow('Invalid date format');
  });

  test('rejects a year below 1000', async () => {
    await expect(Contact.create({ dates: [{ date: { ...BIRTHDAY, year: 999 } }] })).rejects.toThrow(
      'Invalid date format',
    );
  });

  test('ignores a list that is patched with null', async () => {
    const id = addCard({ phones: PHONES });

    await new Contact(id).patch({ phones: null });

    expect(getCard(id).phones).toMatchObject(PHONES);
  });

  test('has no groups or containers', async () => {
    await expect(Group.getAll()).rejects.toThrow('Not implemented');
    await expect(Container.getAll()).rejects.toThrow('Not implemented');
  });
});
