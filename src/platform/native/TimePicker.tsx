import type { ReactNode } from 'react';
import type { TimePickerProps } from '../views';

export function NativeTimePicker(props: TimePickerProps): ReactNode {
  return null;
}
