import { buildVcard, encodeBytes, readContactFile, readFirstContact } from '../../../test/contactFiles';

function readCard(...lines: string[]) {
  return readFirstContact(encodeBytes(buildVcard(...lines)));
}

describe('lines', () => {
  test.each(['\n', '\r', '\r\r\n'])('unfolds lines that end in %j', async (lineBreak) => {
    const text = buildVcard('NOTE:Green t', ' ea').replaceAll('\r\n', lineBreak);

    expect((await readFirstContact(text)).notes).toBe('Green tea');
  });

  test('joins a UTF-8 character that a fold splits', async () => {
    expect((await readCard('N:;Zo\xc3', ' \xab')).firstName).toBe('Zoë');
  });

  test('decodes quoted-printable across soft breaks, and keeps a space that follows one', async () => {
    const contact = await readCard('NOTE;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E5=BC=', '=A0=0D=0Ahas=', ' tea');

    expect(contact.notes).toBe('张\nhas tea');
  });

  test('decodes a note in base64', async () => {
    expect((await readCard('NOTE;CHARSET=UTF-8;ENCODING=BASE64:5byg', ' 5Lyf')).notes).toBe('张伟');
  });

  test('drops the year that X-APPLE-OMIT-YEAR names', async () => {
    expect((await readCard('BDAY;X-APPLE-OMIT-YEAR=1900:1900-05-21')).birthday).toBe('--05-21');
  });

  test('decodes each property in its own charset', async () => {
    const contact = await readCard('N;CHARSET=GB2312:\xd6\xa3;\xce\xb0', 'ORG;CHARSET=ISO-8859-1:Caf\xe9');

    expect(contact).toMatchObject({ lastName: '郑', firstName: '伟', company: 'Café' });
  });

  test('does not take the second byte of a Shift JIS character for a backslash', async () => {
    expect(await readCard('N;CHARSET=SHIFT_JIS:\x94\x5c;Ken')).toMatchObject({ lastName: '能', firstName: 'Ken' });
  });

  test('ignores a colon inside a quoted parameter', async () => {
    expect((await readCard('ADR;LABEL="Attn: Ann":;;1 Elm St')).addresses).toMatchObject([{ street: '1 Elm St' }]);
  });

  test('reads folded and quoted-printable values in a file of several chunks', async () => {
    const card = buildVcard('FN:An', ' n', 'NOTE;QUOTED-PRINTABLE:T=', 'e=', 'a');

    const { contacts } = await readContactFile(card.repeat(5000));

    expect(contacts.filter(({ firstName, notes }) => firstName === 'Ann' && notes === 'Tea')).toHaveLength(5000);
  });
});

describe('properties', () => {
  test.each([
    [['TEL;CELL;PREF:1'], 'mobile'],
    [['TEL;type=WORK;type=FAX:1'], 'faxWork'],
    [['TEL;TYPE="voice,home":1'], 'home'],
    [['TEL;X-Boat:1'], 'Boat'],
    [['TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=E8=88=B9):1'], '船'],
    [['item1.TEL:1', 'item1.X-ABLabel:_$!<Main>!$_'], 'main'],
    [['item1.X-ABLabel:Boat', 'item1.TEL;TYPE=HOME:1'], 'Boat'],
  ])('labels %j as %s', async (lines, expectedLabel) => {
    expect((await readCard(...lines)).phones).toEqual([{ label: expectedLabel, value: '1' }]);
  });

  test.each([
    ['N:Lee\\;Wu;Ann;;Dr.;', { lastName: 'Lee;Wu', firstName: 'Ann', namePrefix: 'Dr.' }],
    ['FN:Ann Lee', { firstName: 'Ann', lastName: 'Lee' }],
    ['ORG:Acme;Sales;North', { company: 'Acme', department: 'Sales, North' }],
    ['NOTE:a\\, b\\nC:\\Users', { notes: 'a, b\nC:\\Users' }],
    ['TEL;VALUE=uri:tel:+1-202-555-0143;ext=204', { phones: [{ value: '+12025550143,204' }] }],
    ['EMAIL:mailto:ann@example.com', { emails: [{ value: 'ann@example.com' }] }],
    ['ADR;LABEL="1 Elm St, Bath":;;;;;;', { addresses: [{ street: '1 Elm St, Bath' }] }],
    ['BDAY:--0301', { birthday: '--03-01' }],
    ['X-MS-ANNIVERSARY:20110113', { dates: [{ label: 'anniversary', value: '2011-01-13' }] }],
    ['X-EVOLUTION-SPOUSE:Bo', { relations: [{ label: 'spouse', value: 'Bo' }] }],
    ['IMPP:skype:ann.lee', { messengers: [{ label: 'skype', value: 'ann.lee' }] }],
    ['X-QQ:10001', { messengers: [{ label: 'qq', value: '10001' }] }],
    ['X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;Annie;1;;', { nickname: 'Annie' }],
    ['X-ANDROID-CUSTOM:vnd.android.cursor.item/relation;Bo;14;;', { relations: [{ label: 'spouse', value: 'Bo' }] }],
    ['X-BLOOD-TYPE:AB', { customFields: [{ label: 'Blood type', value: 'AB' }] }],
    ['LABEL;HOME:1 Elm St', { addresses: [{ label: 'home', street: '1 Elm St' }] }],
  ])('reads %s', async (line, expectedValues) => {
    expect(await readCard(line)).toMatchObject(expectedValues);
  });

  test('keeps a second company as a custom field', async () => {
    expect((await readCard('ORG:Acme', 'ORG:Lotus')).customFields).toEqual([{ label: 'Company', value: 'Lotus' }]);
  });

  test('reads the system categories of Google as a favorite, and not as groups', async () => {
    const contact = await readCard('FN:Ann', 'CATEGORIES:Team,myContacts,starred');

    expect(contact).toMatchObject({ groups: ['Team'], isFavorite: true });
  });

  test.each(['PHOTO;ENCODING=b:AQ\r\n  ID', 'PHOTO:data:image/png;base64\\,AQID', 'PHOTO;BASE64:AQIDB'])(
    'reads the photo in %j',
    async (line) => {
      const { content } = await readContactFile(buildVcard(line));

      expect(content.contacts[0].photoBytes).toEqual(Uint8Array.of(1, 2, 3));
    },
  );
});

