import { screen, waitFor } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../dev/fakes/nodeDevice';
import { seedBook, type ContactValues } from '../../../../test/factories';
import { createPresetDevice, renderApp } from '../../../../test/renderApp';
import { fillField, performAndFlush, pressControl, toggleSwitch } from '../../../../test/userActions';

const ANN = { firstName: 'Ann', birthday: '1993-01-10', phone: '+12025550143' };
const BO = { firstName: 'Bo', birthday: '--07-04' };
const ANN_WITH_REMINDER = { ...ANN, isReminderEnabled: true };

async function createDevice(contacts: ContactValues[]) {
  const device = await createPresetDevice();
  device.system.setCurrentTime(new Date('2027-01-09T08:00'));
  await seedBook(device, { contacts });
  return device;
}

async function openBirthdays(device: FakeDevice) {
  await renderApp(device);
  await pressControl('View all');
}

function waitForRequests(device: FakeDevice, expectedRequests: object[]) {
  return waitFor(() => expect(device.notifications.listRequests()).toMatchObject(expectedRequests));
}

test('Books shows the next birthday with its age', async () => {
  await renderApp(await createDevice([ANN]));

  expect(await screen.findByRole('button', { name: 'Tomorrow, Ann, January 10 • turns 34' })).toBeOnTheScreen();
});

test('counts the days again when the app returns on a later day', async () => {
  const device = await createDevice([ANN]);
  await renderApp(device);
  await screen.findByText('Tomorrow');

  device.system.setCurrentTime(new Date('2027-01-10T08:00'));
  await performAndFlush(() => device.system.enterForeground());

  expect(await screen.findByRole('button', { name: /^Today, Ann/ })).toBeOnTheScreen();
});

test('shows a birthday beyond 30 days only for the whole year', async () => {
  await openBirthdays(await createDevice([ANN, BO]));
  await screen.findByRole('switch', { name: 'Reminder for Ann' });
  expect(screen.queryByText('Bo')).toBeNull();

  await pressControl('Whole year', 'radio');

  expect(await screen.findByText('Bo')).toBeOnTheScreen();
});

test('"Turn on for all" includes the birthdays beyond 30 days', async () => {
  const device = await createDevice([ANN, BO]);
  await openBirthdays(device);

  await pressControl('Turn on for all');

  await waitForRequests(device, [{ body: 'Ann' }, { body: 'Bo' }]);
});

test('turning off the reminder of a person in two books cancels the notification', async () => {
  const device = await createDevice([ANN_WITH_REMINDER]);
  await seedBook(device, { name: 'Choir', contacts: [ANN_WITH_REMINDER] });
  await openBirthdays(device);
  await waitForRequests(device, [{ body: 'Ann' }]);

  await toggleSwitch('Reminder for Ann');

  await waitForRequests(device, []);
});

test('changing the time moves the notification', async () => {
  const device = await createDevice([ANN_WITH_REMINDER]);
  await openBirthdays(device);

  await fillField('Reminder time', '18:30');

  await waitForRequests(device, [{ trigger: { hour: 18, minute: 30 } }]);
});

test('changing the language translates the notification', async () => {
  const device = await createDevice([ANN_WITH_REMINDER]);
  await renderApp(device);
  await waitForRequests(device, [{ title: 'Birthday today' }]);

  device.system.locale = { languageTag: 'zh-CN', regionCode: 'CN' };
  await performAndFlush(() => device.system.enterForeground());

  await waitForRequests(device, [{ title: '今天有 1 人过生日' }]);
});

test('with notifications denied, a banner leads to the system settings and goes once they are allowed', async () => {
  const device = await createDevice([ANN_WITH_REMINDER]);
  device.notifications.permission = 'denied';
  await openBirthdays(device);
  await screen.findByText(/^Notifications are off/);

  device.notifications.permission = 'granted';
  await pressControl('Open Settings');

  await waitForRequests(device, [{ body: 'Ann' }]);
  await waitFor(() => expect(screen.queryAllByText(/^Notifications are off/)).toHaveLength(0));
});

test('tells the user when scheduling fails', async () => {
  const device = await createDevice([ANN_WITH_REMINDER]);
  jest.spyOn(device.notifications, 'scheduleNotification').mockRejectedValue(new Error('Injected failure'));

  await renderApp(device);

  expect(await screen.findByText(/^Couldn’t update your birthday reminders/)).toBeOnTheScreen();
});

test('a tapped notification opens the list', async () => {
  const device = await createDevice([ANN]);
  await renderApp(device);

  await performAndFlush(() => device.notifications.openNotification());

  expect(await screen.findByRole('switch', { name: 'Reminder for Ann' })).toBeOnTheScreen();
});

test('a notification that launches the app opens the list', async () => {
  const device = await createDevice([ANN]);
  device.notifications.openNotification();

  await renderApp(device);

  expect(await screen.findByRole('switch', { name: 'Reminder for Ann' })).toBeOnTheScreen();
});

test('sends a greeting from a row', async () => {
  const device = await createDevice([ANN]);
  const composeSpy = jest.spyOn(device.composers, 'composeSms');
  await openBirthdays(device);

  await pressControl('Send a greeting to Ann');
  await pressControl('Preview');
  await pressControl('Start sending');
  await pressControl('Open SMS');

  expect(composeSpy).toHaveBeenCalledWith([ANN.phone], expect.stringMatching(/^Happy birthday, Ann!/));
});
