import { screen } from '@testing-library/react-native';
import { buildContacts, seedBook } from '../../../../test/factories';
import { createPresetDevice, renderApp, restartApp } from '../../../../test/renderApp';
import { fillField, pressControl, toggleSwitch } from '../../../../test/userActions';
import { readSettings } from '../../../database/settings';
import { DARK_COLORS } from '../../../ui/theme/colors';

async function openSettings() {
  const device = await createPresetDevice();
  await seedBook(device, { name: 'Work', contacts: buildContacts(11) });
  await renderApp(device);
  await pressControl('Settings');
  return device;
}

test('switches the language at once', async () => {
  await openSettings();

  await pressControl(/^Language/);
  await pressControl('简体中文', 'radio');

  expect(await screen.findByRole('heading', { name: '设置' })).toBeOnTheScreen();
});

test('keeps the appearance across a restart', async () => {
  const device = await openSettings();
  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');

  await restartApp(device);

  expect(await screen.findByRole('heading', { name: 'Books' })).toHaveStyle({ color: DARK_COLORS.text });
});

test('replaces the typed count with a plain confirmation when delete protection is off', async () => {
  await openSettings();
  await toggleSwitch(/^Delete protection/);
  await pressControl('Back');

  await pressControl('Actions for Work');
  await pressControl('Delete');

  await screen.findByText('Delete “Work”?');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('keeps the retention period when the user declines to shorten it', async () => {
  const device = await openSettings();

  await pressControl(/^Keep in Trash for/);
  await pressControl('7 days', 'radio');
  await pressControl('Cancel');

  expect(await readSettings(device.database)).toMatchObject({ trashRetentionDays: 30 });
});

test('keeps the last duplicate-matching field on', async () => {
  await openSettings();

  await toggleSwitch('Same name');
  await screen.findByRole('switch', { name: 'Same name', checked: false });
  await toggleSwitch('Same phone number');

  expect(await screen.findByText('At least one stays on')).toBeOnTheScreen();
});

test('changes the device name', async () => {
  await openSettings();

  await pressControl(/^Device name/);
  await fillField('Device name', 'Ann’s phone');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Device name, Ann’s phone' })).toBeOnTheScreen();
});

test('opens the mail composer for feedback', async () => {
  const device = await openSettings();

  await pressControl(/^Send feedback/);

  expect(device.dialogs.shownDialogs).toMatchObject([{ details: { recipients: ['feedback@example.com'] } }]);
});
