import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeTimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({ useCalendars: () => [{ uses24hourClock: false }] }));

/** Returns the props that the library receives: those of its view on iOS, and those of its dialog on Android. */
function openPicker(onChange = jest.fn()) {
  render(
    <NativeTimePicker
      value="18:05"
      accessibilityLabel="Time"
      languageTag="en-US"
      colorScheme="light"
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') return screen.getByLabelText('Time').props;
  fireEvent.press(screen.getByRole('button', { name: /^Time, 6:05\sPM$/ }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

test('starts from the current value in local time', () => {
  const { mode, value } = openPicker();

  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 18, 5]);
});

test('reports the chosen time as HH:mm', () => {
  const handleChange = jest.fn();

  openPicker(handleChange).onValueChange({}, new Date('2027-01-09T07:30'));

  expect(handleChange).toHaveBeenCalledWith('07:30');
});
