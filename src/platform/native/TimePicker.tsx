import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { parseTime } from '../../domain/reminders/reminderSettings';
import type { TimePickerProps } from '../views';

/** The date is arbitrary, but has no daylight saving transition, so every time of day exists on it. */
function toPickerDate(time: string): Date {
  const { hour, minute } = parseTime(time);
  return new Date(2026, 0, 14, hour, minute);
}

function IosTimePicker({ value, accessibilityLabel, languageTag, colorScheme, onChange }: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      value={toPickerDate(value)}
      accessibilityLabel={accessibilityLabel}
      locale={languageTag}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(lightFormat(date, 'HH:mm'))}
    />
  );
}

/** Android has no inline picker, so a button shows the time and opens the system dialog. */
function AndroidTimePicker({
  value,
  accessibilityLabel,
  languageTag,
  colorScheme,
  onChange,
}: TimePickerProps): ReactNode {
  const is24Hour = useCalendars()[0].uses24hourClock ?? true;
  const date = toPickerDate(value);
  const text = is24Hour
    ? value
    : date.toLocaleTimeString(languageTag, {
        localeMatcher: 'lookup',
        hour: 'numeric',
        minute: '2-digit',
        hour12: true,
      });

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour,
      onValueChange: (_event, chosenDate) => onChange(lightFormat(chosenDate, 'HH:mm')),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${accessibilityLabel}, ${text}`}
      onPress={openDialog}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text style={[styles.text, { color: colorScheme === 'dark' ? 'white' : 'black' }]}>{text}</Text>
    </Pressable>
  );
}

export function NativeTimePicker(props: TimePickerProps): ReactNode {
  return Platform.OS === 'ios' ? <IosTimePicker {...props} /> : <AndroidTimePicker {...props} />;
}

const styles = StyleSheet.create({
  // Modeled on the compact iOS picker, whose translucent fill suits both color schemes.
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: 'rgba(118, 118, 128, 0.16)',
  },
  text: { fontSize: 16 },
  pressedButton: { opacity: 0.6 },
});
