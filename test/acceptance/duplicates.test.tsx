import { screen } from '@testing-library/react-native';
import { listStoredNames, seedBook } from '../factories';
import { createPresetDevice, renderApp } from '../renderApp';
import { openTab, pressControl } from '../userActions';

test('acceptance check 8: merging "Sam" and "sam" leaves one contact and puts the other in Trash', async () => {
  const device = await createPresetDevice();
  const phone = '+12025550151';
  const book = await seedBook(device, {
    contacts: [
      { firstName: 'Sam', phone },
      { firstName: 'sam', phone },
    ],
  });
  await renderApp(device);
  await openTab('More');
  await pressControl(/^Duplicates/);

  await pressControl(/Same phone number/);
  await pressControl('Merge');

  await screen.findByText('No duplicates');
  expect(await listStoredNames(device, book.id)).toEqual(['Sam']);
  await pressControl('Back');
  await pressControl(/^Trash/);
  expect(await screen.findByText('sam')).toBeOnTheScreen();
});
