import { screen } from '@testing-library/react-native';
import { listStoredContacts, seedBook } from '../factories';
import { createPresetDevice, renderApp } from '../renderApp';
import { fillField, pressControl } from '../userActions';

test('acceptance check 2: a contact with only the phone "12" is blocked with a name error and a phone error', async () => {
  const device = await createPresetDevice();
  const book = await seedBook(device, { name: 'Work' });
  await renderApp(device);
  await pressControl(/^Work/);
  await pressControl('Add contact');

  await fillField('Phone', '12');
  await pressControl('Save');

  expect(await screen.findByText('Enter a first name, last name or company.')).toBeOnTheScreen();
  expect(screen.getByText('A phone number needs 3 to 20 digits.')).toBeOnTheScreen();
  expect(await listStoredContacts(device, book.id)).toEqual([]);
});
