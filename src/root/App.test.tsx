import { render, screen } from '@testing-library/react-native';
import { seedBook } from '../../test/factories';
import { createAppElement, createPresetDevice, renderApp } from '../../test/renderApp';
import { pressControl } from '../../test/userActions';

test('Retry opens the stored books after a failed start', async () => {
  const device = await createPresetDevice();
  await seedBook(device, { name: 'Work' });
  jest.spyOn(device, 'openSqlDatabase').mockRejectedValueOnce(new Error('database is locked'));
  await renderApp(device);
  await screen.findByText('Cardshelf couldn’t start');

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: /^Work/ })).toBeOnTheScreen();
});

test('opens the database once when the app is mounted twice in one process', async () => {
  const device = await createPresetDevice();
  const openSqlDatabase = jest.spyOn(device, 'openSqlDatabase');
  const appElement = createAppElement(device);
  render(appElement);
  await screen.findAllByRole('heading');
  screen.unmount();

  render(appElement);
  await screen.findAllByRole('heading');

  expect(openSqlDatabase).toHaveBeenCalledTimes(1);
});

test('asks for an update when the database is from a newer version', async () => {
  const device = await createPresetDevice();
  await device.database.queryRows('PRAGMA user_version = 99');

  await renderApp(device);

  expect(screen.getByText(/saved by a newer version of Cardshelf/)).toBeOnTheScreen();
});
