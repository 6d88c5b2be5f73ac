import { readContactFile } from '../../../test/contactFiles';

const EXPECTED_CONTACTS = [
  { firstName: 'Ann', lastName: 'Lee', phones: [{ value: '2025550143' }], customFields: [] },
  { firstName: 'Bo', lastName: 'Chen', phones: [{ value: '2025550144' }], customFields: [] },
];

test.each([
  ['semicolons', 'Name;Phone\nLee, Ann;2025550143\nChen, Bo;2025550144'],
  ['tabs and capitals', 'NAME\tPHONE\nAnn Lee\t2025550143\nBo Chen\t2025550144'],
  ['a sep line', 'sep=|\nName|Phone\nAnn Lee|2025550143\nBo Chen|2025550144'],
  ['mixed line ends', 'Name,Phone\r\nAnn Lee,2025550143\rBo Chen,2025550144\n'],
  ['spaces before quotes', 'Phone, Name\n2025550143, "Lee, Ann"\n2025550144, "Chen, Bo"'],
  ['title and empty rows', 'Choir, spring term\n\nName,Phone\nAnn Lee,2025550143\n,\n  \nBo Chen,2025550144'],
  ['a repeated header', 'Name,Phone\nAnn Lee,2025550143\nName,Phone\nBo Chen,2025550144'],
  ['no header', 'Ann Lee,2025550143\nBo Chen,2025550144'],
  ['an unknown name header', 'Singer,Phone\nAnn Lee,2025550143\nBo Chen,2025550144'],
])('reads a file with %s', async (_, text) => {
  expect(await readContactFile(text)).toMatchObject({ contacts: EXPECTED_CONTACTS, warnings: [] });
});

test('reads a list of one column', async () => {
  expect((await readContactFile('ann@example.com\nbo@example.com')).contacts).toHaveLength(2);
});

test('counts title, empty and multi-line rows as a spreadsheet app does', async () => {
  const { warnings } = await readContactFile('Choir\n\nName,Email\n"Ann\nLee",ann@example.com\nBo,bo');

  expect(warnings).toMatchObject([{ code: 'invalidEmail', unit: 'row', position: 5 }]);
});

test('confines an unclosed quote to its cell', async () => {
  const { contacts, warnings } = await readContactFile('Name,Notes\nAnn,"Tea\nBo,"Cake"\nCy,Jam');

  expect(contacts.map((contact) => contact.notes)).toEqual(['"Tea', 'Cake', 'Jam']);
  expect(warnings).toMatchObject([{ code: 'unclosedQuote', position: 2 }]);
});

test('reports a cell past the last header', async () => {
  expect((await readContactFile('Name,Notes\nAnn,Tea,cake')).warnings).toMatchObject([{ code: 'extraCell' }]);
});

test('reports a contact above the header', async () => {
  const { warnings } = await readContactFile('Ann,2025550143\nName,Phone\nBo,2025550144');

  expect(warnings).toMatchObject([{ code: 'rowAboveHeader', position: 1 }]);
});

test('reads each row of a file of several chunks once', async () => {
  const notes = Array.from({ length: 6000 }, (_, index) => `First line\nof note ${index}`);

  const { contacts } = await readContactFile(`Name,Notes\n${notes.map((note) => `Ann,"${note}"`).join('\n')}`);

  expect(contacts.map((contact) => contact.notes)).toEqual(notes);
});

test('rejects more rows than a book holds', async () => {
  await expect(readContactFile(`Name\n${'Ann\n'.repeat(150_000)}`)).rejects.toMatchObject({ code: 'tooManyContacts' });
});
