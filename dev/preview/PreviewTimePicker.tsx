import type { ReactNode } from 'react';
import type { TimePickerProps } from '../../src/platform/views';

export function PreviewTimePicker(props: TimePickerProps): ReactNode {
  return null;
}
