import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { seedBook } from '../../test/factories';
import { SECTION_TITLES } from '../domain/listKeys';
import { listContactPage } from './contactLists';

const CONTACTS = [
  { firstName: '伟', lastName: '张' },
  { firstName: '明', lastName: '曾' },
  { firstName: '静', lastName: '陈' },
  { firstName: 'Émile', lastName: 'Moreau', email: 'chef@bistro.example' },
  { firstName: 'Łukasz', lastName: 'Wójcik', phone: '+44 20 7946 0018' },
  { firstName: 'Ann', lastName: 'Lee', company: '100% Juice' },
  { firstName: '❤️ Mom' },
  { firstName: '太郎', lastName: '山田', phoneticLastName: 'やまだ' },
  { phone: '5550199' },
];

async function listContacts(text = '') {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: CONTACTS });
  return listContactPage(device.database, { bookId: book.id, text }, 0, 100);
}

test('sorts by pinyin with surname readings, phonetic names and folded accents', async () => {
  const contacts = await listContacts();

  expect(contacts.map((contact) => `${SECTION_TITLES[contact.sectionIndex]} ${contact.displayName}`)).toEqual([
    'A Ann Lee',
    'C 陈静',
    'E Émile Moreau',
    'L Łukasz Wójcik',
    'M ❤️ Mom',
    'Y 山田太郎',
    'Z 曾明',
    'Z 张伟',
    '# 5550199',
  ]);
});

test.each([
  ['zw', '张伟'],
  ['zhang wei', '张伟'],
  ['伟', '张伟'],
  ['lukasz', 'Łukasz Wójcik'],
  ['ÉMILE', 'Émile Moreau'],
  ['020 7946', 'Łukasz Wójcik'],
  ['7946-0018', 'Łukasz Wójcik'],
  ['bistro', 'Émile Moreau'],
  ['juice lee', 'Ann Lee'],
  ['%', 'Ann Lee'],
])('the filter "%s" finds only %s', async (text, expectedName) => {
  const contacts = await listContacts(text);

  expect(contacts.map((contact) => contact.displayName)).toEqual([expectedName]);
});

test.each(['_', '章', "' OR 1=1 --"])('the filter "%s" finds nobody', async (text) => {
  expect(await listContacts(text)).toEqual([]);
});
