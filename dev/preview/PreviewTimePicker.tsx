import type { ReactNode } from 'react';
import { isValidTime } from '../../src/domain/reminders/reminderSettings';
import type { TimePickerProps } from '../../src/platform/views';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../src/ui/theme/metrics';
import { useColors } from '../../src/ui/theme/theme';
import { TYPOGRAPHY } from '../../src/ui/theme/typography';

export function PreviewTimePicker({ value, accessibilityLabel, colorScheme, onChange }: TimePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="time"
      required
      aria-label={accessibilityLabel}
      value={value}
      onChange={({ target }) => isValidTime(target.value) && onChange(target.value)}
      style={{
        colorScheme,
        height: MIN_TARGET_SIZE,
        padding: `0 ${SPACING.sm}px`,
        border: 0,
        borderRadius: RADIUS.input,
        background: colors.fill,
        color: colors.text,
        fontFamily: TYPOGRAPHY.chip.fontFamily,
        fontSize: TYPOGRAPHY.chip.fontSize,
      }}
    />
  );
}
