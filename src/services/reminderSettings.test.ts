import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { readReminderSettings, updateReminderSettings } from './reminderSettings';

test('changes one value and keeps the other', async () => {
  const device = await createFakeDevice();

  await updateReminderSettings(device, { time: '18:30' });
  await updateReminderSettings(device, { daysBefore: 7 });

  expect(await readReminderSettings(device)).toEqual({ time: '18:30', daysBefore: 7 });
});

test('reads the defaults in place of invalid flags', async () => {
  const device = await createFakeDevice();

  await updateReminderSettings(device, { time: '24:00', daysBefore: 8 });

  expect(await readReminderSettings(device)).toEqual({ time: '09:00', daysBefore: 0 });
});
