import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { seedBook } from '../../test/factories';

test.each([
  ['a second local book', 'UPDATE books SET is_local = 1'],
  ['a deleted local book', 'UPDATE books SET deleted_at = 1'],
  ['an empty book name', "UPDATE books SET name = ''"],
  ['two live groups with one name', "UPDATE contact_groups SET name_key = 'team'"],
  ['a contact without a book', "UPDATE contacts SET book_id = 'missing'"],
  ['a malformed birthday', "UPDATE contacts SET birthday = '1 March'"],
  ['a repeated group member', 'INSERT INTO group_members SELECT * FROM group_members'],
])('refuses %s', async (_description, sql) => {
  const device = await createFakeDevice();
  await seedBook(device, { name: 'Local', isLocal: true });
  await seedBook(device, { contacts: [{ firstName: 'Ann', groups: ['Team', 'Choir'] }] });

  await expect(device.database.runTransaction((transaction) => transaction.executeStatement(sql))).rejects.toThrow(
    'constraint failed',
  );
});
