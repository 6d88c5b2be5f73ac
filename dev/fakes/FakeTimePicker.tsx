import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { TimePickerProps } from '../../src/platform/views';

/** A test chooses a time by typing it as `HH:mm`. */
export function FakeTimePicker({ value, accessibilityLabel, onChange }: TimePickerProps): ReactNode {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
