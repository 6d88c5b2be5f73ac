import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Toggle } from './SwitchRow';

jest.useFakeTimers();

function createToggle(isOn: boolean) {
  return <Toggle label="Reminder" isOn={isOn} onChange={jest.fn()} />;
}

function isSwitchOn() {
  const { value, on } = screen.getByRole('switch').props;
  return value ?? on;
}

beforeEach(() => {
  render(createToggle(false));
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
});

test('shows the requested value before it is saved', () => {
  expect(isSwitchOn()).toBe(true);
});

test('returns to the stored value when the save does not complete', () => {
  act(() => jest.runAllTimers());

  expect(isSwitchOn()).toBe(false);
});

test('follows the stored value after the save', () => {
  screen.rerender(createToggle(true));
  screen.rerender(createToggle(false));

  expect(isSwitchOn()).toBe(false);
});
