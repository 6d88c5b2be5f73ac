import { readContactFile } from '../../../test/contactFiles';

describe('repeated column blocks', () => {
  test('reads each block as a contact of its own', async () => {
    const text = 'No.,Name,Phone,,No.,Name,Phone\n1,Ann,5550141,,3,Cy,5550143\n2,Bo,5550142,,,,';

    expect(await readContactFile(text)).toMatchObject({
      contacts: [
        { firstName: 'Ann', nickname: '', phones: [{ value: '5550141' }] },
        { firstName: 'Cy', phones: [{ value: '5550143' }] },
        { firstName: 'Bo', phones: [{ value: '5550142' }] },
      ],
      warnings: [],
    });
  });

  test('applies a column before the blocks to every block', async () => {
    const { contacts } = await readContactFile('Company,Name,Phone,Name,Phone\nAcme,Ann,5550141,Bo,5550142');

    expect(contacts.map((contact) => contact.company)).toEqual(['Acme', 'Acme']);
  });

  test('keeps one contact when only a phone column repeats', async () => {
    const { contacts } = await readContactFile('Name,Phone,Phone\nAnn,5550141,5550142');

    expect(contacts).toMatchObject([{ phones: [{ value: '5550141' }, { value: '5550142' }] }]);
  });
});

test('does not take a data row with one known header word for the header', async () => {
  const { contacts } = await readContactFile('Ann,2025550141,Chef\nBo,,Manager\nCy,2025550143,Chef');

  expect(contacts.map((contact) => contact.firstName)).toEqual(['Ann', 'Bo', 'Cy']);
});
