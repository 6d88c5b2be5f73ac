import { screen } from '@testing-library/react-native';
import { createPresetDevice, renderApp } from '../renderApp';
import { fillField, performAndFlush, pressControl } from '../userActions';

async function launchNewInstall() {
  const device = await createPresetDevice();
  device.deviceContacts.addCard({ firstName: 'Ann' });
  await renderApp(device);
  await screen.findByRole('heading', { name: 'Welcome to Cardshelf' });
  return device;
}

test('acceptance check 1: with permission denied, the empty state explains it and “Work” can be created', async () => {
  const device = await launchNewInstall();
  device.dialogs.queueChoice('Don’t Allow');
  await pressControl('Continue');
  expect(await screen.findByText(/^Cardshelf can’t see this phone’s contacts/)).toBeOnTheScreen();

  await pressControl('Create an empty book');
  await fillField('Book name', 'Work');
  await pressControl('Create');

  expect(await screen.findByRole('button', { name: /^Work, 0 contacts/ })).toBeOnTheScreen();
});

test('says why it wants the contacts before the system asks', async () => {
  const device = await launchNewInstall();

  expect(screen.getByText(/^Next, your phone asks about contacts/)).toBeOnTheScreen();
  expect(device.dialogs.shownDialogs).toEqual([]);
});

test('imports the phone’s contacts as “Local” when permission is granted', async () => {
  await launchNewInstall();

  await pressControl('Continue');

  expect(await screen.findByRole('button', { name: /^Local, On this phone, 1 contact/ })).toBeOnTheScreen();
});

test('imports “Local” when permission is granted later in the system settings', async () => {
  const device = await launchNewInstall();
  device.dialogs.queueChoice('Don’t Allow');
  await pressControl('Continue');
  await pressControl('Allow access in Settings');

  device.deviceContacts.access = 'full';
  await performAndFlush(() => device.system.enterForeground());

  expect(await screen.findByRole('button', { name: /^Local, On this phone, 1 contact/ })).toBeOnTheScreen();
});

test('offers Retry when the first import fails', async () => {
  const device = await launchNewInstall();
  jest.spyOn(device.deviceContacts, 'listContacts').mockRejectedValueOnce(new Error('The read failed'));
  await pressControl('Continue');

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: /^Local, On this phone/ })).toBeOnTheScreen();
});