describe('cards', () => {
  test('makes a group of a group card', async () => {
    const text = buildVcard('KIND:group', 'FN:Team', 'MEMBER:urn:uuid:1') + buildVcard('FN:Ann', 'UID:1');

    expect((await readContactFile(text)).contacts).toMatchObject([{ firstName: 'Ann', groups: ['Team'] }]);
  });

  test('continues a card after the card of its agent', async () => {
    const { contacts } = await readContactFile(buildVcard('FN:Ann', 'AGENT:', buildVcard('FN:Bo'), 'TEL:1'));

    expect(contacts).toMatchObject([{ firstName: 'Bo' }, { firstName: 'Ann', phones: [{ value: '1' }] }]);
  });

  test('reads files that were concatenated without a line break', async () => {
    expect((await readContactFile(buildVcard('FN:Ann').trim() + buildVcard('FN:Bo'))).contacts).toHaveLength(2);
  });

  test('reads lower-case cards that were concatenated without a line break', async () => {
    const text = buildVcard('TEL:111').trim() + buildVcard('TEL:222');

    expect((await readContactFile(text.toLowerCase())).contacts).toHaveLength(2);
  });

  test('reads a card whose BEGIN line is missing', async () => {
    const { contacts } = await readContactFile(`${buildVcard('FN:Ann')}VERSION:3.0\nFN:Bo\nEND:VCARD\n`);

    expect(contacts).toMatchObject([{ firstName: 'Ann' }, { firstName: 'Bo' }]);
  });

  test('reports an indented card, which unfolding joins to the previous END line', async () => {
    const { warnings } = await readContactFile(`${buildVcard('FN:Ann')} BEGIN:VCARD\n FN:Bo\n END:VCARD\n`);

    expect(warnings).toMatchObject([{ code: 'unreadableValue', value: expect.stringContaining('FN:Bo') }]);
  });

  test.each([
    ['BEGIN:VCARD\nFN:Bo\n', 'truncatedCard'],
    [buildVcard('FN:Bo', 'PHOTO;ENCODING=b:%%%'), 'unreadablePhoto'],
    [buildVcard('FN:Bo', 'PHOTO:https://example.com/bo.jpg'), 'linkedPhoto'],
    [buildVcard('FN:Bo', 'BDAY:spring'), 'invalidDate'],
    [buildVcard('FN:Bo', 'a line without a colon'), 'unreadableValue'],
    [buildVcard('FN:Bo', 'ORG;CHARSET=UTF-8;QUOTED-PRINTABLE:=80'), 'damagedText'],
  ])('keeps the card %j and its neighbors, with the warning %s', async (card, expectedCode) => {
    const { contacts, warnings } = await readContactFile(buildVcard('FN:Ann') + card + buildVcard('FN:Cy'));

    expect(contacts.map((contact) => contact.firstName)).toEqual(['Ann', 'Bo', 'Cy']);
    expect(warnings).toMatchObject([{ code: expectedCode, position: 2 }]);
  });

  test('reports an empty card', async () => {
    expect(await readContactFile(buildVcard('N:;;;;'))).toMatchObject({
      contacts: [],
      warnings: [{ code: 'emptyContact' }],
    });
  });

  test('rejects more cards than a book holds', async () => {
    await expect(readContactFile(buildVcard().repeat(100_001))).rejects.toMatchObject({ code: 'tooManyContacts' });
  });
});
