import { waitFor } from '@testing-library/react-native';
import { seedBook } from '../factories';
import { createPresetDevice, renderApp } from '../renderApp';
import { pressControl, toggleSwitch } from '../userActions';

test.each([
  ['2027-01-09T08:00', '2027-01-09T09:00'],
  ['2027-01-09T10:00', '2028-01-09T09:00'],
])(
  'acceptance check 11: at %s, the reminder 1 day before a birthday tomorrow is due at %s',
  async (currentTime, expectedTime) => {
    const device = await createPresetDevice();
    device.system.setCurrentTime(new Date(currentTime));
    await seedBook(device, { contacts: [{ firstName: 'Ann', birthday: '1993-01-10' }] });
    await renderApp(device);
    await pressControl('View all');

    await pressControl(/^Remind me/);
    await pressControl('1 day before', 'radio');
    await toggleSwitch('Reminder for Ann');

    await waitFor(() =>
      expect(device.notifications.listRequests()).toMatchObject([{ title: 'Birthday tomorrow', body: 'Ann' }]),
    );
    expect(device.notifications.listNextTriggerDates()).toEqual([new Date(expectedTime)]);
  },
);
