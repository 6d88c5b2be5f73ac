import Papa from 'papaparse';
import { readContactFile, readFirstContact } from '../../../test/contactFiles';

function readRecord(cellByHeader: Record<string, string>) {
  return readFirstContact(Papa.unparse([cellByHeader]));
}

function buildColumn(header: string, cells: string[]) {
  return Papa.unparse(cells.map((cell) => ({ Name: 'Ann', [header]: cell })));
}

describe('headers', () => {
  test('reads the current layout of Google', async () => {
    const contact = await readRecord({
      'First Name': 'Ann',
      Labels: 'Tea, cake ::: * myContacts ::: * starred',
      'Phone 1 - Label': '* Work Fax',
      'Phone 1 - Value': '555 0143 ::: 555 0144',
      'Address 1 - Label': 'Home',
      'Address 1 - Formatted': '1 Elm St\nBath ::: 2 Oak St\nYork',
      'Address 1 - Street': '1 Elm St ::: 2 Oak St',
      'Address 1 - City': 'Bath ::: York',
    });

    expect(contact).toMatchObject({
      groups: ['Tea, cake'],
      isFavorite: true,
      phones: [
        { label: 'faxWork', value: '5550143' },
        { label: 'faxWork', value: '5550144' },
      ],
      addresses: [
        { label: 'home', street: '1 Elm St', city: 'Bath' },
        { label: 'home', street: '2 Oak St', city: 'York' },
      ],
    });
  });

  test.each([
    [
      'the earlier layout of Google',
      { Name: 'Ann Lee', 'Given Name': 'Ann', 'Family Name': 'Lee', 'Organization 1 - Name': 'Acme' },
      { firstName: 'Ann', lastName: 'Lee', nickname: '', company: 'Acme' },
    ],
    [
      'Outlook',
      { Title: 'Capt.', 'Last Name': 'Lee', 'Job Title': '', 'Business Fax': '5550143', Birthday: '0/0/00' },
      { namePrefix: 'Capt.', phones: [{ label: 'faxWork' }], birthday: null },
    ],
    [
      'Thunderbird',
      { 'Display Name': 'Ann', 'Home ZipCode': '0123', 'Birth Year': '', 'Birth Month': '03', 'Birth Day': '01' },
      { firstName: 'Ann', addresses: [{ label: 'home', postalCode: '0123' }], birthday: '--03-01' },
    ],
    [
      'LinkedIn',
      { 'First Name': 'Ann', URL: 'https://example.com/ann', Position: 'Chef' },
      { urls: [{ value: 'https://example.com/ann' }], jobTitle: 'Chef' },
    ],
    [
      'an English roster',
      { Name: 'Mary Ann', Surname: 'Lee', Title: 'Chef', 'Tel. no. (home)': '5550143', 'Parent phone': '5550144' },
      { firstName: 'Mary Ann', jobTitle: 'Chef', phones: [{ label: 'home' }, { label: 'Parent phone' }] },
    ],
    [
      'a Chinese roster',
      { '姓名 Name': '张伟', '手机号码（必填）': '13800138000', 微信号: 'zw88', 家庭住址: '南京路 1 号' },
      {
        lastName: '张',
        phones: [{ label: 'mobile' }],
        messengers: [{ label: 'wechat' }],
        addresses: [{ label: 'home' }],
      },
    ],
  ])('reads %s', async (_, record, expectedValues) => {
    expect(await readRecord(record)).toMatchObject({ ...expectedValues, customFields: [] });
  });

  test('keeps an unknown column of long numbers as a custom field, and not as a phone', async () => {
    expect(await readRecord({ Name: 'Ann', 'Member no.': '4400123456' })).toMatchObject({
      phones: [],
      customFields: [{ label: 'Member no.', value: '4400123456' }],
    });
  });

  test('reports a numbered row that holds no contact', async () => {
    expect(await readContactFile('No.,Name\n1,Ann\n2,')).toMatchObject({
      contacts: [{ firstName: 'Ann' }],
      warnings: [{ code: 'emptyContact', position: 3 }],
    });
  });
});

describe('phones and e-mails', () => {
  test.each([
    ['202 555 0143; 202 555 0144', ['2025550143', '2025550144']],
    ['13800138000/13900139000', ['13800138000', '13900139000']],
    ['13800138000 13900139000', ['13800138000', '13900139000']],
    ['+1 202 555 0143 +1 202 555 0144', ['+12025550143', '+12025550144']],
    ['030/1234567, 040/7654321', ['0301234567', '0407654321']],
    ['+1 202 555 0143,204', ['+12025550143,204']],
    ["'+18005550100,1234567", ['+18005550100,1234567']],
    ['="02079460018"', ['02079460018']],
    ['13800138000.0', ['13800138000']],
    ['13,800,138,000', ['13800138000']],
    ['1.3800138001E+10', ['13800138001']],
    ['202.555.0100', ['2025550100']],
    ['N/A', []],
  ])('reads the cell %s', async (cell, expectedPhones) => {
    const { phones } = await readFirstContact(buildColumn('Phone', [cell]));

    expect(phones.map((phone) => phone.value)).toEqual(expectedPhones);
  });

  test.each(['1.38E+10', '1,38001E+10', '-899', '#NAME?'])('flags %s and does not make it a phone', async (value) => {
    expect(await readContactFile(buildColumn('Phone', [value]))).toMatchObject({
      contacts: [{ phones: [], customFields: [{ label: 'Phone', value }] }],
      warnings: [{ code: 'damagedNumber', position: 2, value }],
    });
  });

  test('flags a number that lacks the leading zero of its column', async () => {
    const { warnings } = await readContactFile(buildColumn('Phone', ['07700 900123', '7700900124']));

    expect(warnings).toMatchObject([{ code: 'missingLeadingZero', position: 3 }]);
  });

  test('keeps a phone that the editor would refuse, with a warning', async () => {
    expect(await readContactFile(buildColumn('Phone', ['ask Bo']))).toMatchObject({
      contacts: [{ phones: [{ value: 'ask Bo' }] }],
      warnings: [{ code: 'invalidPhone' }],
    });
  });

  test('splits several e-mails in one cell', async () => {
    const { emails } = await readFirstContact(buildColumn('E-mail', ['a@example.com; b@example.com']));

    expect(emails).toMatchObject([{ value: 'a@example.com' }, { value: 'b@example.com' }]);
  });
});

describe('dates', () => {
  test.each([
    ['21/05/1985', '1990-04-03'],
    ['5/21/1985', '1990-03-04'],
  ])('takes the order for 03/04/1990 from %s later in the column', async (laterCell, expectedBirthday) => {
    expect((await readFirstContact(buildColumn('Birthday', ['03/04/1990', laterCell]))).birthday).toBe(
      expectedBirthday,
    );
  });

  test('applies the chosen order to an ambiguous column', async () => {
    const contact = await readFirstContact(buildColumn('Birthday', ['03/04/1990']), { dateOrder: 'dayFirst' });

    expect(contact.birthday).toBe('1990-04-03');
  });

  test('does not guess in a column that mixes both orders', async () => {
    expect(await readContactFile(buildColumn('Birthday', ['03/04/1990', '21/05/1985', '5/22/1985']))).toMatchObject({
      contacts: [{ birthday: null }, { birthday: '1985-05-21' }, { birthday: '1985-05-22' }],
      warnings: [{ code: 'ambiguousDate', position: 2 }],
    });
  });
});

test('reads the class column of a Chinese roster as a group', async () => {
  const { contacts } = await readContactFile('姓名,班级\n张伟,一班');

  expect(contacts).toMatchObject([{ groups: ['一班'] }]);
});
