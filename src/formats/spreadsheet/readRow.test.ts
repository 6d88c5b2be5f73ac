import { readContactFile, readFirstContact } from '../../../test/contactFiles';

test.each([
  ['13800138000/661234', ['13800138000', '661234']],
  ['020 7946 0018/19', ['02079460018', '19']],
  ['202 555 0143 & 202 555 0144', ['2025550143', '2025550144']],
  ['+49 (0) 33203 / 12345', ['+493320312345']],
])('reads the phone cell %s as %j', async (cell, expectedPhones) => {
  const { phones } = await readFirstContact(`Name,Phone\nAnn,${cell}`);

  expect(phones.map((phone) => phone.value)).toEqual(expectedPhones);
});

test.each(['手机/短号', 'Handy'])('reads the column %s as a mobile number', async (header) => {
  const { phones } = await readFirstContact(`Name,${header}\nAnn,13800138000`);

  expect(phones).toEqual([{ label: 'mobile', value: '13800138000' }]);
});

test('reports a phone with more digits than one number can have', async () => {
  const { warnings } = await readContactFile('Name,Phone\nAnn,13800138000 661234');

  expect(warnings).toMatchObject([{ code: 'invalidPhone', position: 2 }]);
});

test('does not read a placeholder as a favorite mark', async () => {
  expect((await readFirstContact('Name,Favorite\nAnn,N/A')).isFavorite).toBe(false);
});
